import { useEffect, useEffectEvent } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useToast } from '@/contexts/ToastContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectReminderStatus } from '@/lib/store/reminders-slice';

/** Reports a scheduling failure once, however many retries fail after it. */
export function useReminderFailureToast(): void {
  const { t } = useLocalization();
  const showToast = useToast();
  const hasFailure = useAppSelector((state) => selectReminderStatus(state).hasFailure);
  const showFailure = useEffectEvent(() =>
    showToast({ kind: 'error', message: t('reminders.failed') }),
  );

  useEffect(() => {
    if (hasFailure) showFailure();
  }, [hasFailure]);
}
