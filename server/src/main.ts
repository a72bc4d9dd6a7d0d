import { access, constants } from 'node:fs/promises';
import { createHttpAiService } from './adapters/http-ai-service';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createConfiguredStores } from './adapters/stores/configured-stores';
import { parseConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { buildServer } from './server';
import { registerShutdownHandlers } from './shutdown';
import { scheduleSweep } from './sweep';

/** Creating a mistyped `DATA_DIRECTORY` instead would start the server without its photos and ledgers. */
async function checkDataDirectory(dataDirectory: string): Promise<void> {
  try {
    await access(dataDirectory, constants.W_OK);
  } catch (error) {
    throw new Error('DATA_DIRECTORY must exist and be writable', { cause: error });
  }
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await checkDataDirectory(config.DATA_DIRECTORY);
  const server = await buildServer(config, {
    aiService: createHttpAiService(config),
    getNow: () => new Date(),
    mailer: createSmtpMailer(config),
    stores: await createConfiguredStores(process.env),
  });
  scheduleSweep(server);

  await migrateDatabase(config.DATABASE_URL);
  await server.listen({ host: config.HOST, port: config.PORT });
  registerShutdownHandlers(server);
}

/** Lists only messages, because an error's other properties can hold a setting's value or a row's contents. */
function formatStartupError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(formatStartupError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : `${error.message}: ${formatStartupError(error.cause)}`;
}

try {
  await startServer();
} catch (error) {
  console.error(formatStartupError(error));
  process.exit(1);
}
