import { advanceTableIndex } from '@triada/domain/meals/parser/food-index';
import { warmUpParser } from '@triada/domain/meals/parser/read-input';
import { useEffect } from 'react';

/** Lets the screen's transition end first. */
const START_DELAY_MS = 400;
const FOODS_PER_TASK = 40;

/** Builds the search index in short tasks, so that neither a tap nor the first keystroke waits for it. */
export function useFoodIndexWarmup(isEnabled = true, onComplete: () => void = warmUpParser): void {
  useEffect(() => {
    if (!isEnabled) return;
    let timer = setTimeout(runTask, START_DELAY_MS);

    function runTask(): void {
      const isComplete = advanceTableIndex(FOODS_PER_TASK);
      timer = setTimeout(isComplete ? onComplete : runTask);
    }

    return () => clearTimeout(timer);
  }, [isEnabled, onComplete]);
}
