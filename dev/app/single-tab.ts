const LOCK_NAME = 'triada-sqlite';

/**
 * Calls `startApp` once this tab is the only one running the app, because only one tab can open SQLite's
 * files. An older tab navigates to a notice page, which releases the files and the lock.
 */
export function runInSingleTab(startApp: () => void): void {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.addEventListener('message', () => location.replace('/other-tab.html'));
  channel.postMessage('release');

  void navigator.locks.request(LOCK_NAME, () => {
    startApp();
    // The lock is held until this promise settles or the page unloads.
    return new Promise(() => undefined);
  });
}
