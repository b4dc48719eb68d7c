import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Therapy } from '@/data/therapy';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { playSaveHaptic } from '@/lib/haptics';
import { formatRecentTime } from '@/lib/i18n/date-text';
import { HOUR_MS } from '@/lib/rules/time/durations';
import { selectLastGivenAt } from '@/lib/store/selectors/doses';
import { logAsNeededDose } from '@/lib/store/thunks/doses';

import { useDoseLoggedToast } from './useDoseLoggedToast';

/** A second dose this soon is more often a double tap than a dose, so it needs a confirmation. */
const REPEAT_CONFIRMATION_WINDOW_MS = HOUR_MS;

/** Logs a dose of an as-needed therapy with one tap. */
export function LogDoseButton({ therapy }: { therapy: Therapy }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const showLoggedToast = useDoseLoggedToast();
  const { requestConfirmation } = useConfirmation();
  const time = useCurrentTime();
  const lastGivenAt = useAppSelector((state) => selectLastGivenAt(state, therapy.id));

  function logDose(): void {
    const log = dispatch(logAsNeededDose(therapy.id));
    if (!log) return;
    playSaveHaptic();
    showLoggedToast(therapy, log);
  }

  function handlePress(): void {
    const lastGivenMs = lastGivenAt ? Date.parse(lastGivenAt) : -Infinity;
    if (time.nowMs - lastGivenMs >= REPEAT_CONFIRMATION_WINDOW_MS) {
      logDose();
      return;
    }
    requestConfirmation({
      title: t('doses.repeatTitle'),
      message: t('doses.repeatMessage', {
        therapy: therapy.name,
        time: formatRecentTime(lastGivenMs, time, localization),
      }),
      confirmLabel: t('doses.repeatConfirm'),
      confirmVariant: 'primary',
      onConfirm: logDose,
    });
  }

  return (
    <Button
      label={t('doses.log')}
      accessibilityLabel={`${t('doses.log')}: ${therapy.name}`}
      variant="tonal"
      size="small"
      onPress={handlePress}
    />
  );
}
