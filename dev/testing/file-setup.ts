import { waitForStableDate } from './midnight';

const MAX_FILE_DURATION_MS = 60_000;

// Runs before each test file. An account is in UTC until its first open, and the fixtures are in Mexico City.
for (const timeZone of ['UTC', 'America/Mexico_City'])
  await waitForStableDate(timeZone, MAX_FILE_DURATION_MS);
