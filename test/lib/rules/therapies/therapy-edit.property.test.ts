import * as fc from 'fast-check';

import { listDosesInSpan } from '@/lib/rules/dose-schedule';
import { listUnloggedDoses } from '@/lib/rules/doses/dose-entries';
import { hasDoseHistory } from '@/lib/rules/therapies/edited-regimen';
import {
  getDoseIntervalMs,
  getRegimenStartMs,
  isTherapyActive,
} from '@/lib/rules/therapies/regimens';
import { isScheduledInOtherZone } from '@/lib/rules/therapies/time-zone-change';
import { addDays } from '@/lib/rules/time/calendar-date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/rules/time/durations';
import { getDayStartMs } from '@/lib/rules/time/wall-clock';

import {
  AS_NEEDED,
  EVERY_2_DAYS,
  EVERY_8_HOURS,
  ONCE_DAILY,
  TherapyHarness,
  TIME_ZONES,
  TWICE_DAILY,
} from './therapy-harness';

const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 100 };

const amountArbitrary = fc.record({ doseAmount: fc.constantFrom('1/3', '2,5', '5', '10', '20') });
const scheduleArbitrary = fc.constantFrom(
  ...['01:00', '08:00', '23:00'].map((firstTime) => ({ ...ONCE_DAILY, firstTime })),
  { ...TWICE_DAILY, firstTime: '08:00', secondTime: '20:00' },
  { ...TWICE_DAILY, firstTime: '00:00', secondTime: '11:00' },
  { ...EVERY_2_DAYS, firstTime: '02:30' },
  EVERY_8_HOURS,
  { ...EVERY_8_HOURS, frequencyN: '12' },
  AS_NEEDED,
);
const fieldsArbitrary = fc.oneof(
  amountArbitrary,
  scheduleArbitrary,
  fc
    .tuple(amountArbitrary, scheduleArbitrary)
    .map(([amount, schedule]) => ({ ...amount, ...schedule })),
);
const actionArbitrary = fc.record({
  type: fc.constantFrom('edit', 'edit', 'step', 'step', 'log', 'log', 'remove', 'end', 'move'),
  delayMinutes: fc.constantFrom(0, 1, 59, 180, 480, 959, 1440),
  fields: fieldsArbitrary,
  dayCount: fc.nat(3),
  timeZone: fc.constantFrom(...TIME_ZONES),
});
const scenarioArbitrary = fc.record({
  schedule: scheduleArbitrary,
  startDate: fc.constantFrom('2027-03-23', '2027-03-25', '2027-03-27'),
  actions: fc.array(actionArbitrary, { maxLength: 12, size: 'max' }),
});

/** The form that `action` submits, if any. An ended therapy is restarted. */
function getSubmission(harness, { type, fields, dayCount }) {
  const datedFields = { ...fields, changeDate: addDays(harness.getToday(), dayCount) };
  if (!isTherapyActive(harness.therapy, harness.nowMs)) {
    return { mode: 'restart', fields: datedFields };
  }
  return type === 'edit' || type === 'step' ? { mode: type, fields: datedFields } : undefined;
}

function applyAction(harness, action) {
  const { type, dayCount, timeZone } = action;
  const { nowMs, therapy } = harness;
  const submission = getSubmission(harness, action);
  if (submission) {
    harness.saveEdit(submission.fields, submission.mode);
  } else if (type === 'end') {
    harness.endTherapy();
  } else if (type === 'remove') {
    harness.removeStep(Math.max(0, therapy.regimens.length - 1 - dayCount));
  } else if (type === 'move' && isScheduledInOtherZone(harness, timeZone, nowMs)) {
    harness.moveToTimeZone(timeZone);
  } else if (type === 'log') {
    const [dose] = listUnloggedDoses(harness, {
      startMs: nowMs - 7 * HOUR_MS,
      endMs: nowMs + 7 * HOUR_MS,
    });
    if (dose) harness.addLog(dose);
  }
}

/** Calls `checkAction` for each action of each scenario. It must apply the action. */
function assertForEachAction(checkAction) {
  fc.assert(
    fc.property(scenarioArbitrary, ({ schedule, startDate, actions }) => {
      const harness = new TherapyHarness({ ...schedule, startDate }, '03-25 08:00');
      harness.nowMs += 20_000;
      for (const action of actions) {
        harness.nowMs += action.delayMinutes * MINUTE_MS;
        checkAction(harness, action);
      }
    }),
    PROPERTY_OPTIONS,
  );
}

