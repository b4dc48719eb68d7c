// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';
import memoize from 'lodash/memoize';

import de from '@/data/locales/de.json';
import en from '@/data/locales/en.json';
import es from '@/data/locales/es.json';
import fr from '@/data/locales/fr.json';
import it from '@/data/locales/it.json';
import type { Language } from '@/data/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<Language, object> = { en, de, es, it, fr };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  fr: 'Français',
};

/** One instance per language, so that the current language lives only in the store. */
export const getI18nInstance = memoize((language: Language): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders text as text. Code that builds HTML escapes it there.
    interpolation: { escapeValue: false },
  });
  return instance;
});
