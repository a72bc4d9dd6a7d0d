import type { LocalDateTime } from '@triada/domain/time/calendar';

/** `requestable` means that the system can still show its prompt. After `denied`, only its settings can. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** A category that Android lists by `name` and lets the user mute. */
export interface NotificationChannel {
  id: string;
  name: string;
}

/** `title` and `body` appear on the lock screen, so they must hold no client's name and no body data. */
export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends LocalNotification, LocalDateTime {
  timeZone: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Android shows its prompt only once a channel exists, so this creates `channel` first. */
  requestPermission(channel: NotificationChannel): Promise<NotificationPermission>;
  openPermissionSettings(): Promise<void>;
  /** Shows `notification` now, also in the foreground. Does nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Cancels every pending notification, and schedules `notifications` instead. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes a shown notification from the tray, if it is there. */
  dismissNotification(id: string): Promise<void>;
  /** Removes every pending and shown notification, and any unhandled tap. */
  clearNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
