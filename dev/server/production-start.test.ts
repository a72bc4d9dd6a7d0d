import { join } from 'node:path';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { buildNodeCommand } from './server-process';

const { environment } = await startTestServer();

test('the server refuses to start if DATA_DIRECTORY does not exist', async () => {
  const [file, ...args] = buildNodeCommand(new URL('../../server/src/main.ts', import.meta.url));
  const result = await execa(file, args, {
    env: { ...environment, DATA_DIRECTORY: join(environment.DATA_DIRECTORY, 'missing') },
    extendEnv: false,
    reject: false,
    timeout: 25_000,
  });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('DATA_DIRECTORY must exist') });
});
