import { isRefusal, type Change, type Fields } from '@triada/domain/sync/protocol';
import type { RecordType } from '@triada/domain/sync/record-registry';
import { dateSchema } from '@triada/domain/time/calendar';
import { compact } from 'es-toolkit/array';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import type { OutboxSave } from '../../sync/outbox';
import { useOutboxCounts, useRecord, useRefusedSaves } from '../../sync/record-queries';
import { useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/field';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { recordTypeStrings } from './record-type-strings';
import { RefusedPhotoList } from './refused-photo-list';
import { syncStrings } from './strings';

/** Names a change by its record's type, and by the record's name and date where it has them. */
function ChangeTitle({ change }: { change: Change }): ReactNode {
  const tTypes = useStrings(recordTypeStrings);
  const getDayLabel = useDayLabel();
  // The outbox holds only what this release wrote.
  const type = change.type as RecordType;
  const fields: Fields = { ...useRecord(type, change.id) };
  const name = typeof fields.name === 'string' ? fields.name : undefined;
  const date = dateSchema.safeParse(fields.date).data;
  return <Text variant="strong">{compact([tTypes(type), name, date && getDayLabel(date)]).join(' · ')}</Text>;
}

function RefusedSaveCard({ save }: { save: OutboxSave }): ReactNode {
  const t = useStrings(syncStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();

  return (
    <Card>
      {save.changes[0] && <ChangeTitle change={save.changes[0]} />}
      {isRefusal(save.status) && <FieldError message={t(`reason.${save.status}`)} />}
      <Text color="muted">{t('refusedHelp')}</Text>
      <Button variant="secondary" label={tCommon('retry')} onPress={() => store.releaseSave(save.id)} />
      <Button
        variant="text"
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
  const { unsentCount: count, refusedCount = 0 } = useOutboxCounts() ?? {};
  const refusedSaves = useRefusedSaves();

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button label={t('syncNow')} onPress={synchronize} />}
    >
      {refusedCount > 0 && <Notice icon={CloudAlert} message={t('refused', { count: refusedCount })} />}
      {count !== undefined && refusedCount === 0 && (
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
      <RefusedPhotoList />
    </Screen>
  );
}
