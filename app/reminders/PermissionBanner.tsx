import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { selectReminderStatus } from '@/lib/store/reminders-slice';
import { selectSettings } from '@/lib/store/settings-slice';
import { enableNotifications, openExactAlarmSettings } from '@/lib/store/thunks/reminders';

type Props = {
  /** Shows a denied permission even while no reminder is planned. */
  isShownWithoutReminders?: boolean;
};

/** Names the system setting that keeps reminders from arriving, or from arriving on time. */
export function PermissionBanner({ isShownWithoutReminders = false }: Props): ReactNode {
  const { t } = useLocalization();
  const { notifier } = useServices();
  const dispatch = useAppDispatch();
  const { permission, hasPlannedReminders } = useAppSelector(selectReminderStatus);
  const { hasOpenedExactAlarmSettings } = useAppSelector(selectSettings);
  const isGranted = permission === 'granted';
  const { runAction } = useAsyncAction(
    () => dispatch(isGranted ? openExactAlarmSettings() : enableNotifications()),
    t('reminders.settingsFailed'),
  );

  if (!isGranted && (hasPlannedReminders || (isShownWithoutReminders && permission === 'denied'))) {
    return (
      <Banner
        icon="bell-off-outline"
        title={t('reminders.offTitle')}
        message={t('reminders.offMessage')}
        action={{
          label: permission === 'denied' ? t('common.openSettings') : t('reminders.allow'),
          onPress: runAction,
        }}
      />
    );
  }
  if (!hasPlannedReminders || !notifier.openExactAlarmSettings || hasOpenedExactAlarmSettings)
    return null;
  return (
    <Banner
      icon="alarm"
      tone="fair"
      title={t('reminders.exactTitle')}
      message={t('reminders.exactMessage')}
      action={{ label: t('reminders.allow'), onPress: runAction }}
    />
  );
}
