import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createImage } from '../../../testing/images';
import { GraphBuilder } from '../test-model/graph-builder';
import { loadClassifier } from './classifier';
import { MODEL_FILE_NAME } from './model-contract';

const CLASS_COUNT = 1000;
const STRAWBERRY = 949;
let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'triada-model-'));
  vi.stubEnv('PLATE_MODEL_DIRECTORY', directory);
});
afterEach(() => rm(directory, { recursive: true }));

/** A model that classifies every red image as a strawberry. */
function buildColorModel() {
  const kernel = { shape: [CLASS_COUNT, 3], values: new Float32Array(CLASS_COUNT * 3) };
  kernel.values.set([10, -10, -10], STRAWBERRY * 3);
  const graph = new GraphBuilder();
  graph.addClassifierHead({ kernel, bias: new Float32Array(CLASS_COUNT) });
  return graph.encodeModel();
}

test('`try plate` runs the model in PLATE_MODEL_DIRECTORY', async () => {
  await writeFile(join(directory, MODEL_FILE_NAME), buildColorModel());
  const path = join(directory, 'red.png');
  await createImage(400, 300, 'red').toFile(path);

  const { stdout } = await execa({ input: JSON.stringify({ locale: 'es', path }) })`npm run -s try -- plate`;

  expect(JSON.parse(stdout).items).toMatchObject([
    { food: 'Fresas', alternatives: expect.arrayContaining(['Fresas con crema']) },
  ]);
});

test('rejects if the model file is missing', async () => {
  await expect(loadClassifier()).rejects.toThrow(MODEL_FILE_NAME);
});

test('rejects if the model file is corrupt', async () => {
  await writeFile(join(directory, MODEL_FILE_NAME), 'not a model');
  await expect(loadClassifier()).rejects.toThrow(/model/i);
});
