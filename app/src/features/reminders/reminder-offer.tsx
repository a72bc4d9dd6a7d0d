import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast-store';
import type { HabitDay } from '../habits/use-habit-day';
import { reminderStrings } from './strings';
import { useReminderSettings, type ReminderSettings } from './use-reminder-settings';

function OfferCard({ settings }: { settings: ReminderSettings }): ReactNode {
  const t = useStrings(reminderStrings);
  const { formatTime } = useFormatters();
  const answeredEntry = useSession().keyValues.getEntry<boolean>('isReminderOfferAnswered');
  const [isAnswered, setIsAnswered] = useState(answeredEntry.get);
  if (isAnswered) return null;

  function closeOffer(): Promise<void> {
    setIsAnswered(true);
    return answeredEntry.set(true);
  }

  async function acceptOffer(): Promise<void> {
    await closeOffer();
    const permission = await settings.enableReminder();
    showToast({ message: t(permission === 'granted' ? 'enabled' : 'inAppOnly') });
  }

  async function declineOffer(): Promise<void> {
    await closeOffer();
    // Declining on a second device leaves the reminder on for the first.
    if (!settings.isConfigured) await settings.saveSettings({ isEnabled: false });
  }

  return (
    <Card tone="streak">
      <Row align="flex-start">
        <Icon icon={Bell} color="streak" size={20} />
        <Column fill gap={4}>
          <Text variant="strong">{t('offerTitle', { time: formatTime(settings.time) })}</Text>
          <Text>{t('offerDetail')}</Text>
        </Column>
      </Row>
      <Row wrap gap={20} justify="flex-end">
        <Button variant="text" label={t('declineOffer')} onPress={declineOffer} />
        <Button variant="secondary" label={t('acceptOffer')} onPress={acceptOffer} />
      </Row>
    </Card>
  );
}

/** Offers the reminder once the user has finished a module, and once more on each device that lacks permission. */
export function ReminderOffer({ day }: { day: HabitDay }): ReactNode {
  const settings = useReminderSettings();
  if (!settings || day.days.length === 0) return null;

  const needsPermission = settings.isEnabled && settings.permission === 'requestable';
  return (!settings.isConfigured || needsPermission) && <OfferCard settings={settings} />;
}
