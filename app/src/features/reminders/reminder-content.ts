import type { HabitModule } from '@triada/domain/habits/records';
import { streakOn } from '@triada/domain/habits/streak';
import type { Locale } from '@triada/domain/i18n/locale';
import { planReminders } from '@triada/domain/reminders/reminder-plan';
import { getTranslator } from '../../i18n/strings';
import type { NotificationChannel, ScheduledNotification } from '../../ports/notifications';
import type { DeviceTime } from '../../time/clock';
import { habitStrings } from '../habits/strings';
import type { HabitDay } from '../habits/use-habit-day';
import { reminderStrings } from './strings';

export function getReminderId(date: string): string {
  return `reminder:${date}`;
}

export function getReminderChannel(locale: Locale): NotificationChannel {
  return { id: 'reminders', name: getTranslator(reminderStrings, locale)('dailyReminder') };
}

export function describeMissingModules(missingModules: HabitModule[], locale: Locale): string {
  const t = getTranslator(reminderStrings, locale);
  const tHabits = getTranslator(habitStrings, locale);
  const [first = '', second = '', third = ''] = missingModules.map((module) => tHabits(`module.${module}`));

  if (missingModules.length === 1) return t('oneLeft', { first });
  if (missingModules.length === 2) return t('twoLeft', { first, second });
  return t('threeLeft', { first, second, third });
}

/** A tap opens the only module that is left, or Today if there are several. */
function getReminderPath([firstModule, ...otherModules]: HabitModule[]): string {
  return firstModule && otherModules.length === 0 ? `/${firstModule}` : '/';
}

interface ScheduleOptions {
  day: HabitDay;
  reminderTime: string;
  locale: Locale;
  now: DeviceTime;
}

export function buildReminderSchedule({
  day,
  reminderTime,
  locale,
  now,
}: ScheduleOptions): ScheduledNotification[] {
  const t = getTranslator(reminderStrings, locale);

  return planReminders(day.days, reminderTime, now).map(({ date, time, missingModules }, index) => {
    // A later reminder fires unchanged only if an earlier date stayed unfinished, which ends the streak.
    const streak = index === 0 ? streakOn(day.completeDates, date).current : 0;
    return {
      id: getReminderId(date),
      channel: getReminderChannel(locale),
      title: describeMissingModules(missingModules, locale),
      body: streak > 0 ? t('streakEncouragement', { next: streak + 1 }) : t('encouragement'),
      path: getReminderPath(missingModules),
      date,
      time,
      timeZone: now.timeZone,
    };
  });
}
