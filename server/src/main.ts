import { createHttpAiService } from './adapters/http-ai-service';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createConfiguredStores } from './adapters/stores/configured-stores';
import { ConfigError, parseConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { buildServer } from './server';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await buildServer(config, {
    aiService: createHttpAiService(config),
    getNow: () => new Date(),
    mailer: createSmtpMailer(config),
    stores: await createConfiguredStores(process.env),
  });

  await migrateDatabase(config.DATABASE_URL);
  await server.listen({ host: config.HOST, port: config.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
