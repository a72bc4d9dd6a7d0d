import { createCommonError, createEndpointError } from '@triada/domain/api/api-error';
import { analyzePlateEndpoint } from '@triada/domain/plates/endpoints';
import type { AiService } from '@triada/server/ports/ai-service';
import PQueue from 'p-queue';
import { detectFoods } from './detect-foods';
import type { ClassifyPixels } from './model/model-contract';

/** Photos that may wait while one is analyzed. */
export const MAX_QUEUE_LENGTH = 8;
export const RELOAD_DELAY_MS = 60_000;

type ModelState = { status: 'loading' | 'failed' } | { status: 'ready'; classifyPixels: ClassifyPixels };

/** Starts loading the model in the background, and returns at once. After a failure it loads the model again. */
export function startPlateAnalyzer(loadClassifier: () => Promise<ClassifyPixels>): AiService['analyzePlate'] {
  const queue = new PQueue({ concurrency: 1 });
  let model: ModelState = { status: 'loading' };

  function handleModelFailure(error: unknown): void {
    if (model.status !== 'failed') console.error(`Plate analysis is unavailable. ${String(error)}`);
    model = { status: 'failed' };
    setTimeout(loadModel, RELOAD_DELAY_MS).unref();
  }

  function loadModel(): void {
    loadClassifier().then((classifyPixels) => {
      model = { status: 'ready', classifyPixels };
    }, handleModelFailure);
  }

  async function runModel(pixels: Uint8Array): Promise<Float32Array> {
    if (model.status !== 'ready') throw createCommonError('unavailable');
    try {
      return await model.classifyPixels(pixels);
    } catch (error) {
      handleModelFailure(error);
      throw createCommonError('unavailable');
    }
  }

  loadModel();
  return async function analyzePlate({ imageBase64 }, signal) {
    if (model.status === 'loading') throw createEndpointError(analyzePlateEndpoint, 'model_loading');
    if (queue.size >= MAX_QUEUE_LENGTH) throw createEndpointError(analyzePlateEndpoint, 'queue_full');

    // The queue doesn't get `signal`, because it would start the next task while an aborted one still runs.
    return queue.add(
      async () => {
        signal.throwIfAborted();
        return { items: await detectFoods(runModel, Buffer.from(imageBase64, 'base64')) };
      },
      { throwOnTimeout: true },
    );
  };
}
