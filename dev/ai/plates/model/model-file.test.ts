import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { downloadModel } from './model-file';

const content = 'weights'.repeat(100_000);
const directory = await mkdtemp(join(tmpdir(), 'triada-download-'));
const fileServer = Fastify().get('/model', () => content);
const origin = await fileServer.listen({ host: '127.0.0.1', port: 0 });
const release = {
  url: `${origin}/model`,
  byteCount: content.length,
  sha256: createHash('sha256').update(content).digest('hex'),
};
let outputPath;

beforeEach(() => {
  outputPath = join(directory, randomUUID(), 'model.tflite');
});
afterAll(async () => {
  fileServer.server.closeAllConnections();
  await fileServer.close();
  await rm(directory, { recursive: true });
});

test('writes the downloaded file', async () => {
  await downloadModel(release, outputPath, vi.fn());
  expect(await readFile(outputPath, 'utf8')).toBe(content);
});

test('reports progress up to 100%', async () => {
  const onProgress = vi.fn();
  await downloadModel(release, outputPath, onProgress);
  expect(onProgress).toHaveBeenLastCalledWith(100);
});

test.each([
  ['another checksum', { sha256: '0' }, 'SHA-256 mismatch'],
  ['too many bytes', { byteCount: 10 }, 'exceeds byteCount=10'],
  ['an error status', { url: `${origin}/missing` }, 'status=404'],
])('writes nothing for a response with %s', async (_description, fields, expectedMessage) => {
  await expect(downloadModel({ ...release, ...fields }, outputPath, vi.fn())).rejects.toThrow(
    expectedMessage,
  );
  expect(existsSync(outputPath)).toBe(false);
});
