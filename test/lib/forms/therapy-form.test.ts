import { LANGUAGES } from '@/data/settings';
import { createTherapyFormSchema } from '@/lib/forms/therapy-form';
import { getNewTherapyFormValues, getTherapyFormValues } from '@/lib/forms/therapy-form-values';
import { getLocalization } from '@/lib/i18n/localization';
import { TEST_LOCALE, TEST_TIME, TEST_TIME_ZONE } from '@/test/support/test-services';
import { createTestTherapy } from '@/test/support/therapy-factory';

const VALUES = {
  ...getNewTherapyFormValues('2027-03-19'),
  name: 'Gabapentin',
  doseAmount: '5',
  doseUnit: 'mg',
};

function parseForm(fields, context = {}) {
  const localization = getLocalization('en', TEST_LOCALE);
  return createTherapyFormSchema({
    mode: 'edit',
    currency: 'USD',
    firstLogDate: undefined,
    localization,
    ...context,
  }).safeParse({ ...VALUES, ...fields });
}

function listInvalidFields(fields, context = {}) {
  return parseForm(fields, context).error?.issues.map(({ path }) => path[0]);
}

describe.each(LANGUAGES)('in %s', (language) => {
  const localization = getLocalization(language, TEST_LOCALE);

  test.each([
    ['.5', 0.5],
    [',5', 0.5],
    ['0,5', 0.5],
    ['1/2', 0.5],
    ['0,125', 0.125],
    ['0,0625', 0.0625],
    ['1/3', 0.333],
    ['1/300', 0.00333],
  ])('the amount %s is %d', (doseAmount, expected) => {
    expect(parseForm({ doseAmount }, { localization }).data?.dosage.doseAmount).toBe(expected);
  });

  test.each(['', '0', '-1', '1,2,3', '1.000', '0.0000001', '1000001'])(
    'the amount "%s" has an error',
    (doseAmount) => {
      expect(listInvalidFields({ doseAmount }, { localization })).toEqual(['doseAmount']);
    },
  );

  test.each(['1/3', '0,0625', '1 1/8', '1250'])(
    'the amount and unit cost %s survive reopening the form',
    (text) => {
      const { dosage } = parseForm({
        doseAmount: text,
        doseUnit: 'tablet',
        cost: text,
        costBasis: 'unit',
      }).data;
      const time = { nowMs: Date.parse(TEST_TIME), timeZone: TEST_TIME_ZONE };

      const values = getTherapyFormValues(
        { therapy: createTestTherapy(dosage), logs: [] },
        'edit',
        time,
        localization,
      );

      expect(parseForm(values, { localization }).data?.dosage).toEqual(dosage);
    },
  );
});

test.each([
  ['0.40', 'USD', 'dose', 40],
  ['1.005', 'USD', 'dose', 101],
  ['0.035', 'USD', 'unit', 18],
  ['120', 'JPY', 'dose', 120],
  ['12.5', 'JPY', 'unit', 63],
  ['0.125', 'KWD', 'dose', 125],
  ['0', 'USD', 'dose', 0],
  ['', 'USD', 'unit', undefined],
])(
  '"%s" %s per %s makes a 5 mg dose cost %s minor units',
  (cost, currency, costBasis, expected) => {
    expect(parseForm({ cost, costBasis }, { currency }).data.dosage.costPerDoseMinor).toBe(
      expected,
    );
  },
);

test.each([
  ['name', { name: ' ' }],
  ['doseUnit', { doseUnit: '' }],
  ['secondTime', { frequencyType: 'twice_daily', secondTime: '08:00' }],
  ['frequencyN', { frequencyType: 'every_n_hours', frequencyN: '0' }],
  ['frequencyN', { frequencyType: 'every_n_hours', frequencyN: '1.5' }],
  ['frequencyN', { frequencyType: 'every_n_hours', frequencyN: '169' }],
  ['frequencyN', { frequencyType: 'every_n_days', frequencyN: '366' }],
  ['endDate', { endDate: '2027-03-18' }],
  ['cost', { doseAmount: '1000000', cost: '100000000', costBasis: 'unit' }],
])('%s has an error for %j', (field, fields) => {
  expect(listInvalidFields(fields)).toEqual([field]);
});

test.each([
  ['every_n_hours', 168],
  ['every_n_days', 365],
])('%s accepts %i', (frequencyType, frequencyN) => {
  expect(
    parseForm({ frequencyType, frequencyN: String(frequencyN) }).data?.schedule.frequencyN,
  ).toBe(frequencyN);
});

test.each([
  ['after the first log', { firstLogDate: '2027-03-18' }],
  ['on the date of a planned step', { nextStepDate: '2027-03-19' }],
])('the start date cannot be %s', (_name, context) => {
  expect(listInvalidFields({}, context)).toEqual(['startDate']);
});

test('two reminder times are stored in ascending order', () => {
  const { data } = parseForm({
    frequencyType: 'twice_daily',
    firstTime: '21:00',
    secondTime: '09:00',
  });

  expect(data?.schedule.reminderTimes).toEqual(['09:00', '21:00']);
});
