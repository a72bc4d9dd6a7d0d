import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runInThisContext } from 'node:vm';
import { parentPort, workerData } from 'node:worker_threads';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { INPUT_SHAPE, PIXEL_MEAN, PIXEL_STANDARD_DEVIATION } from './model-contract';

const require = createRequire(import.meta.url);
const wasmDirectory = join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm');

// LiteRT's loader expects the globals of a Web Worker. The script that it loads supports Node, given those of
// a CommonJS module. They are visible only in this thread.
Object.assign(globalThis, {
  self: globalThis,
  importScripts: (path: string): unknown => runInThisContext(readFileSync(path, 'utf8'), path),
  require,
  __dirname: wasmDirectory,
});
await loadLiteRt(wasmDirectory);

const { modelPath } = workerData as { modelPath: string };
const model = await loadAndCompile(readFileSync(modelPath), { accelerator: 'wasm' });

async function postProbabilities(pixels: Uint8Array): Promise<void> {
  const values = new Float32Array(pixels).map((value) => (value - PIXEL_MEAN) / PIXEL_STANDARD_DEVIATION);
  const input = new Tensor(values, INPUT_SHAPE);
  const outputs = await model.run(input);
  parentPort?.postMessage(outputs[0]?.toTypedArray());
  // Tensors are in WebAssembly memory, which has no garbage collector.
  for (const tensor of [input, ...outputs]) tensor.delete();
}

// A rejection is left unhandled, so that it ends the worker and reaches the parent as an `error` event.
parentPort?.on('message', (pixels: Uint8Array) => void postProbabilities(pixels));
