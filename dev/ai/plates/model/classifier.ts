import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { INPUT_SHAPE, type ClassifyPixels } from './model-contract';
import { resolveModelPath } from './model-file';

const WORKER_URL = new URL('classifier-worker.ts', import.meta.url).href;

/** Worker threads don't inherit the TypeScript loader. */
const WORKER_SCRIPT = `
  const { workerUrl } = require('node:worker_threads').workerData;
  import('tsx/esm/api').then(({ tsImport }) => tsImport(workerUrl, workerUrl));
`;

/** Loads the model in a worker thread, so that inference never blocks the event loop. */
export async function loadClassifier(): Promise<ClassifyPixels> {
  const workerData = { workerUrl: WORKER_URL, modelPath: await resolveModelPath() };
  const worker = new Worker(WORKER_SCRIPT, { eval: true, execArgv: [], workerData });
  // Discards LiteRT's diagnostics about missing accelerators. Failures arrive as `error` events.
  for (const stream of [worker.stdout, worker.stderr]) stream.unpipe().resume();

  async function classifyPixels(pixels: Uint8Array): Promise<Float32Array> {
    worker.ref();
    worker.postMessage(pixels);
    const [probabilities] = (await once(worker, 'message')) as [Float32Array];
    // An idle worker must not keep the process alive.
    worker.unref();
    return probabilities;
  }

  // The first pass waits for the worker, and fails if the file is not a model with the expected input.
  await classifyPixels(new Uint8Array(INPUT_SHAPE.reduce((product, size) => product * size)));
  return classifyPixels;
}
