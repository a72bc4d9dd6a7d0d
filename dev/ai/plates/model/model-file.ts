import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import writeFileAtomic from 'write-file-atomic';
import { MODEL_FILE_NAME } from './model-contract';

export interface ModelRelease {
  url: string;
  byteCount: number;
  sha256: string;
}

const PUBLISHER_RELEASE: ModelRelease = {
  url: 'https://storage.googleapis.com/mediapipe-models/image_classifier/efficientnet_lite2/float32/1/efficientnet_lite2.tflite',
  byteCount: 24_325_765,
  sha256: '94b6c84a5d6de20f932558de213b50e0338dcc06ab83d8d64b12128a476b4b83',
};

const CACHE_DIRECTORY = fileURLToPath(new URL('../../../../.cache/models', import.meta.url));
const DOWNLOAD_TIMEOUT_MS = 15 * 60_000;
const PROGRESS_STEP_PERCENT = 10;

export function verifyChecksum(file: Uint8Array, expectedSha256: string): void {
  const actualSha256 = createHash('sha256').update(file).digest('hex');
  if (actualSha256 !== expectedSha256)
    throw new Error(`SHA-256 mismatch: expected=${expectedSha256} actual=${actualSha256}`);
}

/** Writes `outputPath` only if the whole file arrives with the expected checksum. */
export async function downloadModel(
  { url, byteCount, sha256 }: ModelRelease,
  outputPath: string,
  onProgress: (percent: number) => void,
): Promise<void> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`Unexpected response: status=${response.status}`);

  const chunks: Uint8Array[] = [];
  let receivedByteCount = 0;
  let reportedPercent = 0;
  for await (const chunk of response.body) {
    chunks.push(chunk);
    receivedByteCount += chunk.length;
    if (receivedByteCount > byteCount) throw new Error(`The response exceeds byteCount=${byteCount}`);

    const percent = Math.floor((100 * receivedByteCount) / byteCount);
    if (percent >= reportedPercent + PROGRESS_STEP_PERCENT) {
      reportedPercent = percent - (percent % PROGRESS_STEP_PERCENT);
      onProgress(reportedPercent);
    }
  }

  const file = Buffer.concat(chunks);
  verifyChecksum(file, sha256);
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFileAtomic(outputPath, file);
}

/** Returns the model's path in `PLATE_MODEL_DIRECTORY`, or else in the cache, downloading it the first time. */
export async function resolveModelPath(): Promise<string> {
  const { PLATE_MODEL_DIRECTORY } = process.env;
  if (PLATE_MODEL_DIRECTORY) return join(PLATE_MODEL_DIRECTORY, MODEL_FILE_NAME);

  const cachedPath = join(CACHE_DIRECTORY, MODEL_FILE_NAME);
  if (existsSync(cachedPath)) return cachedPath;
  try {
    // Progress goes to stderr, because stdout carries the results of `npm run try`.
    await downloadModel(PUBLISHER_RELEASE, cachedPath, (percent) =>
      console.error(`Downloading the plate model: ${percent}%`),
    );
  } catch (error) {
    throw new Error(
      `Downloading url=${PUBLISHER_RELEASE.url} failed (${String(error)}). Set PLATE_MODEL_DIRECTORY: see docs/plate-photos.md`,
      { cause: error },
    );
  }
  return cachedPath;
}
