import type { LocalNotification, NotificationPermission } from '@triada/app/ports/notifications';
import { useEffect, useState, type ReactNode } from 'react';
import {
  getNotificationState,
  NOTIFICATIONS_EVENT,
  setNotificationPermission,
  tapNotification,
} from '../stand-ins/notifications';

const PERMISSIONS: NotificationPermission[] = ['requestable', 'granted', 'denied'];
const VISIBLE_SCHEDULED_COUNT = 3;

function NotificationButton(props: { notification: LocalNotification; caption: string }): ReactNode {
  const { notification, caption } = props;
  return (
    <button
      style={{ width: '100%', marginTop: 4, textAlign: 'left' }}
      onClick={() => tapNotification(notification)}
    >
      {caption}: <b>{notification.title}</b> {notification.body}
    </button>
  );
}

export function NotificationsSection(): ReactNode {
  const [{ permission, scheduled, shown }, setState] = useState(getNotificationState);
  useEffect(() => {
    const refreshState = (): void => setState(getNotificationState());
    addEventListener(NOTIFICATIONS_EVENT, refreshState);
    return () => removeEventListener(NOTIFICATIONS_EVENT, refreshState);
  }, []);

  return (
    <section>
      <h3>Notifications ({scheduled.length} scheduled)</h3>
      <label>
        Notification permission{' '}
        <select
          value={permission}
          onChange={(event) => void setNotificationPermission(event.target.value as NotificationPermission)}
        >
          {PERMISSIONS.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
      {shown.map((entry) => (
        <NotificationButton key={entry.id} notification={entry} caption="Shown" />
      ))}
      {scheduled.slice(0, VISIBLE_SCHEDULED_COUNT).map((entry) => (
        <NotificationButton key={entry.id} notification={entry} caption={`${entry.date} ${entry.time}`} />
      ))}
    </section>
  );
}
