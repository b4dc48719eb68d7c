import { type ReactElement, useEffect, useState } from 'react';
import { Image } from 'react-native';

import { DOSE_LOG_STATUSES } from '@/data/dose-log';
import type { FakeNotification, FakeNotifier } from '@/dev/fakes/notifier';

type NotificationCardProps = { notifier: FakeNotifier; notification: FakeNotification };

const ICON_STYLE = { width: 38, height: 38, borderRadius: 10 };

function NotificationCard({ notifier, notification }: NotificationCardProps): ReactElement {
  const { id, title, body, subject } = notification;
  return (
    <article className="notification" aria-label={title}>
      <button className="notification-body" onClick={() => notifier.respond(notification, 'open')}>
        <Image source={require('@/assets/icon.png')} style={ICON_STYLE} />
        <span>
          <strong>{title}</strong>
          {body}
        </span>
      </button>
      <button
        className="notification-dismiss"
        aria-label="Dismiss notification"
        onClick={() => notifier.dismissNotification(id)}
      >
        ×
      </button>
      {subject.kind === 'dose' && (
        <div className="notification-actions">
          {DOSE_LOG_STATUSES.map((status) => (
            <button key={status} onClick={() => notifier.respond(notification, status)}>
              {notifier.getLabels()?.actions[status]}
            </button>
          ))}
        </div>
      )}
    </article>
  );
}

/** Shows the notifications that a phone would display, newest first. */
export function NotificationTray({ notifier }: { notifier: FakeNotifier }): ReactElement {
  const [notifications, setNotifications] = useState<FakeNotification[]>([]);

  useEffect(
    () => notifier.subscribeToDisplay(() => setNotifications(notifier.listDisplayed().reverse())),
    [notifier],
  );

  return (
    <section className="notification-tray" aria-label="Notifications" aria-live="polite">
      {notifications.map((notification) => (
        <NotificationCard key={notification.id} notifier={notifier} notification={notification} />
      ))}
    </section>
  );
}
