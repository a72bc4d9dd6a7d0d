import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { Environment } from '@triada/server/config';
import { delay } from 'es-toolkit';
import { execa } from 'execa';

const PRODUCTION_ENTRY_POINT = new URL('../../server/src/main.ts', import.meta.url);
const START_TIMEOUT_MS = 60_000;

type Command = [file: string, ...args: string[]];

export interface ServerProcessOptions {
  /** Defaults to running the production entry point. */
  command?: Command;
  workingDirectory?: string;
  /** With `pipe`, `stop` returns the output. */
  outputMode?: 'inherit' | 'ignore' | 'pipe';
}

export interface ServerProcess {
  url: string;
  metricsUrl: string;
  /** Returns the value of a metric that has no labels. */
  readMetric: (name: string) => Promise<number>;
  stop: (signal?: NodeJS.Signals) => Promise<{ exitCode: number | undefined; output: string }>;
}

// Below the ephemeral range, so that the kernel gives the port to no other socket while the server starts.
let nextPort = randomInt(11_000, 32_000);

export async function findFreePort(): Promise<string> {
  const port = nextPort++;
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(listener.close(), 'close');
  return String(port);
}

export function buildNodeCommand(entryPoint: URL): Command {
  return [process.execPath, '--import', 'tsx', fileURLToPath(entryPoint)];
}

/** Resolves once `url` gives any HTTP response. Rejects if `child` exits first. */
export async function waitUntilListening(url: string, child: { exitCode: number | null }): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(url, { method: 'HEAD' }).catch(() => null))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      throw new Error(`Nothing listens at url=${url}, exitCode=${String(child.exitCode)}`);
    }
    await delay(100);
  }
}

/** Starts a server in its own process, on free loopback ports. */
export async function startServerProcess(
  environment: Environment,
  options: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const { command = buildNodeCommand(PRODUCTION_ENTRY_POINT), outputMode = 'inherit' } = options;
  const env = {
    ...environment,
    HOST: '127.0.0.1',
    METRICS_HOST: '127.0.0.1',
    PATH: process.env.PATH,
    PORT: await findFreePort(),
    METRICS_PORT: await findFreePort(),
  };
  const [file, ...args] = command;
  const child = execa(file, args, {
    env,
    // Settings of real services in the caller's shell must not reach the server.
    extendEnv: false,
    cwd: options.workingDirectory,
    stdio: ['ignore', outputMode, outputMode],
    reject: false,
    forceKillAfterDelay: false,
  });
  const url = `http://127.0.0.1:${env.PORT}`;
  const metricsUrl = `http://127.0.0.1:${env.METRICS_PORT}/metrics`;
  await waitUntilListening(url, child);

  return {
    url,
    metricsUrl,
    async readMetric(name) {
      const metrics = await (await fetch(metricsUrl)).text();
      return Number(new RegExp(`^${name} (.+)$`, 'm').exec(metrics)?.[1]);
    },
    async stop(signal) {
      child.kill(signal);
      const { exitCode, stdout, stderr } = await child;
      return { exitCode, output: [stdout, stderr].join('\n').trim() };
    },
  };
}

export async function readResidentMegabytes(serverProcess: ServerProcess): Promise<number> {
  return (await serverProcess.readMetric('process_resident_memory_bytes')) / 1024 ** 2;
}
