import type { RecordOf, RecordType } from '@triada/domain/sync/record-registry';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { Header } from '../ui/header';
import { navigateBack } from '../ui/navigation';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { useRecord } from './record-queries';

interface RecordRouteProps<Type extends RecordType> {
  /** The route's parameter must be named after it, as in `[moneyEntryId]`. */
  type: Type;
  /** Shown while the record is loading or missing. */
  title: string;
  renderScreen: (record: RecordOf<Type>) => ReactNode;
}

/** Loads the record that the route names, and navigates back if it is deleted while open. */
export function RecordRoute<Type extends RecordType>({
  type,
  title,
  renderScreen,
}: RecordRouteProps<Type>): ReactNode {
  const t = useStrings(commonStrings);
  const isFocused = useIsFocused();
  const record = useRecord(type, String(useLocalSearchParams()[`${type}Id`]));

  const [wasFound, setWasFound] = useState(false);
  if (record && !wasFound) setWasFound(true);

  const isDeleted = wasFound && record === null;
  useEffect(() => {
    if (isDeleted && isFocused) navigateBack();
  }, [isDeleted, isFocused]);

  if (record) return renderScreen(record);
  return (
    <Screen header={<Header title={title} />}>
      {record === null && !isDeleted && <EmptyState icon={SearchX} title={t('error.not_found')} />}
    </Screen>
  );
}
