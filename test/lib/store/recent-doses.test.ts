import { getZonedTime } from '@/lib/clock';
import { isAwaitingResponse } from '@/lib/rules/doses/reminder-plan';
import { selectTodayDoses } from '@/lib/store/selectors/doses';
import { selectRecentHistories } from '@/lib/store/selectors/recent-doses';
import { selectReminderPlanInput } from '@/lib/store/selectors/reminders';
import { logScheduledDose } from '@/lib/store/thunks/doses';
import { createTestServices } from '@/test/support/test-services';
import { createTestStore, seedPet } from '@/test/support/test-store';
import { seedTherapy } from '@/test/support/therapy-factory';

/** A daily therapy since November 2026, with a log for each date in `statusesByDate`. */
async function seedLogs(statusesByDate) {
  const services = createTestServices();
  const time = getZonedTime(services.clock);
  const store = await createTestStore(services);
  const petId = seedPet(store);
  services.clock.setTime('2026-11-01T00:00:00Z');
  const therapyId = seedTherapy(store, petId, { startDate: '2026-11-01' });
  services.clock.setTime(time.nowMs);
  for (const [date, status] of Object.entries(statusesByDate)) {
    const scheduledAt = `${date}T07:00:00.000Z`;
    store.dispatch(logScheduledDose({ therapyId, scheduledAt }, { status, givenAt: scheduledAt }));
  }
  return { state: store.getState(), petId, therapyId, time };
}

function listRecentDates({ state, petId, time }) {
  return selectRecentHistories(state, petId, time.nowMs)[0].logs.map(({ date }) => date);
}

test('omits the logs from before the previous month', async () => {
  const seed = await seedLogs({
    '2027-01-31': 'given',
    '2027-02-01': 'given',
    '2027-03-18': 'given',
  });

  expect(listRecentDates(seed)).toEqual(['2027-02-01', '2027-03-18']);
});

test("keeps today's log when doses are logged months ahead", async () => {
  const seed = await seedLogs({
    '2027-03-19': 'given',
    '2027-11-10': 'given',
    '2027-12-10': 'given',
  });

  expect(listRecentDates(seed)).toEqual(['2027-03-19', '2027-11-10', '2027-12-10']);
});

test('finds the last given dose behind months of skipped ones', async () => {
  const { state, petId, time } = await seedLogs({
    '2026-11-05': 'given',
    '2027-02-10': 'skipped',
    '2027-03-10': 'skipped',
  });

  expect(selectTodayDoses(state, petId, time)[0].lastGivenAt).toBe('2026-11-05T07:00:00.000Z');
});

test.each([
  ['2027-02-27', true],
  ['2027-02-26', false],
])(
  'on 2027-03-19, the notification of an unlogged dose on %s is kept: %s',
  async (date, expected) => {
    const { state, therapyId, time } = await seedLogs({});
    const scheduledAt = `${date}T07:00:00.000Z`;
    const subject = { kind: 'dose', therapyId, scheduledAt, doseAmount: 5, doseUnit: 'mg' };

    expect(isAwaitingResponse(subject, selectReminderPlanInput(state, time, 60))).toBe(expected);
  },
);
