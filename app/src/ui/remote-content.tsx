import type { UseQueryResult } from '@tanstack/react-query';
import { getLocalDateTime } from '@triada/domain/time/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { describeError } from '../api/describe-error';
import { commonStrings } from '../i18n/common-strings';
import { useFormatters } from '../i18n/formatters';
import { useStrings } from '../i18n/strings';
import { useDeviceTime } from '../time/clock';
import { Footnote } from './notice';
import { EmptyState, LoadingState } from './states';

interface RemoteQueryProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'dataUpdatedAt'> & { refetch: () => Promise<unknown> };
}

/** The loading, offline or error state of a remote query that has no data yet. */
export function RemoteFallback({ query }: RemoteQueryProps): ReactNode {
  const t = useStrings(commonStrings);
  if (!query.error || query.isFetching) return <LoadingState />;

  const action = { label: t('retry'), onPress: () => query.refetch() };
  return <EmptyState icon={CloudOff} title={describeError(query.error)} action={action} />;
}

/** Says when a remote query's data was fetched, and whether refreshing it failed. */
export function RemoteDataAge({ query }: RemoteQueryProps): ReactNode {
  const t = useStrings(commonStrings);
  const { formatDate, formatTime } = useFormatters();
  const timeZone = useDeviceTime((time) => time.timeZone);
  if (query.dataUpdatedAt === 0) return null;

  const { date, time } = getLocalDateTime(new Date(query.dataUpdatedAt), timeZone);
  const values = { date: formatDate(date, 'short'), time: formatTime(time) };
  if (query.error) return <Footnote icon={CloudOff} color="streak" text={t('cachedAt', values)} />;
  return <Footnote icon={RefreshCw} text={t('updatedAt', values)} />;
}
