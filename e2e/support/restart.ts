/** Runs in the page. Counts the requests that SQLite's worker has not answered yet. */
function countPendingWorkerRequests() {
  window.pendingWorkerRequestCount = 0;
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => (window.pendingWorkerRequestCount -= 1));
    }

    postMessage(...args) {
      window.pendingWorkerRequestCount += 1;
      super.postMessage(...args);
    }
  };
}

export function trackDatabaseActivity(context) {
  return context.addInitScript(countPendingWorkerRequests);
}

/** Call it before the page unloads. A test would otherwise end the app within milliseconds of a tap. */
export function waitForIdleDatabase(page) {
  return page.waitForFunction(() => window.pendingWorkerRequestCount === 0);
}

export async function restartApp(page, path?) {
  await waitForIdleDatabase(page);
  await (path ? page.goto(path) : page.reload());
}
