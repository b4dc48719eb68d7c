import de from '@/data/locales/de.json';
import en from '@/data/locales/en.json';
import es from '@/data/locales/es.json';
import fr from '@/data/locales/fr.json';
import it from '@/data/locales/it.json';

const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;

/** The strings of `tree` by their dotted key. */
function flattenStrings(tree: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(tree).map(([key, value]) =>
    typeof value === 'string'
      ? { [prefix + key]: value }
      : flattenStrings(value, `${prefix}${key}.`),
  );
  return Object.assign({}, ...entries);
}

/** Interpolations and markup tags. A singular form may spell out its count, so that is left out. */
function listPlaceholders(key: string, text: string): string[] {
  const placeholders = new Set(text.match(/{{.*?}}|<.*?>/g));
  if (key.endsWith('_one')) placeholders.delete('{{count}}');
  return [...placeholders].sort();
}

const ENGLISH_STRINGS = flattenStrings(en);

describe.each(Object.entries({ en, de, es, it, fr }))('locale %s', (language, translations) => {
  const strings = flattenStrings(translations);

  test('has every English key, in each plural form of the language, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(ENGLISH_STRINGS).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(Object.keys(strings).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('uses the placeholders of the English string', () => {
    const mismatchedKeys = Object.keys(strings).filter((key) => {
      const englishText = ENGLISH_STRINGS[key.replace(/_many$/, '_other')] ?? '';
      return (
        listPlaceholders(key, strings[key]).join() !== listPlaceholders(key, englishText).join()
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no blank string', () => {
    expect(Object.keys(strings).filter((key) => strings[key].trim() === '')).toEqual([]);
  });
});

test.each(Object.entries({ de, es, it, fr }))(
  'locale %s leaves no sentence in English',
  (_language, translations) => {
    const untranslatedKeys = Object.entries(flattenStrings(translations))
      .filter(([key, text]) => text === ENGLISH_STRINGS[key] && /\w+ \w+ \w+/.test(text))
      .map(([key]) => key);

    expect(untranslatedKeys).toEqual([]);
  },
);
