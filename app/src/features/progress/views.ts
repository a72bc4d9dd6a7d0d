import { router, useLocalSearchParams } from 'expo-router';

export const PROGRESS_VIEWS = ['weight', 'measures', 'photos', 'muscles'] as const;
type ProgressView = (typeof PROGRESS_VIEWS)[number];

/** The views that show body entries. */
export type EntryView = Exclude<ProgressView, 'muscles'>;

/** Reads the route's `view` search parameter. */
export function useViewParameter(): ProgressView {
  const { view } = useLocalSearchParams<{ view?: string }>();
  return PROGRESS_VIEWS.find((candidate) => candidate === view) ?? 'weight';
}

export function openNewEntry(view: ProgressView): void {
  router.navigate(view === 'muscles' ? '/workouts/new?activity=weights' : `/progress/new?view=${view}`);
}
