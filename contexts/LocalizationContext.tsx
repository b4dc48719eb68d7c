import isEqual from 'lodash/isEqual';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Settings } from '@/data/settings';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { getLocalization, type Localization } from '@/lib/i18n/localization';
import { getI18nInstance } from '@/lib/i18n/translations';

import { useServices } from './ServicesContext';

type Props = PropsWithChildren<Pick<Settings, 'language' | 'weightUnit'>>;

const LocalizationContext = createContext<Localization | null>(null);

export function LocalizationProvider({ language, weightUnit, children }: Props): ReactNode {
  const { getDeviceLocale, lifecycle } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);
  const localization = useMemo(
    () => getLocalization(language, deviceLocale, weightUnit),
    [language, deviceLocale, weightUnit],
  );

  // Android changes its locale settings without restarting the app.
  useEffect(
    () =>
      lifecycle.subscribe(() => {
        const nextLocale = getDeviceLocale();
        // A new object with equal values would re-render every screen.
        setDeviceLocale((locale) => (isEqual(locale, nextLocale) ? locale : nextLocale));
      }),
    [lifecycle, getDeviceLocale],
  );

  return (
    <I18nextProvider i18n={getI18nInstance(localization.language)}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}

/** The translation function together with the date and number formatters. */
export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}
