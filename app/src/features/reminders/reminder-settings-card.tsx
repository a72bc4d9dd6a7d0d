import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { ListCard } from '../../ui/card';
import { DateTimeDialog } from '../../ui/date-time-input';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { SwitchRow } from '../../ui/switch-row';
import { reminderStrings } from './strings';
import { useReminderSettings } from './use-reminder-settings';

export function ReminderSettingsCard(): ReactNode {
  const t = useStrings(reminderStrings);
  const { formatTime } = useFormatters();
  const { notifications } = usePorts();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const settings = useReminderSettings();
  if (!settings) return null;

  const { isEnabled, time, permission, saveSettings, enableReminder } = settings;
  return (
    <>
      <ListCard>
        <SwitchRow
          leading={<IconTile icon={Bell} tone="streak" />}
          label={t('dailyReminder')}
          description={t('dailyReminderDetail')}
          isOn={isEnabled}
          onToggle={() => (isEnabled ? saveSettings({ isEnabled: false }) : enableReminder())}
        />
        {isEnabled && (
          <ListRow title={t('time')} value={formatTime(time)} onPress={() => setIsPickerOpen(true)} />
        )}
      </ListCard>
      {isEnabled && permission !== 'granted' && (
        <Notice
          icon={BellOff}
          message={t('inAppOnly')}
          action={{
            label: t('allowNotifications'),
            onPress: () =>
              permission === 'denied' ? notifications.openPermissionSettings() : enableReminder(),
          }}
        />
      )}
      {isPickerOpen && (
        <DateTimeDialog
          mode="time"
          label={t('time')}
          value={time}
          onChange={(newTime) => void saveSettings({ time: newTime })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
