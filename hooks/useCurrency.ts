import { useLocalization } from '@/contexts/LocalizationContext';
import { selectSettings } from '@/lib/store/settings-slice';

import { useAppSelector } from './useAppStore';

const FALLBACK_CURRENCY = 'USD';

/** The currency in which new costs are entered. */
export function useCurrency(): string {
  const { deviceLocale } = useLocalization();
  const currency = useAppSelector((state) => selectSettings(state).currency);
  return currency ?? deviceLocale.currencyCode ?? FALLBACK_CURRENCY;
}
