import {
  createCheckInFormSchema,
  getCheckInFormValues,
  getQuickCheckInFormValues,
  hasAllScores,
} from '@/lib/forms/check-in-form';
import { getLocalization } from '@/lib/i18n/localization';
import { createCheckIn, createScores } from '@/test/support/check-in-factory';
import { TEST_LOCALE } from '@/test/support/test-services';

const schema = createCheckInFormSchema(getLocalization('en', TEST_LOCALE));

function parseForm(fields) {
  return schema.safeParse(getCheckInFormValues(createCheckIn(fields)));
}

test('a score of 0 is an answer', () => {
  expect(parseForm({ appetite: 0 }).data.scores.appetite).toBe(0);
});

test('an unanswered measure has an error of its own', () => {
  expect(parseForm({ mobility: null }).error.issues).toMatchObject([
    { path: ['scores', 'mobility'], message: 'Choose a score to go on.' },
  ]);
});

test.each([-1, 5.5, 11])('a score of %d is invalid', (comfort) => {
  expect(parseForm({ comfort }).success).toBe(false);
});

test('notes are trimmed, and blank ones omitted', () => {
  const { data } = parseForm({
    notes: ' \n',
    measureNotes: { appetite: ' Ate fish ', comfort: ' ' },
  });

  expect(data.notes).toBeUndefined();
  expect(data.measureNotes).toStrictEqual({ appetite: 'Ate fish' });
});

test.each([
  [2000, true],
  [2001, false],
])('the validity of a note of %i characters is %s', (length, expected) => {
  expect(parseForm({ notes: 'x'.repeat(length) }).success).toBe(expected);
});

test('a quick check-in starts from the baseline’s scores, without its notes', () => {
  const baseline = createCheckIn({ comfort: 3, notes: 'Sunny', measureNotes: { comfort: 'Sore' } });

  expect(getQuickCheckInFormValues(baseline)).toMatchObject({
    scores: { comfort: 3 },
    measureNotes: { comfort: '' },
    notes: '',
  });
});

test.each([
  [0, true],
  [null, false],
])('hasAllScores with a score of %s is %s', (comfort, expected) => {
  expect(hasAllScores({ ...createScores(56), comfort })).toBe(expected);
});
