import { INPUT_SHAPE } from '../model/model-contract';
import { encodeTfliteModel, type Field, type GraphOperator, type GraphTensor } from './tflite-file';

const SAME_PADDING: Field = ['int8', 0];
const VALID_PADDING: Field = ['int8', 1];
const ACTIVATIONS = { none: 0, relu6: 3 };

export interface LayerWeights {
  kernel: Required<GraphTensor>;
  bias: Float32Array;
}

export interface ConvolutionOptions {
  stride?: number;
  isDepthwise?: boolean;
  activation?: keyof typeof ACTIVATIONS;
}

/** Builds a TensorFlow Lite image classifier. Each method appends layers to `output`. */
export class GraphBuilder {
  private readonly input: GraphTensor = { shape: INPUT_SHAPE };
  private readonly operators: GraphOperator[] = [];
  output = this.input;

  addConvolution(
    { kernel, bias }: LayerWeights,
    { stride = 1, isDepthwise = false, activation = 'relu6' }: ConvolutionOptions,
  ): void {
    const edge = Math.ceil(this.getOutputEdge() / stride);
    const depthMultiplier: Field[] = isDepthwise ? [['int32', 1]] : [];
    this.addOperator({
      type: isDepthwise ? 'depthwiseConvolution' : 'convolution',
      inputs: [this.output, kernel, { shape: [bias.length], values: bias }],
      output: { shape: [1, edge, edge, bias.length] },
      options: [
        SAME_PADDING,
        ['int32', stride],
        ['int32', stride],
        ...depthMultiplier,
        ['int8', ACTIVATIONS[activation]],
      ],
    });
  }

  addResidual(shortcut: GraphTensor): void {
    const output = { shape: shortcut.shape };
    this.addOperator({ type: 'add', inputs: [this.output, shortcut], output, options: [] });
  }

  /** Appends global average pooling, a fully connected layer and softmax. */
  addClassifierHead({ kernel, bias }: LayerWeights): void {
    const edge = this.getOutputEdge();
    this.addOperator({
      type: 'averagePool',
      inputs: [this.output],
      output: { shape: [1, 1, 1, ...this.output.shape.slice(-1)] },
      options: [VALID_PADDING, ['int32', 1], ['int32', 1], ['int32', edge], ['int32', edge]],
    });
    const shape = [1, bias.length];
    this.addOperator({
      type: 'fullyConnected',
      inputs: [this.output, kernel, { shape: [bias.length], values: bias }],
      output: { shape },
      options: [],
    });
    this.addOperator({
      type: 'softmax',
      inputs: [this.output],
      output: { shape },
      options: [['float32', 1]],
    });
  }

  encodeModel(): Uint8Array {
    return encodeTfliteModel(this.input, this.operators);
  }

  private getOutputEdge(): number {
    return this.output.shape[1] ?? 1;
  }

  private addOperator(operator: GraphOperator): void {
    this.operators.push(operator);
    this.output = operator.output;
  }
}
