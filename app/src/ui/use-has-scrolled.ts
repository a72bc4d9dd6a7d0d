import { useState } from 'react';

/** Rows out of view cost as much to mount as visible ones, so a list renders ahead only after its first scroll. */
export function useHasScrolled(): { hasScrolled: boolean; onScroll: () => void } {
  const [hasScrolled, setHasScrolled] = useState(false);
  return { hasScrolled, onScroll: () => setHasScrolled(true) };
}
