import { waitForIdleDatabase } from '@triada/dev/preview/database-activity';

/** Restarts once the database is idle. A test would otherwise end the app within milliseconds of a tap. */
export async function restartApp(page, path?) {
  await waitForIdleDatabase(page);
  await (path ? page.goto(path) : page.reload());
}
