// Field indices and enum values are those of TensorFlow Lite's schema.fbs, version 3.
import { Builder } from 'flatbuffers';

const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';

const OPERATOR_TYPES = {
  add: { builtinCode: 0, optionsType: 11 },
  averagePool: { builtinCode: 1, optionsType: 5 },
  convolution: { builtinCode: 3, optionsType: 1 },
  depthwiseConvolution: { builtinCode: 4, optionsType: 2 },
  fullyConnected: { builtinCode: 9, optionsType: 8 },
  softmax: { builtinCode: 25, optionsType: 9 },
};

/** One field of a FlatBuffers table. Null keeps the field's default. */
export type Field = [type: 'int8' | 'int32' | 'float32' | 'offset', value: number] | null;

/** A float32 tensor. Only a constant has `values`. */
export interface GraphTensor {
  shape: number[];
  values?: Float32Array;
}

export interface GraphOperator {
  type: keyof typeof OPERATOR_TYPES;
  inputs: GraphTensor[];
  output: GraphTensor;
  /** The fields of the operator's options table, in schema order. */
  options: Field[];
}

function writeTable(builder: Builder, fields: Field[]): number {
  builder.startObject(fields.length);
  for (const [index, field] of fields.entries()) {
    if (field === null) continue;
    const [type, value] = field;
    if (type === 'int8') builder.addFieldInt8(index, value, 0);
    else if (type === 'int32') builder.addFieldInt32(index, value, 0);
    else if (type === 'float32') builder.addFieldFloat32(index, value, 0);
    else builder.addFieldOffset(index, value, 0);
  }
  return builder.endObject();
}

function writeVector(builder: Builder, type: 'int32' | 'offset', values: number[]): Field {
  builder.startVector(Int32Array.BYTES_PER_ELEMENT, values.length, Int32Array.BYTES_PER_ELEMENT);
  for (const value of values.toReversed()) {
    if (type === 'int32') builder.addInt32(value);
    else builder.addOffset(value);
  }
  return ['offset', builder.endVector()];
}

function writeTables(builder: Builder, tables: Field[][]): Field {
  const offsets = tables.map((fields) => writeTable(builder, fields));
  return writeVector(builder, 'offset', offsets);
}

/** Serializes a graph with one input. Its output is that of the last operator. */
export function encodeTfliteModel(input: GraphTensor, operators: GraphOperator[]): Uint8Array {
  const builder = new Builder();
  const tensors = [...new Set(operators.flatMap((operator) => [...operator.inputs, operator.output]))];

  function writeTensorIndices(selection: GraphTensor[]): Field {
    const indices = selection.map((tensor) => tensors.indexOf(tensor));
    return writeVector(builder, 'int32', indices);
  }

  const bufferTables = tensors.map(({ values }): Field[] =>
    values ? [['offset', builder.createByteVector(new Uint8Array(values.buffer))]] : [],
  );
  // Buffer 0 is reserved, so the buffer of tensor `index` is `index + 1`.
  const tensorTables = tensors.map(({ shape }, index): Field[] => [
    writeVector(builder, 'int32', shape),
    null,
    ['int32', index + 1],
    ['offset', builder.createString(`tensor_${index}`)],
  ]);
  const operatorTables = operators.map(({ type, inputs, output, options }): Field[] => [
    ['int32', Object.keys(OPERATOR_TYPES).indexOf(type)],
    writeTensorIndices(inputs),
    writeTensorIndices([output]),
    ['int8', OPERATOR_TYPES[type].optionsType],
    ['offset', writeTable(builder, options)],
  ]);
  const operatorCodeTables = Object.values(OPERATOR_TYPES).map(({ builtinCode }): Field[] => [
    ['int8', builtinCode],
    null,
    null,
    ['int32', builtinCode],
  ]);
  const subgraphTable = [
    writeTables(builder, tensorTables),
    writeTensorIndices([input]),
    writeTensorIndices(tensors.slice(-1)),
    writeTables(builder, operatorTables),
  ];

  const model = writeTable(builder, [
    ['int32', SCHEMA_VERSION],
    writeTables(builder, operatorCodeTables),
    writeTables(builder, [subgraphTable]),
    null,
    writeTables(builder, [[], ...bufferTables]),
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
