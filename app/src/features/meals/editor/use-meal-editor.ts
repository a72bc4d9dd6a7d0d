import type { MealEntry, RecognizedEntry } from '@triada/domain/meals/parser/parse-meal';
import { readMealInput, removeEntryText, type MealInput } from '@triada/domain/meals/parser/read-input';
import type { TextSpan } from '@triada/domain/meals/parser/tokenize';
import type { MealItem } from '@triada/domain/meals/records';
import { useCallback, useMemo } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useLocale } from '../../../i18n/strings';
import type { MealItemEditorProps } from '../items/meal-item-sheet';
import { useFoodCatalog } from '../use-food-catalog';
import { useFoodIndexWarmup } from '../use-food-index-warmup';
import type { MealFormValues } from './meal-form';
import { useDeferredText } from './use-deferred-text';

const EMPTY_INPUT: MealInput = {
  recognized: [],
  unrecognized: [],
  excluded: [],
  included: [],
  suggestions: [],
};

/** The callbacks depend only on the other fields, so a row whose fields are equal can keep its earlier ones. */
export interface EditableItem extends MealItemEditorProps {
  key: string;
  /** Set while the item is as it was read from the text. */
  entry?: RecognizedEntry;
  /** Where in the text the item comes from. */
  source?: TextSpan & { entryKey: string };
}

export interface MealEditorState {
  /** The text that `input` was read from. It may lag behind the text box. */
  text: string;
  input: MealInput;
  textItems: EditableItem[];
  addedItems: EditableItem[];
  /** Reads the meal from the form as it is now, including the keystrokes that `text` lacks. */
  readCurrentMeal: () => { items: MealItem[]; isComplete: boolean };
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

function findOverride(overrides: MealFormValues['overrides'], entryKey: string): MealItem | undefined {
  return overrides.find((override) => override.entryKey === entryKey)?.item;
}

function useInputReader(): (text: string) => MealInput {
  const locale = useLocale();
  const { getIndex } = useFoodCatalog();
  useFoodIndexWarmup();

  return useCallback(
    (text) => (text === '' ? EMPTY_INPUT : readMealInput(text, locale, getIndex())),
    [locale, getIndex],
  );
}

/** Derives a meal's items from the form: those read from the text, with the user's edits, then the added ones. */
export function useMealEditor(form: UseFormReturn<MealFormValues>): MealEditorState {
  const { control, getValues } = form;
  const [text, setText] = useDeferredText(form);
  const { value: overrides, onChange: setOverrides } = useController({ control, name: 'overrides' }).field;
  const { value: addedItems, onChange: setAddedItems } = useController({ control, name: 'addedItems' }).field;
  const readInput = useInputReader();
  const input = useMemo(() => readInput(text), [readInput, text]);

  const addItems = useCallback(
    (items: MealItem[]) => setAddedItems([...getValues('addedItems'), ...items]),
    [getValues, setAddedItems],
  );

  function replaceEntry(entry: MealEntry, item: MealItem): void {
    addItems([item]);
    setText(removeEntryText(getValues('text'), entry));
  }

  function readCurrentMeal(): { items: MealItem[]; isComplete: boolean } {
    const values = getValues();
    const { recognized, unrecognized } = readInput(values.text);
    const textItems = recognized.map(
      (entry) => findOverride(values.overrides, getEntryKey(recognized, entry)) ?? entry.item,
    );
    return { items: [...textItems, ...values.addedItems], isComplete: unrecognized.length === 0 };
  }

  function buildTextItem(entry: RecognizedEntry, index: number): EditableItem {
    const entryKey = getEntryKey(input.recognized, entry);
    const override = findOverride(overrides, entryKey);
    const listOtherOverrides = (): MealFormValues['overrides'] =>
      getValues('overrides').filter((other) => other.entryKey !== entryKey);
    return {
      key: `text-${index}`,
      item: override ?? entry.item,
      entry: override ? undefined : entry,
      source: { start: entry.start, end: entry.end, entryKey },
      onChange: (item) => setOverrides([...listOtherOverrides(), { entryKey, item }]),
      onRemove() {
        setOverrides(listOtherOverrides());
        setText(removeEntryText(getValues('text'), entry));
      },
    };
  }

  function buildAddedItem(item: MealItem, index: number): EditableItem {
    const replaceItem = (...newItems: MealItem[]): void =>
      setAddedItems(
        getValues('addedItems').flatMap((other, otherIndex) => (otherIndex === index ? newItems : other)),
      );
    return { key: `added-${index}`, item, onChange: replaceItem, onRemove: () => replaceItem() };
  }

  return {
    text,
    input,
    textItems: input.recognized.map(buildTextItem),
    addedItems: addedItems.map(buildAddedItem),
    readCurrentMeal,
    addItems,
    replaceEntry,
  };
}
