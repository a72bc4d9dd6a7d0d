import type { MealEntry } from '@triada/domain/meals/parser/parse-meal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { ItemChoices } from '../items/item-choices';
import { mealStrings } from '../strings';
import { CaloriesButton } from './calories-button';
import type { MealEditorState } from './use-meal-editor';

const MIN_FOOD_TEXT_LENGTH = 3;

function UnrecognizedCard({ editor, entry }: { editor: MealEditorState; entry: MealEntry }): ReactNode {
  const t = useStrings(mealStrings);
  const openFoodForm = (): void =>
    router.navigate({ pathname: '/meals/foods/new', params: { name: entry.foodText } });

  return (
    <Card tone="streak">
      <Column gap={0} aria-live="polite">
        <Text variant="strong" color="streak">
          {t('unrecognized', { text: editor.text.slice(entry.start, entry.end) })}
        </Text>
        <Text variant="caption" color="ink">
          {t('unrecognizedDetail')}
        </Text>
      </Column>
      <Row wrap gap={8}>
        <CaloriesButton
          label={t('addCalories')}
          initialName={entry.foodText}
          onAdd={(item) => editor.replaceEntry(entry, item)}
        />
        <Chip label={t('createFood')} onPress={openFoodForm} />
      </Row>
    </Card>
  );
}

/** The words that matched no food, and the search results for those being typed. */
export function TextFeedback({ editor }: { editor: MealEditorState }): ReactNode {
  const t = useStrings(mealStrings);
  const { recognized, unrecognized, activeEntry, suggestions } = editor.input;
  const isIncomplete = (entry: MealEntry): boolean =>
    entry === activeEntry && (suggestions.length > 0 || entry.foodText.length < MIN_FOOD_TEXT_LENGTH);

  return (
    <>
      {unrecognized
        .filter((entry) => !isIncomplete(entry))
        .map((entry) => (
          <UnrecognizedCard key={entry.start} editor={editor} entry={entry} />
        ))}
      {suggestions.length > 0 && (
        <SectionHeader
          title={t(recognized.some((entry) => entry === activeEntry) ? 'otherMatches' : 'matches')}
        />
      )}
      {activeEntry && (
        <ItemChoices items={suggestions} onSelect={(item) => editor.replaceEntry(activeEntry, item)} />
      )}
    </>
  );
}
