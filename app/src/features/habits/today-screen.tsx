import { getGreetingName } from '@triada/domain/profile/greeting-name';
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
import { DayOverview } from './day-overview';
import { habitStrings } from './strings';
import { useHabitDay } from './use-habit-day';

export function TodayScreen(): ReactNode {
  const t = useStrings(habitStrings);
  const date = useFormatters().formatDate(useToday(), 'weekdayAndDate');
  const name = getGreetingName(useProfile().name);
  const day = useHabitDay();

  return (
    <Screen
      header={<TabHeader overline={date} title={t('greeting', { name })} trailing={<UnsentWorkButton />} />}
    >
      <SyncNotices />
      {day && (
        <>
          <ReminderNotice day={day} />
          <DayOverview day={day} />
          <ReminderOffer day={day} />
          <SubscriptionPrompt />
        </>
      )}
    </Screen>
  );
}
