import type { MealEntry, RecognizedEntry } from '@triada/domain/meals/parser/parse-meal';
import { readMealInput, removeEntryText, type MealInput } from '@triada/domain/meals/parser/read-input';
import type { MealItem } from '@triada/domain/meals/records';
import { useCallback, useMemo } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useLocale } from '../../../i18n/strings';
import type { MealItemEditorProps } from '../items/meal-item-sheet';
import { useFoodCatalog } from '../use-food-catalog';
import { useFoodIndexWarmup } from '../use-food-index-warmup';
import type { MealFormValues } from './meal-form';

const EMPTY_INPUT: MealInput = { recognized: [], unrecognized: [], excluded: [], suggestions: [] };

export interface EditableItem extends MealItemEditorProps {
  key: string;
  /** Set while the item is as it was read from the text. */
  entry?: RecognizedEntry;
}

export interface MealEditorState {
  text: string;
  input: MealInput;
  textItems: EditableItem[];
  addedItems: EditableItem[];
  setText: (text: string) => void;
  /** Keeps its identity, so that memoized components skip the render of each keystroke. */
  addItems: (items: MealItem[]) => void;
  /** Removes the text of `entry`, and adds `item` in its place. */
  replaceEntry: (entry: MealEntry, item: MealItem) => void;
}

/** The key survives edits elsewhere in the text, and changes with the entry's food or amount. */
function getEntryKey(entries: readonly RecognizedEntry[], entry: RecognizedEntry): string {
  const describeEntry = ({ item }: RecognizedEntry): string =>
    [item.name.en, item.qty, item.unit, item.kcal].join('|');
  const equalEntries = entries.filter((other) => describeEntry(other) === describeEntry(entry));
  return `${describeEntry(entry)}|${equalEntries.indexOf(entry)}`;
}

function useMealInput(text: string): MealInput {
  const locale = useLocale();
  const { getIndex } = useFoodCatalog();
  useFoodIndexWarmup();

  return useMemo(
    () => (text === '' ? EMPTY_INPUT : readMealInput(text, locale, getIndex())),
    [text, locale, getIndex],
  );
}

/** Derives a meal's items from the form: those read from the text, with the user's edits, then the added ones. */
export function useMealEditor({ control, getValues }: UseFormReturn<MealFormValues>): MealEditorState {
  const { value: text, onChange: changeText } = useController({ control, name: 'text' }).field;
  const { value: overrides, onChange: setOverrides } = useController({ control, name: 'overrides' }).field;
  const { value: addedItems, onChange: setAddedItems } = useController({ control, name: 'addedItems' }).field;
  const input = useMealInput(text);

  function setText(newText: string): void {
    changeText(newText);
    if (newText === '') setOverrides([]);
  }

  const addItems = useCallback(
    (items: MealItem[]) => setAddedItems([...getValues('addedItems'), ...items]),
    [getValues, setAddedItems],
  );

  function replaceEntry(entry: MealEntry, item: MealItem): void {
    addItems([item]);
    setText(removeEntryText(text, entry));
  }

  function buildTextItem(entry: RecognizedEntry, index: number): EditableItem {
    const entryKey = getEntryKey(input.recognized, entry);
    const override = overrides.find((candidate) => candidate.entryKey === entryKey);
    const otherOverrides = overrides.filter((candidate) => candidate !== override);
    return {
      key: `text-${index}`,
      item: override?.item ?? entry.item,
      entry: override ? undefined : entry,
      onChange: (item) => setOverrides([...otherOverrides, { entryKey, item }]),
      onRemove() {
        setOverrides(otherOverrides);
        setText(removeEntryText(text, entry));
      },
    };
  }

  function buildAddedItem(item: MealItem, index: number): EditableItem {
    const replaceItem = (...newItems: MealItem[]): void =>
      setAddedItems([...addedItems.slice(0, index), ...newItems, ...addedItems.slice(index + 1)]);
    return { key: `added-${index}`, item, onChange: replaceItem, onRemove: () => replaceItem() };
  }

  return {
    text,
    input,
    textItems: input.recognized.map(buildTextItem),
    addedItems: addedItems.map(buildAddedItem),
    setText,
    addItems,
    replaceEntry,
  };
}
