import { startTransition, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { MealFormValues } from './meal-form';

/**
 * Follows the form's text in a transition. A keystroke then renders only the text box, and the next one interrupts
 * the render of the results. The setter has no such delay.
 */
export function useDeferredText({
  getValues,
  setValue,
  subscribe,
}: UseFormReturn<MealFormValues>): [text: string, setText: (text: string) => void] {
  const [deferredText, setDeferredText] = useState(() => getValues('text'));

  useEffect(
    () =>
      subscribe({
        name: 'text',
        formState: { values: true },
        callback: ({ values }) => startTransition(() => setDeferredText(values.text)),
      }),
    [subscribe],
  );

  function setText(text: string): void {
    setValue('text', text, { shouldDirty: true });
    setDeferredText(text);
  }

  return [deferredText, setText];
}
