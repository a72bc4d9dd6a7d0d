import { getLocalDateTime } from '@triada/domain/time/calendar';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { usePorts } from '../../ports/ports';
import { useDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Field } from '../../ui/field';
import { IconTile } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { SwitchRow } from '../../ui/switch-row';
import { healthStrings } from './strings';
import { useHealthSync } from './use-health-sync';

/** The health platform's section of Settings. */
export function HealthSettings(): ReactNode {
  const t = useStrings(healthStrings);
  const { formatTime } = useFormatters();
  const getDayLabel = useDayLabel();
  const timeZone = useDeviceTime((time) => time.timeZone);
  const platform = t(`platform.${usePorts().health.source}`);
  const healthSync = useHealthSync();
  const { since, problem, grantedKinds, lastSyncedAt } = useStore(healthSync.state);
  const isOn = since !== undefined;
  const onlyKind = grantedKinds?.length === 1 ? grantedKinds[0] : undefined;
  const lastSync =
    lastSyncedAt === undefined ? undefined : getLocalDateTime(new Date(lastSyncedAt), timeZone);

  return (
    <Field label={t('title')} hint={t('description')}>
      <ListCard>
        <SwitchRow
          leading={<IconTile icon={HeartPulse} tone="body" />}
          label={t('toggle', { platform })}
          description={
            lastSync && t('lastSync', { date: getDayLabel(lastSync.date), time: formatTime(lastSync.time) })
          }
          isOn={isOn}
          onToggle={isOn ? healthSync.turnOff : healthSync.turnOn}
        />
        {isOn && (
          <Button variant="text" icon={RefreshCw} label={t('syncNow')} onPress={healthSync.synchronize} />
        )}
      </ListCard>
      {problem && <Notice message={t(`problem.${problem}`, { platform })} />}
      {onlyKind && <Notice message={t(`only.${onlyKind}`, { platform })} />}
    </Field>
  );
}
