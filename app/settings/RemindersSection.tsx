import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionCaption } from '@/components/SectionCaption';
import { SwitchRow } from '@/components/SwitchRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateTimePicker } from '@/hooks/useDateTimePicker';
import { selectSettings, settingsChanged } from '@/lib/store/settings-slice';
import { openExactAlarmSettings } from '@/lib/store/thunks/reminders';

import { PermissionBanner } from '../reminders/PermissionBanner';

const DEFAULT_REMINDER_TIME = '19:00';

export function RemindersSection(): ReactNode {
  const { t, formatTime } = useLocalization();
  const { notifier } = useServices();
  const dispatch = useAppDispatch();
  const openPicker = useDateTimePicker();
  const { checkInReminder } = useAppSelector(selectSettings);
  const exactAlarmSettings = useAsyncAction(
    () => dispatch(openExactAlarmSettings()),
    t('reminders.settingsFailed'),
  );
  const timeLabel = t('therapyEditor.reminderTime');

  function setReminderTime(time: string | undefined): void {
    dispatch(settingsChanged({ checkInReminder: time }));
  }

  return (
    <>
      <SectionCaption icon="bell-outline" title={t('notifications.channel')} />
      <PermissionBanner />
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          label={t('settings.checkInReminder')}
          isOn={checkInReminder !== undefined}
          onChange={(isOn) => setReminderTime(isOn ? DEFAULT_REMINDER_TIME : undefined)}
        />
        {checkInReminder !== undefined && (
          <ListRow
            icon="clock-outline"
            label={timeLabel}
            value={formatTime(checkInReminder)}
            onPress={() =>
              openPicker({
                title: timeLabel,
                mode: 'time',
                value: checkInReminder,
                onSelect: setReminderTime,
              })
            }
          />
        )}
        {notifier.openExactAlarmSettings && (
          <ListRow
            icon="alarm"
            label={t('settings.exactAlarms')}
            onPress={exactAlarmSettings.runAction}
          />
        )}
      </ListGroup>
    </>
  );
}
