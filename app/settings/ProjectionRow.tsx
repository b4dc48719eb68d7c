import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSettings, settingsChanged } from '@/lib/store/settings-slice';

export function ProjectionRow(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const isHidden = useAppSelector((state) => selectSettings(state).isProjectionHidden);
  return (
    <SwitchRow
      icon="chart-timeline-variant"
      label={t('settings.projection')}
      description={t('settings.projectionDescription')}
      isOn={!isHidden}
      onChange={(isOn) => dispatch(settingsChanged({ isProjectionHidden: !isOn }))}
    />
  );
}
