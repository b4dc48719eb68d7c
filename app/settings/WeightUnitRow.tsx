import type { ReactNode } from 'react';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { WEIGHT_UNITS } from '@/data/weight';
import { useAppDispatch } from '@/hooks/useAppStore';
import { settingsChanged } from '@/lib/store/settings-slice';

export function WeightUnitRow(): ReactNode {
  const { t, weightUnit } = useLocalization();
  const { openSheet } = useSheet();
  const dispatch = useAppDispatch();

  function openUnitSheet(): void {
    openSheet(
      <ChoiceSheet
        title={t('settings.weightUnit')}
        choices={WEIGHT_UNITS.map((value) => ({
          value,
          label: t(`weights.units.${value}`),
          detail: value,
        }))}
        selectedValue={weightUnit}
        onSelect={(value) => dispatch(settingsChanged({ weightUnit: value }))}
      />,
    );
  }

  return (
    <ListRow
      icon="scale-bathroom"
      label={t('settings.weightUnit')}
      value={weightUnit}
      onPress={openUnitSheet}
    />
  );
}
