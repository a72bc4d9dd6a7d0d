import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { useRecords } from '../../../sync/record-queries';
import { ListCard } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { Footnote } from '../../../ui/notice';
import { ListScreen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { MODULE_STYLES } from '../../habits/module-styles';
import { CrisisHelpRow } from '../crisis-help-row';
import type { LessonModule } from '../use-daily-lesson';
import { EntryCard } from './entry-card';
import { ENTRY_TYPES } from './entry-types';
import { journalStrings } from './strings';

const FIRST_PAGE_FILTER = { limit: 60 };

function EntryListScreen({ module }: { module: LessonModule }): ReactNode {
  const t = useStrings(journalStrings);
  const { recordType } = ENTRY_TYPES[module];
  // Years of entries load only once the user scrolls near the end of the first page.
  const [shouldLoadAll, setShouldLoadAll] = useState(false);
  const firstPage = useRecords(recordType, FIRST_PAGE_FILTER);
  const entries = useRecords(recordType, shouldLoadAll ? {} : FIRST_PAGE_FILTER) ?? firstPage;

  const crisisHelp = (
    <View style={styles.item}>
      <ListCard>
        <CrisisHelpRow />
      </ListCard>
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={NotebookPen}
      tone={MODULE_STYLES[module].tone}
      title={t('emptyTitle')}
      message={t(`emptyDetail.${module}`)}
      action={{ label: t('openLesson'), onPress: () => router.dismissTo(`/${module}`) }}
    />
  );

  return (
    <ListScreen
      header={<Header title={t(`title.${module}`)} trailing={<Footnote icon={Lock} text={t('private')} />} />}
      data={entries}
      keyExtractor={(entry) => entry.id}
      onEndReached={() => setShouldLoadAll(firstPage?.length === FIRST_PAGE_FILTER.limit)}
      onEndReachedThreshold={3}
      ListHeaderComponent={module === 'mental' ? crisisHelp : null}
      ListEmptyComponent={entries && emptyState}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <EntryCard module={module} entry={item} />
        </View>
      )}
    />
  );
}

export function JournalScreen(): ReactNode {
  return <EntryListScreen module="mental" />;
}

export function ActionNotesScreen(): ReactNode {
  return <EntryListScreen module="financial" />;
}

const styles = StyleSheet.create({ item: { paddingBottom: 12 } });
