import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface Window {
    pendingWorkerRequestCount: number;
  }
}

/** Runs in the page. Counts the requests that SQLite's worker has not answered yet. */
function countPendingWorkerRequests(): void {
  window.pendingWorkerRequestCount = 0;
  window.Worker = class extends Worker {
    constructor(...args: ConstructorParameters<typeof Worker>) {
      super(...args);
      this.addEventListener('message', () => (window.pendingWorkerRequestCount -= 1));
    }

    override postMessage(...args: unknown[]): void {
      window.pendingWorkerRequestCount += 1;
      super.postMessage(...(args as Parameters<Worker['postMessage']>));
    }
  };
}

export async function trackDatabaseActivity(context: BrowserContext): Promise<void> {
  await context.addInitScript(countPendingWorkerRequests);
}

/** Needs `trackDatabaseActivity` on the page's context. */
export async function waitForIdleDatabase(page: Page): Promise<void> {
  await page.waitForFunction(() => window.pendingWorkerRequestCount === 0);
}
