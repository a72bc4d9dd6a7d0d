import { dateSchema } from '@triada/domain/time/calendar';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import type { OutboxSave } from '../../sync/outbox';
import { useOutboxCounts, useRefusedSaves } from '../../sync/record-queries';
import { useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/field';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { syncStrings } from './strings';

type TypeLabelKey = Extract<keyof typeof syncStrings.en, `type.${string}`>;

function getTypeLabelKey(recordType = 'other'): TypeLabelKey {
  const key = `type.${recordType}`;
  return key in syncStrings.en ? (key as TypeLabelKey) : 'type.other';
}

function RefusedSaveCard({ save }: { save: OutboxSave }): ReactNode {
  const t = useStrings(syncStrings);
  const tCommon = useStrings(commonStrings);
  const getDayLabel = useDayLabel();
  const { store } = useSession();
  const [firstChange] = save.changes;
  const date = dateSchema.safeParse(firstChange?.fields?.date).data;

  return (
    <Card>
      <Text variant="strong">
        {t(getTypeLabelKey(firstChange?.type))}
        {date !== undefined && ` · ${getDayLabel(date)}`}
      </Text>
      {save.status !== 'pending' && save.status !== 'undoable' && (
        <FieldError message={t(`reason.${save.status}`)} />
      )}
      <Text color="muted">{t('refusedHelp')}</Text>
      <Button
        variant="secondary"
        color="danger"
        label={tCommon('discard')}
        onPress={() => store.discardSave(save.id)}
      />
    </Card>
  );
}

export function SyncStatusScreen(): ReactNode {
  const t = useStrings(syncStrings);
  const { synchronize } = useSession();
  const count = useOutboxCounts()?.unsentCount;
  const refusedSaves = useRefusedSaves();

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button label={t('syncNow')} onPress={synchronize} />}
    >
      {count !== undefined && (
        <EmptyState
          icon={count > 0 ? CloudUpload : CloudCheck}
          tone={count > 0 ? 'streak' : 'money'}
          title={count > 0 ? t('unsent', { count }) : t('allSent')}
          message={t('explanation')}
        />
      )}
      {refusedSaves?.map((save) => (
        <RefusedSaveCard key={save.id} save={save} />
      ))}
    </Screen>
  );
}
