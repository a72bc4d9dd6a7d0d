// The interface of Google's EfficientNet-Lite2, an ImageNet classifier under the Apache License 2.0.

export const MODEL_FILE_NAME = 'efficientnet_lite2.tflite';

export const INPUT_EDGE_PIXELS = 260;
export const INPUT_SHAPE = [1, INPUT_EDGE_PIXELS, INPUT_EDGE_PIXELS, 3];
export const PIXEL_MEAN = 127;
export const PIXEL_STANDARD_DEVIATION = 128;

/**
 * Maps RGB pixels of `INPUT_SHAPE` to the probability of each ImageNet class. Calls must not overlap.
 */
export type ClassifyPixels = (pixels: Uint8Array) => Promise<Float32Array>;
