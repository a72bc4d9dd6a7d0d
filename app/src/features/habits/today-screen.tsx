import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useToday } from '../../time/clock';
import { TabHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { useProfile } from '../profile/profile-context';
import { ReminderNotice } from '../reminders/reminder-notice';
import { ReminderOffer } from '../reminders/reminder-offer';
import { SubscriptionPrompt } from '../subscriptions/subscription-prompt';
import { SyncNotices, UnsentWorkButton } from '../sync-status/sync-indicators';
import { DayStatus } from './day-status';
import { ModuleCards } from './module-cards';
import { StreakRing } from './streak-ring';
import { habitStrings } from './strings';
import { useHabitDay } from './use-habit-day';
import { WeekStrip } from './week-strip';

export function TodayScreen(): ReactNode {
  const t = useStrings(habitStrings);
  const date = useFormatters().formatDate(useToday(), 'weekdayAndDate');
  const [name = ''] = useProfile().name.split(' ');
  const day = useHabitDay();

  return (
    <Screen
      header={<TabHeader overline={date} title={t('greeting', { name })} trailing={<UnsentWorkButton />} />}
    >
      <SyncNotices />
      {day && (
        <>
          <ReminderNotice day={day} />
          <StreakRing day={day} />
          <DayStatus day={day} />
          <WeekStrip day={day} />
          <ModuleCards day={day} />
          <ReminderOffer day={day} />
          <SubscriptionPrompt />
        </>
      )}
    </Screen>
  );
}
