import { GraphBuilder, type ConvolutionOptions, type LayerWeights } from './graph-builder';
import { parseTorchCheckpoint, transposeTensor } from './torch-checkpoint';

const BATCH_NORM_EPSILON = 1e-3;

/** The stride of each block of EfficientNet-Lite2, by stage. */
const STAGE_STRIDES = [[1], [2, 1, 1], [2, 1, 1], [2, 1, 1, 1], [1, 1, 1, 1], [2, 1, 1, 1, 1], [1]];

// PyTorch orders a kernel's axes as output, input, height, width.
const KERNEL_AXIS_ORDER = [0, 2, 3, 1];
const DEPTHWISE_KERNEL_AXIS_ORDER = [1, 2, 3, 0];

/** Converts a PyTorch checkpoint of EfficientNet-Lite2 to a TensorFlow Lite model. */
export function convertCheckpoint(checkpoint: Uint8Array): Uint8Array {
  const getTensor = parseTorchCheckpoint(checkpoint);
  const getVector = (name: string): Float32Array => transposeTensor(getTensor(name), [0]).values;
  const graph = new GraphBuilder();

  function foldBatchNorm(kernelName: string, normName: string, isDepthwise = false): LayerWeights {
    const axisOrder = isDepthwise ? DEPTHWISE_KERNEL_AXIS_ORDER : KERNEL_AXIS_ORDER;
    const { shape, values } = transposeTensor(getTensor(`${kernelName}.weight`), axisOrder);
    const means = getVector(`${normName}.running_mean`);
    const variances = getVector(`${normName}.running_var`);
    const scales = getVector(`${normName}.weight`).map(
      (gamma, channel) => gamma / Math.sqrt(Number(variances[channel]) + BATCH_NORM_EPSILON),
    );
    const getChannel = (index: number): number =>
      isDepthwise ? index % scales.length : Math.floor(index / (values.length / scales.length));

    return {
      kernel: { shape, values: values.map((value, index) => value * Number(scales[getChannel(index)])) },
      bias: getVector(`${normName}.bias`).map(
        (beta, channel) => beta - Number(means[channel]) * Number(scales[channel]),
      ),
    };
  }

  function addLayer(kernelName: string, normName: string, options: ConvolutionOptions = {}): void {
    graph.addConvolution(foldBatchNorm(kernelName, normName, options.isDepthwise), options);
  }

  addLayer('_conv_stem', '_bn0', { stride: 2 });
  const blocks = STAGE_STRIDES.flatMap((strides) =>
    strides.map((stride, index) => ({ stride, hasResidual: index > 0 })),
  );
  for (const [index, { stride, hasResidual }] of blocks.entries()) {
    const prefix = `_blocks.${index}`;
    const blockInput = graph.output;
    if (index > 0) addLayer(`${prefix}._expand_conv`, `${prefix}._bn0`);
    addLayer(`${prefix}._depthwise_conv`, `${prefix}._bn1`, { stride, isDepthwise: true });
    addLayer(`${prefix}._project_conv`, `${prefix}._bn2`, { activation: 'none' });
    if (hasResidual) graph.addResidual(blockInput);
  }
  addLayer('_conv_head', '_bn1');
  graph.addClassifierHead({
    kernel: transposeTensor(getTensor('_fc.weight'), [0, 1]),
    bias: getVector('_fc.bias'),
  });
  return graph.encodeModel();
}
