// Two rewrites of an ONNX model that change its speed and not its answers.
import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataType as DataType,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProtoSchema,
  type GraphProto,
  type NodeProto,
  type TensorProto,
} from 'onnx-buf';

/** The product of two smaller numbers is too small for a normal float. */
const SMALLEST_WEIGHT = 2 ** -63;

export function tuneModel(file: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, file);
  if (model.graph) {
    zeroDeadWeights(model.graph);
    convolvePRelus(model.graph);
  }
  return toBinary(ModelProtoSchema, model);
}

/**
 * Training leaves unused channels with weights near 1e-30. They add nothing to
 * a sum, but a processor takes many times as long over their subnormal products.
 */
function zeroDeadWeights(graph: GraphProto): void {
  const names = graph.node.filter(isConvolution).flatMap(node => node.input);
  for (const tensor of names.flatMap(name => floatTensor(graph, name) ?? [])) {
    const weights = valuesOf(tensor).map(weight =>
      Math.abs(weight) < SMALLEST_WEIGHT ? 0 : weight,
    );
    tensor.rawData = new Uint8Array(weights.buffer);
  }
}

/**
 * The runtime does PRelu one number at a time, and reorders the whole picture
 * before and after it. Written as x + (1 − slope) × relu(−x), it is two
 * convolutions, which need neither.
 */
function convolvePRelus(graph: GraphProto): void {
  function scaleChannels(input: string, factors: Float32Array, output: string) {
    const channels = BigInt(factors.length);
    const weights = create(TensorProtoSchema, {
      name: `${output}/weights`,
      dataType: DataType.FLOAT,
      dims: [channels, 1n, 1n, 1n],
      rawData: new Uint8Array(Float32Array.from(factors).buffer),
    });
    graph.initializer.push(weights);
    return create(NodeProtoSchema, {
      opType: 'Conv',
      input: [input, weights.name],
      output: [output],
      attribute: [{ name: 'group', type: AttributeType.INT, i: channels }],
    });
  }

  graph.node = graph.node.flatMap(node => {
    const slopes = channelSlopes(graph, node);
    if (!slopes) {
      return node;
    }
    const [x, y] = [node.input[0]!, node.output[0]!];
    const minusOnes = slopes.map(() => -1);
    const shares = slopes.map(slope => 1 - slope);
    return [
      scaleChannels(x, minusOnes, `${y}/negated`),
      operation('Relu', [`${y}/negated`], `${y}/below`),
      scaleChannels(`${y}/below`, shares, `${y}/lift`),
      operation('Add', [`${y}/lift`, x], y),
    ];
  });
}

/** Only of a PRelu that follows a 2-D convolution, with a slope for each channel. */
function channelSlopes(graph: GraphProto, { opType, input }: NodeProto) {
  const source = graph.node.find(({ output }) => output[0] === input[0]);
  if (opType !== 'PRelu' || !source || !isConvolution(source)) {
    return null;
  }
  const kernel = floatTensor(graph, source.input[1])?.dims;
  const slopes = floatTensor(graph, input[1]);
  return kernel?.length === 4 && slopes?.dims.join() === `${kernel[0]},1,1`
    ? valuesOf(slopes)
    : null;
}

function isConvolution({ opType }: NodeProto): boolean {
  return opType === 'Conv';
}

function operation(opType: string, input: string[], output: string) {
  return create(NodeProtoSchema, { opType, input, output: [output] });
}

function floatTensor({ initializer }: GraphProto, name?: string) {
  return initializer.find(
    tensor =>
      tensor.name === name &&
      tensor.dataType === DataType.FLOAT &&
      tensor.rawData.length > 0,
  );
}

function valuesOf({ rawData }: TensorProto) {
  return new Float32Array(new Uint8Array(rawData).buffer);
}
