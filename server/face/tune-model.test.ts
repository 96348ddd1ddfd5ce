import { readFile } from 'node:fs/promises';
import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';
import { Tensor } from 'onnxruntime-node';
import { expect, test } from 'vitest';
import { portrait } from '../../dev/portraits/portraits';
import { DEFAULT_MODEL_DIR, modelFiles } from './model-files';
import { loadModels, startModel } from './models';
import { readPunch } from './pipeline';
import { tuneModel } from './tune-model';

const files = modelFiles(DEFAULT_MODEL_DIR);

const operationsIn = file =>
  fromBinary(ModelProtoSchema, file).graph.node.map(node => node.opType);

test('the tuned models read each face as their files do', async () => {
  const tuned = await loadModels(DEFAULT_MODEL_DIR);
  const untouched = await loadModels(DEFAULT_MODEL_DIR, file => file);

  for (const person of [1, 2, 3, 4, 5, 6]) {
    const photo = await portrait(person);
    const { embedding } = await readPunch(untouched, photo);
    const gaps = (await readPunch(tuned, photo)).embedding.map((value, index) =>
      Math.abs(value - embedding[index]),
    );
    expect(Math.max(...gaps)).toBeLessThan(1e-5);
  }
  expect(operationsIn(tuneModel(await readFile(files.feature)))).not.toContain(
    'PRelu',
  );
});

/** Passes two channels of 1 × 2 numbers through a convolution and a PRelu. */
function modelWith(slopes: number[], shape: number[]) {
  const tensor = (name, dims, values) => ({
    name,
    dataType: 1,
    dims: dims.map(BigInt),
    rawData: new Uint8Array(Float32Array.from(values).buffer),
  });
  const type = { value: { case: 'tensorType', value: { elemType: 1 } } };
  const model = create(ModelProtoSchema, {
    irVersion: 7n,
    opsetImport: [{ version: 9n }],
    graph: {
      input: [{ name: 'input', type }],
      output: [{ name: 'output', type }],
      initializer: [
        tensor('kernel', [2, 2, 1, 1], [1, 0, 0, 1]),
        tensor('slopes', shape, slopes),
      ],
      node: [
        { opType: 'Conv', input: ['input', 'kernel'], output: ['x'] },
        { opType: 'PRelu', input: ['x', 'slopes'], output: ['output'] },
      ],
    },
  });
  return toBinary(ModelProtoSchema, model);
}

test.each([
  ['each channel', [1.5, -0.25], [2, 1, 1], [4, -6, 2, 8]],
  ['each column', [0.5, 0.25], [1, 1, 2], [4, -1, -4, 8]],
  ['everything', [0.5], [1, 1, 1], [4, -2, -4, 8]],
])(
  'other weights with a slope for %s keep their answers',
  async (_, slopes, shape, answer) => {
    const model = await startModel(tuneModel(modelWith(slopes, shape)));

    const { output } = await model.run({
      input: new Tensor(Float32Array.of(4, -4, -8, 8), [1, 2, 1, 2]),
    });

    expect([...output.data]).toEqual(answer);
  },
);
