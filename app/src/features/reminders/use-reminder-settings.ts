import { DEFAULT_REMINDER_TIME, REMINDER_SETTINGS_ID } from '@triada/domain/reminders/records';
import { buildPatch, type RecordPatch } from '@triada/domain/sync/changes';
import { useLocale } from '../../i18n/strings';
import type { NotificationPermission } from '../../ports/notifications';
import { useRecord } from '../../sync/record-queries';
import { useSession } from '../../sync/session-context';
import { useNotificationPermission } from '../notifications/use-notification-permission';
import { getReminderChannel } from './reminder-content';

/** The account's reminder, together with this device's permission to show it. */
export interface ReminderSettings {
  /** False until the user has accepted or declined reminders, on any device. */
  isConfigured: boolean;
  isEnabled: boolean;
  time: string;
  permission: NotificationPermission;
  saveSettings: (patch: RecordPatch<'reminderSettings'>) => Promise<void>;
  /** Turns the reminder on, and then requests permission. A refusal leaves it on, inside the app. */
  enableReminder: () => Promise<NotificationPermission>;
}

/** Returns undefined during the first load. */
export function useReminderSettings(): ReminderSettings | undefined {
  const { store } = useSession();
  const locale = useLocale();
  const record = useRecord('reminderSettings', REMINDER_SETTINGS_ID);
  const { permission, requestPermission } = useNotificationPermission();
  if (record === undefined || permission === undefined) return undefined;

  function saveSettings(patch: RecordPatch<'reminderSettings'>): Promise<void> {
    return store.saveChanges([buildPatch('reminderSettings', REMINDER_SETTINGS_ID, patch)]);
  }

  return {
    isConfigured: record !== null,
    isEnabled: record?.isEnabled ?? false,
    time: record?.time ?? DEFAULT_REMINDER_TIME,
    permission,
    saveSettings,
    async enableReminder() {
      await saveSettings({ isEnabled: true });
      return requestPermission(getReminderChannel(locale));
    },
  };
}
