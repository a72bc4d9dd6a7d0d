import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import cors from '@fastify/cors';
import { createSmtpMailer } from '@triada/server/adapters/smtp-mailer';
import { parseConfig, type Environment } from '@triada/server/config';
import type { Ports } from '@triada/server/ports/ports';
import { buildServer } from '@triada/server/server';
import type { FastifyInstance } from 'fastify';
import { createLocalAiService } from '../ai/local-ai-service';
import { EXAMPLE_OPERATOR } from '../example-operator';
import { PretendStore } from '../store/pretend-store';
import { registerPretendStoreRoutes } from '../store/routes';
import { startInbox, type Inbox } from './inbox';

export interface DevServerOptions {
  databaseUrl: string;
  /** Directory for the server's files. Defaults to a temporary one that `close` removes. */
  dataDirectory?: string;
  /** Origins of the app's browser preview, which calls the API cross-origin. */
  appOrigins?: string[];
  environment?: Environment;
  ports?: Partial<Ports>;
}

export interface DevServer {
  url: string;
  /** The settings that another process needs to serve the same data. */
  environment: Environment;
  fastify: FastifyInstance;
  inbox: Inbox;
  pretendStore: PretendStore;
  close: () => Promise<void>;
}

export function buildDevEnvironment(databaseUrl: string, dataDirectory: string, inbox: Inbox): Environment {
  return {
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: dataDirectory,
    PUBLIC_URL: 'https://triada.example',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'hola@triada.example',
    OPERATOR_NAME: EXAMPLE_OPERATOR.name,
    OPERATOR_ADDRESS: EXAMPLE_OPERATOR.address,
    SUPPORT_EMAIL: EXAMPLE_OPERATOR.supportEmail,
    PORT: '0',
    LOG_LEVEL: 'error',
  };
}

/** Starts the product's server with development ports. Tests, benchmarks and `npm run dev` all use it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const inbox = await startInbox();
  const dataDirectory = options.dataDirectory ?? (await mkdtemp(join(tmpdir(), 'triada-')));
  const environment = {
    ...buildDevEnvironment(options.databaseUrl, dataDirectory, inbox),
    ...options.environment,
  };
  const config = parseConfig(environment);

  const getNow = options.ports?.getNow ?? ((): Date => new Date());
  const pretendStore = new PretendStore(getNow, options.dataDirectory);
  const fastify = await buildServer(config, {
    aiService: createLocalAiService(),
    getNow,
    mailer: createSmtpMailer(config),
    stores: { apple: pretendStore, google: pretendStore },
    ...options.ports,
  });
  await fastify.register(cors, { origin: options.appOrigins ?? false, methods: 'GET,POST,PUT,DELETE' });
  fastify.get('/dev/mail', () => inbox.messages);
  registerPretendStoreRoutes(fastify, pretendStore);

  return {
    url: await fastify.listen({ host: config.HOST, port: config.PORT }),
    environment,
    fastify,
    inbox,
    pretendStore,
    async close() {
      await fastify.close();
      await inbox.close();
      if (options.dataDirectory === undefined) await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
