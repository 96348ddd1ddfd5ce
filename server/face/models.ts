import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { modelFiles } from './model-files';
import type { Pixels } from './photo';
import { tuneModel } from './tune-model';

export interface Model {
  run(feeds: { input: Tensor }): Promise<InferenceSession.ReturnType>;
}

export type Models = Record<'detect' | 'landmark' | 'feature', Model>;

export function startModel(file: Uint8Array): Promise<Model> {
  return InferenceSession.create(file, {
    // The default of one thread for each core costs four times the CPU.
    intraOpNumThreads: 1,
    // It would set aside a second block of memory, and gains no speed.
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
}

export async function loadModel(
  path: string,
  tune = tuneModel,
): Promise<Model> {
  try {
    return await startModel(tune(await readFile(path)));
  } catch (cause) {
    throw new Error(`The face model ${path} does not load: ${String(cause)}`);
  }
}

export async function loadModels(
  modelDir: string,
  tune = tuneModel,
): Promise<Models> {
  const files = modelFiles(modelDir);
  return {
    detect: await loadModel(files.detect, tune),
    landmark: await loadModel(files.landmark, tune),
    feature: await loadModel(files.feature, tune),
  };
}

/**
 * A model's colour input, as planes of (byte − 127) / 128. A smaller picture
 * lies in the top left corner, on black.
 */
export function colourTensor(
  pixels: Pixels,
  { width, height }: { width: number; height: number } = pixels,
): Tensor {
  const { data } = pixels;
  const plane = width * height;
  const planes = new Float32Array(3 * plane).fill(-127 / 128);
  let read = 0;
  for (let y = 0; y < pixels.height; y++) {
    const rowEnd = y * width + pixels.width;
    for (let at = y * width; at < rowEnd; at++) {
      planes[at] = ((data[read++] ?? 0) - 127) / 128;
      planes[at + plane] = ((data[read++] ?? 0) - 127) / 128;
      planes[at + 2 * plane] = ((data[read++] ?? 0) - 127) / 128;
    }
  }
  return new Tensor(planes, [1, 3, height, width]);
}

export function outputOf(
  outputs: InferenceSession.ReturnType,
  name: string,
): Float32Array {
  const data = outputs[name]?.data;
  if (!(data instanceof Float32Array)) {
    throw new Error(`A face model has no float32 output named "${name}".`);
  }
  return data;
}
