import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { MODULE_STYLES } from '../../habits/module-styles';
import type { LessonModule } from '../use-daily-lesson';
import { ENTRY_TYPES } from './entry-types';
import { journalStrings } from './strings';

/** Opens the list of everything that the user wrote in `module`. */
export function EntryListRow({ module }: { module: LessonModule }): ReactNode {
  const t = useStrings(journalStrings);
  return (
    <ListRow
      leading={<Icon icon={NotebookPen} color={MODULE_STYLES[module].tone} />}
      title={t(`title.${module}`)}
      subtitle={t('listDetail')}
      onPress={() => router.navigate(ENTRY_TYPES[module].listPath)}
    />
  );
}
