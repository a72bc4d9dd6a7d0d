import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { DevServer } from '@triada/dev/server/dev-server';
import { mapValues, retry } from 'es-toolkit';
import { execa } from 'execa';

export const PRODUCTION_ENTRY_POINT = new URL('../../server/src/main.ts', import.meta.url);

export interface ServerProcess {
  url: string;
  getResidentMegabytes: () => Promise<number>;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts `entryPoint` in its own process, on loopback, with the database and secret of `devServer`. */
export async function startServerProcess(
  entryPoint: URL,
  devServer: DevServer,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const env = {
    ...mapValues(devServer.fastify.context.config, String),
    PORT: String(await findFreePort()),
    ...environment,
  };
  const child = execa(process.execPath, ['--import', 'tsx', fileURLToPath(entryPoint)], {
    env,
    stdio: 'inherit',
    reject: false,
  });
  const url = `http://127.0.0.1:${env.PORT}`;
  await retry(() => fetch(url), { retries: 300, delay: 100 });

  return {
    url,
    async getResidentMegabytes() {
      const { stdout } = await execa('ps', ['-o', 'rss=', '-p', String(child.pid)]);
      return Number(stdout) / 1024;
    },
    async stop(signal) {
      child.kill(signal);
      await child;
    },
  };
}
