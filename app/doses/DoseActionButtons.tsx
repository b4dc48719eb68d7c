import type { ReactNode } from 'react';

import { Button, ButtonRow, type ButtonVariant } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';
import { DOSE_LOG_STATUSES, type DoseLogStatus } from '@/data/dose-log';

type Props = {
  /** Identifies the dose in accessibility labels, because a screen can list several doses. */
  doseLabel: string;
  secondaryVariant: ButtonVariant;
  onSelect: (status: DoseLogStatus) => void;
};

export function DoseActionButtons({ doseLabel, secondaryVariant, onSelect }: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <ButtonRow>
      {DOSE_LOG_STATUSES.map((status) => (
        <Button
          key={status}
          label={t(`doseStatus.${status}`)}
          accessibilityLabel={`${t(`doseStatus.${status}`)}: ${doseLabel}`}
          icon={status === 'given' ? 'check' : undefined}
          variant={status === 'given' ? 'primary' : secondaryVariant}
          size="small"
          onPress={() => onSelect(status)}
        />
      ))}
    </ButtonRow>
  );
}
