import { join } from 'node:path';
import proxy from '@fastify/http-proxy';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';
import { createTemporaryDatabase } from '../database/temporary-databases';
import { PREVIEW_PROJECT_DIRECTORY } from '../expo-cli';
import { startDevServer, type DevServer, type DevServerOptions } from '../server/dev-server';

export interface PreviewStack {
  appUrl: string;
  databaseUrl: string;
  server: DevServer;
  close: () => Promise<void>;
}

/** Serves the output of `npm run build:preview`, with an API on a temporary database behind `/api`. */
export async function startPreviewStack(options: Partial<DevServerOptions> = {}): Promise<PreviewStack> {
  const database = await createTemporaryDatabase();
  const server = await startDevServer({ databaseUrl: database.url, ...options });

  const webServer = Fastify({ forceCloseConnections: true });
  await webServer.register(proxy, { upstream: server.url, prefix: '/api' });
  await webServer.register(staticFiles, { root: join(PREVIEW_PROJECT_DIRECTORY, 'dist') });
  webServer.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));

  return {
    appUrl: await webServer.listen({ host: '127.0.0.1', port: 0 }),
    databaseUrl: database.url,
    server,
    async close() {
      await webServer.close();
      await server.close();
      await database.drop();
    },
  };
}
