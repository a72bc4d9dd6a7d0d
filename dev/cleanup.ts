export type AddCleanup = (cleanup: () => unknown) => void;

/** Runs `callback`, and then the cleanups that it added, newest first, even if it threw. */
export async function runWithCleanup<Result>(
  callback: (addCleanup: AddCleanup) => Promise<Result>,
): Promise<Result> {
  const cleanups: (() => unknown)[] = [];
  try {
    return await callback((cleanup) => cleanups.unshift(cleanup));
  } finally {
    for (const cleanup of cleanups) await cleanup();
  }
}
