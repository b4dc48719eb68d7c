import { LANGUAGES } from '@/data/settings';
import { createPetFormSchema, getPetFormValues } from '@/lib/forms/pet-form';
import { getLocalization } from '@/lib/i18n/localization';
import { TEST_LOCALE } from '@/test/support/test-services';

const ENGLISH = getLocalization('en', TEST_LOCALE);

function parseForm(fields, localization = ENGLISH) {
  const values = { ...getPetFormValues(undefined, localization), name: 'Biscuit', ...fields };
  return createPetFormSchema(values.species, '2027-03-19', localization).safeParse(values);
}

function getFirstError(fields) {
  return parseForm(fields).error?.issues[0].message;
}

test('a name alone gives a dog without optional fields', () => {
  expect(parseForm({ name: ' Biscuit ' }).data).toEqual({
    name: 'Biscuit',
    species: 'dog',
    photo: {},
  });
});

describe('name', () => {
  test.each(['', ' \u00a0\n'])('rejects the blank text %j', (name) => {
    expect(getFirstError({ name })).toBe('Enter your pet’s name.');
  });

  test.each(['a', 'e\u0301', '🐕', '🐕‍🦺', '🇮🇹'])(
    'counts %s as one of 40 characters',
    (character) => {
      expect(parseForm({ name: character.repeat(40) }).success).toBe(true);
      expect(getFirstError({ name: character.repeat(41) })).toBe('Use 40 characters or fewer.');
    },
  );
});

describe('birthDate', () => {
  test('accepts today', () => {
    expect(parseForm({ birthDate: '2027-03-19' }).data.birthDate).toBe('2027-03-19');
  });

  test('rejects tomorrow', () => {
    expect(getFirstError({ birthDate: '2027-03-20' })).toBe(
      'The birth date can’t be in the future.',
    );
  });
});

describe('weightKg', () => {
  test.each([
    ['dog', '200', 'Enter the weight in kg, up to 200 kg.'],
    ['cat', '30', 'Enter the weight in kg, up to 30 kg.'],
    ['rabbit', '30', 'Enter the weight in kg, up to 30 kg.'],
    ['other', '1500', 'Enter the weight in kg, up to 1500 kg.'],
  ])('limits species %s to %s kg', (species, limit, expectedError) => {
    expect(parseForm({ species, weightKg: limit }).success).toBe(true);
    expect(getFirstError({ species, weightKg: `${limit}.1` })).toBe(expectedError);
  });

  test.each([
    ['0', 'Enter a number above 0.'],
    ['-1', 'Enter a number above 0.'],
    ['12 lb', 'Enter a number, such as 2.5.'],
    ['1.000', 'This could mean 1 or 1000. Type the one you mean.'],
  ])('rejects "%s"', (weightKg, expectedError) => {
    expect(getFirstError({ weightKg })).toBe(expectedError);
  });

  test('accepts a trailing kg', () => {
    expect(parseForm({ weightKg: '12,4 KG ' }).data.weightKg).toBe(12.4);
  });

  test.each(LANGUAGES)('parses its own prefilled text in %s', (language) => {
    const localization = getLocalization(language, TEST_LOCALE);

    const weights = [0.025, 1.85, 1.125, 1250].map((weightKg) => {
      const values = getPetFormValues({ name: 'Star', species: 'other', weightKg }, localization);
      return parseForm(values, localization).data.weightKg;
    });

    expect(weights).toEqual([0.025, 1.85, 1.125, 1250]);
  });
});
