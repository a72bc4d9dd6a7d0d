import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useDayLabel } from '../../../i18n/use-day-label';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MODULE_STYLES } from '../../habits/module-styles';
import { useLesson, type LessonModule } from '../use-daily-lesson';
import { ENTRY_TYPES, type LessonEntry } from './entry-types';

const PREVIEW_LINE_COUNT = 8;

export function EntryCard({ module, entry }: { module: LessonModule; entry: LessonEntry }): ReactNode {
  const getDayLabel = useDayLabel();
  const { title, theme } = useLesson(module, entry.programmeDay);

  return (
    <Card onPress={() => router.navigate(`${ENTRY_TYPES[module].listPath}/${entry.id}`)}>
      <Row align="flex-start">
        <Column fill gap={0}>
          <Text variant="caption" color={MODULE_STYLES[module].tone}>
            {getDayLabel(entry.date)} · {theme}
          </Text>
          <Text variant="strong">{title}</Text>
        </Column>
        <Icon icon={Pencil} color="muted" size={16} />
      </Row>
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{entry.text}</Text>
    </Card>
  );
}
