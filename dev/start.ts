import { fileURLToPath } from 'node:url';
import { APP_NAME } from '@triada/domain/i18n/locale';
import { migrateDatabase } from '@triada/server/db/migrate';
import { createLocalAiService } from './ai/local-ai-service';
import { loadClassifier } from './ai/plates/model/classifier';
import { startPlateAnalyzer } from './ai/plates/plate-analyzer';
import { createDatabaseIfMissing, getDatabaseUrl } from './database/admin';
import { MODERATOR_EMAIL, PERSONAS } from './demo/personas';
import { seedDemoData } from './demo/seed';
import { PREVIEW_PROJECT_DIRECTORY, runExpo } from './expo-cli';
import { DEV_PASSWORD } from './server/create-account';
import { startDevServer } from './server/dev-server';

const { HOST, API_PORT = '3000', APP_PORT = '8081' } = process.env;
const appUrl = `http://${HOST ?? 'localhost'}:${APP_PORT}`;
const databaseUrl = getDatabaseUrl();

try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  console.error(
    `Can't use PostgreSQL (${message || String(code)}): start a server on localhost:5432, or set DATABASE_URL.`,
  );
  process.exit(1);
}
await migrateDatabase(databaseUrl);

const server = await startDevServer({
  databaseUrl,
  dataDirectory: fileURLToPath(new URL('../.data', import.meta.url)),
  appOrigins: [appUrl, `http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`],
  environment: { HOST, PORT: API_PORT, PUBLIC_URL: appUrl },
  ports: { aiService: createLocalAiService(startPlateAnalyzer(loadClassifier)) },
});

const existingUser = await server.fastify.context.runAsSystem('demo', (tx) =>
  tx.selectFrom('users').select('id').limit(1).executeTakeFirst(),
);
if (!existingUser) await seedDemoData(server);

const demoEmails = [...Object.values(PERSONAS).map((persona) => persona.email), MODERATOR_EMAIL];
console.log(`
${APP_NAME} is running. Press Ctrl-C to stop it.

  App    ${appUrl}
  API    ${server.url}
  Mail   ${server.inbox.smtpUrl} (read it in the app's "dev" panel, top right)

Demo accounts, with the password "${DEV_PASSWORD}":

  ${demoEmails.join('\n  ')}
`);

const abortController = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => abortController.abort());

const expoResult = await runExpo(
  PREVIEW_PROJECT_DIRECTORY,
  ['start', '--port', APP_PORT, '--host', HOST ? 'lan' : 'localhost'],
  {
    env: { EXPO_PUBLIC_API_URL: server.url },
    cancelSignal: abortController.signal,
    reject: false,
  },
);
await server.close();
process.exitCode = expoResult.failed && !abortController.signal.aborted ? 1 : 0;
