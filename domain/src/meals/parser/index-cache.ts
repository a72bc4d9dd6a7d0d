import type { FoodIndex } from './food-index';

const MAX_ENTRY_COUNT = 2000;

type GetOrCompute<Value> = (index: FoodIndex, cacheKey: string, computeValue: () => Value) => Value;

/** A bounded cache for each index. Every keystroke parses the whole text again, so it meets the same words. */
export function createIndexCache<Value>(): GetOrCompute<Value> {
  const cachesByIndex = new WeakMap<FoodIndex, Map<string, { value: Value }>>();

  return (index, cacheKey, computeValue) => {
    const cache = cachesByIndex.get(index) ?? new Map<string, { value: Value }>();
    const cachedEntry = cache.get(cacheKey);
    if (cachedEntry) return cachedEntry.value;

    if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
    const value = computeValue();
    cachesByIndex.set(index, cache.set(cacheKey, { value }));
    return value;
  };
}
