import { isAwaitingResponse, planReminders } from '@/lib/rules/doses/reminder-plan';
import { createTestTherapy } from '@/test/support/therapy-factory';

import { AS_NEEDED, EVERY_8_HOURS, TherapyHarness } from '../therapies/therapy-harness';

const PET = { id: 'pet-1', name: 'Biscuit' };

function createInput({ therapy, logs, nowMs, timeZone }, fields = {}) {
  return { therapies: [{ therapy, logs, pet: PET }], nowMs, timeZone, capacity: 60, ...fields };
}

function listFireTimes(harness, fields = {}) {
  return planReminders(createInput(harness, fields)).map(({ fireAt }) => fireAt.slice(5, 16));
}

describe('dose reminders', () => {
  test('are one-time notifications that identify their dose', () => {
    expect(planReminders(createInput(new TherapyHarness({ endDate: '2027-01-01' })))).toMatchObject(
      [
        {
          fireAt: '2027-01-01T07:00:00.000Z',
          repeat: null,
          subject: {
            kind: 'dose',
            therapyId: 'therapy-1',
            scheduledAt: '2027-01-01T07:00:00.000Z',
          },
        },
      ],
    );
  });

  test('follow a dose that is moved to later today', () => {
    const harness = new TherapyHarness({ firstTime: '16:00' })
      .setTime('01-02 15:00')
      .saveEdit({ firstTime: '17:50' });

    expect(listFireTimes(harness).slice(0, 2)).toEqual(['01-02T16:50', '01-03T16:50']);
  });

  test('omit a dose that was logged early', () => {
    expect(listFireTimes(new TherapyHarness().giveDose('01-01 08:00', '01-01 07:45'))[0]).toBe(
      '01-02T07:00',
    );
  });

  test('keep their instants in another time zone', () => {
    const harness = new TherapyHarness(EVERY_8_HOURS, '06-10 00:00', 'America/New_York').giveDose(
      '06-10 22:00',
    );

    expect(listFireTimes(harness, { timeZone: 'Europe/Berlin' })[0]).toBe('06-11T10:00');
  });
});

describe('the capacity', () => {
  test.each([
    [60, '2027-01-06T20:00:00.000Z'],
    [400, '2027-02-09T20:00:00.000Z'],
  ])('of %i holds the soonest of ten daily doses, then a renewal', (capacity, fireAt) => {
    const therapies = [5, 6, 7, 8, 9].map((hour) => ({
      therapy: createTestTherapy({
        id: `therapy-${hour}`,
        startDate: '2027-01-01',
        frequencyType: 'twice_daily',
        reminderTimes: [`0${hour}:00`, `${hour + 12}:00`],
      }),
      logs: [],
      pet: PET,
    }));

    const plan = planReminders(createInput(new TherapyHarness(), { therapies, capacity }));

    const fireTimes = plan.map((reminder) => reminder.fireAt);
    expect(plan).toHaveLength(capacity);
    expect(fireTimes).toEqual([...fireTimes].sort());
    expect(plan.at(-1)).toMatchObject({ fireAt, subject: { kind: 'renewal' } });
  });

  test('needs no renewal when the doses fit exactly', () => {
    const plan = planReminders(
      createInput(new TherapyHarness({ endDate: '2027-01-03' }), { capacity: 3 }),
    );

    expect(plan.map(({ subject }) => subject.kind)).toEqual(['dose', 'dose', 'dose']);
  });

  test('includes the check-in reminders', () => {
    expect(
      listFireTimes(new TherapyHarness(), { checkIn: { time: '19:00', isCompleteToday: true } }),
    ).toHaveLength(60);
  });
});

test('a schedule that outlasts the search window ends in a renewal', () => {
  const plan = planReminders(
    createInput(new TherapyHarness({ frequencyType: 'every_n_days', frequencyN: '365' })),
  );

  expect(plan.map(({ subject }) => subject.kind)).toEqual(['dose', 'dose', 'renewal']);
});

describe('the check-in reminder', () => {
  function planCheckIns(localTime, isCompleteToday) {
    return planReminders(
      createInput(new TherapyHarness(AS_NEEDED, localTime), {
        checkIn: { time: '19:00', isCompleteToday },
      }),
    );
  }

  test.each([
    ['while a pet is not checked in', '01-01 12:00', false, '2027-01-01T18:00:00.000Z'],
    ['once its time has passed', '01-01 19:00', true, '2027-01-02T18:00:00.000Z'],
  ])('repeats daily %s', (_name, localTime, isCompleteToday, fireAt) => {
    expect(planCheckIns(localTime, isCompleteToday)).toMatchObject([
      { fireAt, repeat: { dailyTime: '19:00' } },
    ]);
  });

  test('skips a completed day with one-time reminders for the next 7 days', () => {
    expect(planCheckIns('01-01 12:00', true)).toMatchObject(
      [2, 3, 4, 5, 6, 7, 8].map((day) => ({
        fireAt: `2027-01-0${day}T18:00:00.000Z`,
        repeat: null,
      })),
    );
  });
});

test.each([
  ['stays while its dose is unlogged', (harness) => harness, true],
  ['is obsolete once its dose is logged', (harness) => harness.giveDose('01-01 08:00'), false],
  [
    'is obsolete once its amount changes',
    (harness) => harness.saveEdit({ doseAmount: '5' }),
    false,
  ],
])('a displayed reminder %s', (_name, applyChange, expected) => {
  const harness = new TherapyHarness();
  const [{ subject }] = planReminders(createInput(harness));

  applyChange(harness.setTime('01-01 08:10'));

  expect(isAwaitingResponse(subject, createInput(harness))).toBe(expected);
});
