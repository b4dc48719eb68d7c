import type { TFunction } from 'i18next';
import intersection from 'lodash/intersection';

import { type Language, LANGUAGES } from '@/data/settings';
import type { WeightUnit } from '@/data/weight';
import type { DeviceLocale } from '@/lib/services';

import { type Formatters, getFormatters } from './formatters';
import { getI18nInstance } from './translations';

export type Localization = Formatters & {
  t: TFunction;
  language: Language;
  /** The app's language with the phone's region, such as `en-GB`. */
  localeTag: string;
  deviceLocale: DeviceLocale;
  weightUnit: WeightUnit;
};

/** The first of the phone's preferred languages that the app has, or English. */
export function getDeviceLanguage({ languageCodes }: DeviceLocale): Language {
  const [language = 'en'] = intersection(languageCodes, LANGUAGES) as Language[];
  return language;
}

export function getLocalization(
  selectedLanguage: Language | undefined,
  deviceLocale: DeviceLocale,
  weightUnit: WeightUnit = 'kg',
): Localization {
  const language = selectedLanguage ?? getDeviceLanguage(deviceLocale);
  const localeTag = deviceLocale.regionCode ? `${language}-${deviceLocale.regionCode}` : language;
  return {
    ...getFormatters(localeTag, deviceLocale.uses24HourClock),
    t: getI18nInstance(language).getFixedT(language),
    language,
    localeTag,
    deviceLocale,
    weightUnit,
  };
}
