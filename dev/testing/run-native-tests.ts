import { execa } from 'execa';
import { createTemporaryDatabase } from '../database/temporary-databases';
import { listRouteVisits } from '../demo/route-visits';
import { seedDemoData } from '../demo/seed';
import { createAccount } from '../server/create-account';
import { startDevServer } from '../server/dev-server';

// The server can't load inside Jest's React Native environment, so it runs here and Jest is a child process.
const database = await createTemporaryDatabase();
const server = await startDevServer({ databaseUrl: database.url });
try {
  const accounts = await seedDemoData(server);
  const testContext = {
    apiUrl: server.url,
    accounts,
    // An account onboards only once, and both platforms' tests run against this server.
    newUsersByPlatform: { ios: await createAccount(server), android: await createAccount(server) },
    routeVisits: await listRouteVisits(server.url, accounts),
  };
  // React Query's cache timers would keep Jest running for five more minutes.
  const result = await execa('jest', ['--forceExit', ...process.argv.slice(2)], {
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    env: { NATIVE_TEST_CONTEXT: JSON.stringify(testContext) },
  });
  process.exitCode = result.exitCode ?? 1;
} finally {
  await server.close();
  await database.drop();
}
