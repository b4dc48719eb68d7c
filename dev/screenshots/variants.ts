import type { Language } from '@/data/settings';

import type { PageOptions } from '../browser/preview-browser';

export type Variant = { name: string; language: Language; pageOptions: PageOptions };

const REGULAR_PHONE: PageOptions = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const NARROW_PHONE: PageOptions = {
  viewport: { width: 320, height: 640 },
  safeAreaInsets: { top: 24, bottom: 16 },
};

export const LIGHT_VARIANT: Variant = { name: 'light', language: 'en', pageOptions: REGULAR_PHONE };

export const LARGE_TEXT_VARIANT: Variant = {
  name: 'large-text',
  language: 'de',
  pageOptions: { ...NARROW_PHONE, locale: 'de-DE', fontScale: 2 },
};

export const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  { name: 'dark', language: 'en', pageOptions: { ...REGULAR_PHONE, colorScheme: 'dark' } },
  { name: 'de', language: 'de', pageOptions: { ...NARROW_PHONE, locale: 'de-DE' } },
  { name: 'fr', language: 'fr', pageOptions: { ...NARROW_PHONE, locale: 'fr-FR' } },
  LARGE_TEXT_VARIANT,
];
