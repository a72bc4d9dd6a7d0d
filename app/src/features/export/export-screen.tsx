import { roundToDecimals } from '@triada/domain/input/numbers';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { describeError } from '../../api/describe-error';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useOutboxCounts } from '../../sync/record-queries';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Header } from '../../ui/header';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { exportStrings } from './strings';
import { useExport } from './use-export';

const CONTENTS = [
  { name: 'workbook', icon: FileSpreadsheet, tone: 'money' },
  { name: 'photos', icon: Images, tone: 'body' },
  { name: 'json', icon: FileBraces, tone: 'mind' },
] as const;

function ResultNotice(): ReactNode {
  const t = useStrings(exportStrings);
  const count = useOutboxCounts()?.unsentCount ?? 0;
  if (count === 0) return <Notice tone="money" icon={Check} message={t('ready')} />;
  return (
    <Notice
      message={t('unsent', { count })}
      action={{ label: t('reviewUnsent'), onPress: () => router.navigate('/sync') }}
    />
  );
}

export function ExportScreen(): ReactNode {
  const t = useStrings(exportStrings);
  const tCommon = useStrings(commonStrings);
  const { isPending, isFinished, downloadedBytes, error, startExport, cancelExport } = useExport();
  const megabytes = roundToDecimals(downloadedBytes / 1e6, 1);
  const progressLabel = megabytes > 0 ? t('downloading', { megabytes }) : t('preparing');

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <>
          {error !== null && <Notice tone="danger" message={describeError(error)} />}
          {isFinished && <ResultNotice />}
          {isPending && <Button variant="text" label={tCommon('cancel')} onPress={cancelExport} />}
          <Button
            icon={Download}
            label={isPending ? progressLabel : t('submit')}
            isBusy={isPending}
            disabled={isPending}
            onPress={() => void startExport()}
          />
        </>
      }
    >
      <Text color="muted">{t('intro')}</Text>
      <ListCard>
        {CONTENTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(name)}
            subtitle={t(`${name}.detail`)}
          />
        ))}
      </ListCard>
      <Text variant="caption">{t('warning')}</Text>
    </Screen>
  );
}
