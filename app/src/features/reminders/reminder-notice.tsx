import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useLocale, useStrings } from '../../i18n/strings';
import { useDeviceTime } from '../../time/clock';
import { Notice } from '../../ui/notice';
import { habitStrings } from '../habits/strings';
import type { HabitDay } from '../habits/use-habit-day';
import { describeMissingModules } from './reminder-content';
import { reminderStrings } from './strings';
import { useReminderSettings } from './use-reminder-settings';

/** The reminder of a device that may not notify. It shows from the chosen time until the day is finished. */
export function ReminderNotice({ day: { missingModules } }: { day: HabitDay }): ReactNode {
  const t = useStrings(reminderStrings);
  const tHabits = useStrings(habitStrings);
  const locale = useLocale();
  const settings = useReminderSettings();
  const isDue = useDeviceTime((now) => settings?.isEnabled === true && now.time >= settings.time);
  const [nextModule] = missingModules;
  if (!isDue || !nextModule || settings?.permission === 'granted') return null;

  return (
    <Notice
      icon={BellRing}
      message={describeMissingModules(missingModules, locale)}
      action={{
        label: t('continue', { first: tHabits(`module.${nextModule}`) }),
        onPress: () => router.navigate(`/${nextModule}`),
      }}
    />
  );
}