function listDoses({ therapy, nowMs }, endMs = nowMs + 8 * DAY_MS) {
  return listDosesInSpan(therapy, { startMs: nowMs - 8 * DAY_MS, endMs });
}

function listTimesAndAmounts(harness, endMs = undefined) {
  return listDoses(harness, endMs).map(({ timeMs, regimen }) => [timeMs, regimen.doseAmount]);
}

function formatCombination(regimen) {
  return `${regimen.doseAmount} every ${getDoseIntervalMs(regimen) / HOUR_MS} h`;
}

test('regimens stay in strictly ascending order', () => {
  assertForEachAction((harness, action) => {
    applyAction(harness, action);
    const startTimes = harness.therapy.regimens.map(getRegimenStartMs);

    expect(startTimes).toEqual([...new Set(startTimes)].sort());
  });
});

test('no upcoming dose falls less than half an interval after the previous one', () => {
  assertForEachAction((harness, action) => {
    applyAction(harness, action);
    const closeDoses = listDoses(harness).filter(
      ({ timeMs, regimen }, index, doses) =>
        index > 0 && timeMs - doses[index - 1].timeMs < getDoseIntervalMs(regimen) / 2,
    );

    expect(closeDoses).toEqual([]);
  });
});

test('no upcoming dose has an amount and frequency that were not entered together', () => {
  const combinationsByHarness = new WeakMap();
  assertForEachAction((harness, action) => {
    const entered =
      combinationsByHarness.get(harness) ?? harness.therapy.regimens.map(formatCombination);
    combinationsByHarness.set(harness, entered);
    const submission = getSubmission(harness, action);
    if (submission) {
      const values = { ...harness.getFormValues(submission.mode), ...submission.fields };
      entered.push(formatCombination(new TherapyHarness(values).therapy.regimens[0]));
    }

    applyAction(harness, action);
    const { nowMs } = harness;
    const combinations = listUnloggedDoses(harness, {
      startMs: nowMs,
      endMs: nowMs + 8 * DAY_MS,
    }).map(({ regimen }) => formatCombination(regimen));

    expect(entered).toEqual(expect.arrayContaining([...new Set(combinations)]));
  });
});

test('no action changes the time of a past dose, or the amount of a missed one', () => {
  assertForEachAction((harness, action) => {
    const listPastDoses = () => [
      listDoses(harness, harness.nowMs).map(({ timeMs }) => timeMs),
      listTimesAndAmounts(harness, harness.nowMs - 3 * HOUR_MS),
    ];
    const isProtected = hasDoseHistory(harness, harness.therapy.startDate, harness.nowMs);
    const expectedDoses = listPastDoses();

    applyAction(harness, action);

    if (isProtected) expect(listPastDoses()).toEqual(expectedDoses);
  });
});

test('a step or restart changes nothing before its effective date', () => {
  assertForEachAction((harness, action) => {
    const { mode = 'edit' } = getSubmission(harness, action) ?? {};
    const effectiveMs = getDayStartMs(
      addDays(harness.getToday(), action.dayCount),
      harness.timeZone,
    );
    const isLocal = harness.therapy.regimens.at(-1).timeZone === harness.timeZone;
    const expectedDoses = listTimesAndAmounts(harness, effectiveMs);

    applyAction(harness, action);

    if (mode !== 'edit' && isLocal) {
      expect(listTimesAndAmounts(harness, effectiveMs)).toEqual(expectedDoses);
    }
  });
});

test('saving an untouched form changes nothing', () => {
  assertForEachAction((harness, action) => {
    expect(harness.previewEdit({})).toEqual({ therapy: harness.therapy, correctedLogs: [] });

    applyAction(harness, action);
  });
});

test('a preview at the end of the minute equals the save within it', () => {
  assertForEachAction((harness, action) => {
    const submission = getSubmission(harness, action);
    harness.nowMs += 39_999;
    const preview = submission && harness.previewEdit(submission.fields, submission.mode);
    harness.nowMs -= 39_999;

    applyAction(harness, action);

    if (preview) expect(harness.therapy).toEqual(preview.therapy);
  });
});
