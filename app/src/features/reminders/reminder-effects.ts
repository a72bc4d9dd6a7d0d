import { useEffect } from 'react';
import { usePorts } from '../../ports/ports';
import { getDeviceTime, useDeviceTime } from '../../time/clock';
import { useHabitDay } from '../habits/use-habit-day';
import { useProfile } from '../profile/profile-context';
import { buildReminderSchedule, getReminderId } from './reminder-content';
import { useReminderSettings } from './use-reminder-settings';

/** Reschedules the reminders when the marks, settings, permission, language, date or time zone change. */
export function ReminderEffects(): null {
  const { notifications } = usePorts();
  const { locale } = useProfile();
  const timeZone = useDeviceTime((time) => time.timeZone);
  const day = useHabitDay();
  const settings = useReminderSettings();
  const reminderTime = settings?.time;
  const shouldNotify = settings?.isEnabled === true && settings.permission === 'granted';

  useEffect(() => {
    if (!day || reminderTime === undefined) return;
    const options = { day, reminderTime, locale, now: getDeviceTime() };
    void notifications.replaceSchedule(shouldNotify ? buildReminderSchedule(options) : []);
    if (day.missingModules.length === 0) void notifications.dismissNotification(getReminderId(day.today));
  }, [notifications, day, reminderTime, shouldNotify, locale, timeZone]);

  return null;
}
