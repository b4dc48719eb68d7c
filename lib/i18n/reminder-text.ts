import type { ReminderSubject } from '@/data/reminder';
import type { NotificationLabels, NotificationPayload } from '@/lib/services';

import { formatClockTime } from './date-text';
import type { Localization } from './localization';
import { formatDoseQuantity } from './therapy-text';

export type ReminderTextContext = {
  localization: Localization;
  timeZone: string;
  isSyncEnabled: boolean;
};

export function getNotificationLabels({ t }: Localization): NotificationLabels {
  return {
    channelName: t('notifications.channel'),
    actions: {
      given: t('doseStatus.given'),
      late: t('doseStatus.late'),
      skipped: t('doseStatus.skipped'),
    },
  };
}

export function createNotificationPayload(
  subject: ReminderSubject,
  { localization, timeZone, isSyncEnabled }: ReminderTextContext,
): NotificationPayload {
  const { t } = localization;
  if (subject.kind !== 'dose') {
    return {
      subject,
      title: t(`notifications.${subject.kind}.title`),
      body: t(`notifications.${subject.kind}.body`),
    };
  }
  return {
    subject,
    title: t('notifications.dose.title', { therapy: subject.therapyName, name: subject.petName }),
    body: t(isSyncEnabled ? 'notifications.dose.bodyWithSync' : 'notifications.dose.body', {
      quantity: formatDoseQuantity(subject, localization),
      time: formatClockTime(Date.parse(subject.scheduledAt), timeZone, localization),
    }),
  };
}
