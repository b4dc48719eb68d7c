import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCurrency } from '@/hooks/useCurrency';
import { settingsChanged } from '@/lib/store/settings-slice';

/** ISO 4217 codes for the regions of the app's languages, and other widely used currencies. */
const CURRENCIES =
  'EUR USD GBP CHF ARS AUD BRL CAD CLP CNY COP CZK DKK HKD HUF INR JPY KRW MAD MXN NOK NZD PEN PLN SEK SGD UYU XOF ZAR'.split(
    ' ',
  );

const SAMPLE_AMOUNT_MINOR = 1250;

export function CurrencyRow(): ReactNode {
  const { t, deviceLocale, formatMoney } = useLocalization();
  const { openSheet } = useSheet();
  const dispatch = useAppDispatch();
  const selectedCurrency = useCurrency();

  function openCurrencySheet(): void {
    const currencies = uniq(compact([selectedCurrency, deviceLocale.currencyCode, ...CURRENCIES]));
    openSheet(
      <ChoiceSheet
        title={t('settings.currency')}
        message={t('settings.currencyMessage')}
        choices={currencies.map((value) => ({
          value,
          label: value,
          detail: formatMoney(SAMPLE_AMOUNT_MINOR, value),
        }))}
        selectedValue={selectedCurrency}
        onSelect={(currency) => dispatch(settingsChanged({ currency }))}
      />,
    );
  }

  return (
    <ListRow
      icon="cash"
      label={t('settings.currency')}
      value={selectedCurrency}
      onPress={openCurrencySheet}
    />
  );
}
