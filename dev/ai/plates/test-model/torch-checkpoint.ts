import { BufferReader, NameRegistry, Parser } from 'pickleparser';

const MAGIC_NUMBER_BYTE_COUNT = 15;
/** The protocol version and the platform's description. */
const HEADER_PICKLE_COUNT = 2;
const ELEMENT_BYTES = { FloatStorage: 4, LongStorage: 8 };

/** A strided view of `storage`. */
export interface TorchTensor {
  storage: Float32Array;
  offset: number;
  shape: number[];
  strides: number[];
}

type StorageReference = [tag: 'storage', getElementBytes: () => number, key: string];
type TensorReference = Omit<TorchTensor, 'storage'> & { storageKey: string };

/**
 * Parses a state dictionary in the format of `torch.save` before PyTorch 1.6, and returns a lookup of its
 * float32 tensors by name. The pickles are parsed as data, so no code in the file runs.
 */
export function parseTorchCheckpoint(file: Uint8Array): (name: string) => TorchTensor {
  const elementBytesByKey = new Map<string, number>();
  const nameResolver = new NameRegistry()
    .register('collections', 'OrderedDict', () => ({}))
    .register('torch', 'FloatStorage', () => ELEMENT_BYTES.FloatStorage)
    .register('torch', 'LongStorage', () => ELEMENT_BYTES.LongStorage)
    .register(
      'torch._utils',
      '_rebuild_tensor_v2',
      (
        [, getElementBytes, storageKey]: StorageReference,
        offset: number,
        shape: number[],
        strides: number[],
      ) => {
        elementBytesByKey.set(storageKey, getElementBytes());
        return { storageKey, offset, shape, strides };
      },
    );
  const parser = new Parser({ nameResolver, persistentResolver: { resolve: (reference) => reference } });

  const reader = new BufferReader(new Uint8Array(file));
  reader.skip(MAGIC_NUMBER_BYTE_COUNT);
  for (let index = 0; index < HEADER_PICKLE_COUNT; index += 1) parser.read(reader);
  const references = parser.read<Partial<Record<string, TensorReference>>>(reader);
  const storages = new Map<string, Float32Array>();
  for (const key of parser.read<string[]>(reader)) {
    const byteCount = reader.uint64() * (elementBytesByKey.get(key) ?? 0);
    storages.set(key, new Float32Array(reader.bytes(byteCount).slice().buffer));
  }

  return function getTensor(name) {
    const reference = references[name];
    const storage = reference && storages.get(reference.storageKey);
    if (!storage) throw new Error(`The checkpoint has no tensor with name=${name}`);
    return { ...reference, storage };
  };
}

/** Returns the tensor in row-major order, with its axes permuted to `axisOrder`. */
export function transposeTensor(
  { storage, offset, shape, strides }: TorchTensor,
  axisOrder: number[],
): { shape: number[]; values: Float32Array } {
  let indices = [offset];
  for (const axis of axisOrder) {
    const steps = Array.from({ length: shape[axis] ?? 1 }, (_, index) => index * (strides[axis] ?? 0));
    indices = indices.flatMap((start) => steps.map((step) => start + step));
  }
  return {
    shape: axisOrder.map((axis) => shape[axis] ?? 1),
    values: Float32Array.from(indices, (index) => storage[index] ?? NaN),
  };
}
