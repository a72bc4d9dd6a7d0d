import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@triada/app/ports/notifications';
import { getInstant } from '@triada/domain/time/calendar';

const STORAGE_KEY = 'notifications';
const DELIVERY_INTERVAL_MS = 1000;

export const NOTIFICATIONS_EVENT = 'dev-notifications';

export interface NotificationState {
  permission: NotificationPermission;
  scheduled: ScheduledNotification[];
  /** Newest first. */
  shown: LocalNotification[];
}

const INITIAL_STATE: NotificationState = { permission: 'requestable', scheduled: [], shown: [] };

const tapListeners = new Set<(path: string) => void>();

/** Browser tests read and write the same local storage key. */
export function getNotificationState(): NotificationState {
  return { ...INITIAL_STATE, ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as object) };
}

function updateState(changes: Partial<NotificationState>): Promise<void> {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getNotificationState(), ...changes }));
  dispatchEvent(new Event(NOTIFICATIONS_EVENT));
  return Promise.resolve();
}

function listShownExcept(id: string): LocalNotification[] {
  return getNotificationState().shown.filter((notification) => notification.id !== id);
}

async function showNotification(notification: LocalNotification): Promise<void> {
  if (getNotificationState().permission !== 'granted') return;
  await updateState({ shown: [notification, ...listShownExcept(notification.id)] });
}

function deliverDueNotifications(): void {
  const { scheduled } = getNotificationState();
  const dueNotifications = scheduled.filter((entry) => getInstant(entry, entry.timeZone) <= new Date());
  if (dueNotifications.length === 0) return;

  void updateState({ scheduled: scheduled.filter((entry) => !dueNotifications.includes(entry)) });
  for (const notification of dueNotifications) void showNotification(notification);
}

setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);

/** Simulates a visit to the phone's settings, including the return to the foreground. */
export async function setNotificationPermission(permission: NotificationPermission): Promise<void> {
  await updateState({ permission });
  document.dispatchEvent(new Event('visibilitychange'));
}

export function tapNotification({ id, path }: LocalNotification): void {
  void updateState({ shown: listShownExcept(id) });
  for (const listener of tapListeners) listener(path);
}

/** Keeps notifications in local storage, where the development panel lists them. */
export const browserNotifications: Notifications = {
  getPermission: () => Promise.resolve(getNotificationState().permission),
  async requestPermission() {
    if (getNotificationState().permission === 'requestable') {
      const isAllowed = window.confirm('System prompt (stand-in): allow notifications?');
      await updateState({ permission: isAllowed ? 'granted' : 'denied' });
    }
    return getNotificationState().permission;
  },
  openPermissionSettings() {
    const isAllowed = window.confirm('Phone settings (stand-in): allow notifications?');
    return setNotificationPermission(isAllowed ? 'granted' : 'denied');
  },
  showNotification,
  replaceSchedule: (scheduled) => updateState({ scheduled }),
  dismissNotification: (id) => updateState({ shown: listShownExcept(id) }),
  clearNotifications: () => updateState({ scheduled: [], shown: [] }),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
