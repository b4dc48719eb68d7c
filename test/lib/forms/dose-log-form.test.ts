import { createDoseLogFormSchema, getDoseLogFormValues } from '@/lib/forms/dose-log-form';
import { getLocalization } from '@/lib/i18n/localization';
import { applyDoseDetails } from '@/lib/rules/doses/dose-log-drafts';
import { TEST_LOCALE } from '@/test/support/test-services';

import { TherapyHarness } from '../rules/therapies/therapy-harness';

const ENGLISH = getLocalization('en', TEST_LOCALE);

function parseForm(harness, fields = {}) {
  const values = getDoseLogFormValues(
    harness.therapy,
    harness.listEntries('01-01')[0],
    harness,
    ENGLISH,
  );
  return createDoseLogFormSchema(harness, ENGLISH).safeParse({ ...values, ...fields });
}

test.each([
  ['now', '01-01 09:30', '2027-01-01T08:30:00.000Z'],
  ['the scheduled time once the next dose has come due', '01-02 09:30', '2027-01-01T07:00:00.000Z'],
])('the time given defaults to %s', (_name, localTime, expected) => {
  expect(parseForm(new TherapyHarness().setTime(localTime)).data?.givenAt).toBe(expected);
});

test('a dose cannot be given in the future', () => {
  const { error } = parseForm(new TherapyHarness().setTime('01-01 09:30'), { time: '09:31' });

  expect(error?.issues).toMatchObject([{ path: ['time'] }]);
});

test('an emptied note is removed from the log', () => {
  const harness = new TherapyHarness().giveDose('01-01 08:00');
  const { data } = parseForm(harness, { note: '' });

  expect(
    applyDoseDetails({ ...harness.logs[0], note: 'With food' }, data, harness.timeZone).note,
  ).toBeUndefined();
});
