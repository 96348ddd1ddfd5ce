import { InferenceSession, Tensor } from 'onnxruntime-node';
import { modelFiles } from './model-files';
import type { Pixels } from './photo';

export interface Models {
  detect: InferenceSession;
  landmark: InferenceSession;
  feature: InferenceSession;
}

export function loadModel(file: string): Promise<InferenceSession> {
  // The default of one thread for each core costs four times the CPU.
  return InferenceSession.create(file, {
    intraOpNumThreads: 1,
    logSeverityLevel: 3,
  });
}

export async function loadModels(modelDir: string): Promise<Models> {
  const files = modelFiles(modelDir);
  return {
    detect: await loadModel(files.detect),
    landmark: await loadModel(files.landmark),
    feature: await loadModel(files.feature),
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
  const planes = new Float32Array(3 * width * height).fill(-127 / 128);
  let source = 0;
  for (let y = 0; y < pixels.height; y++) {
    for (let x = 0; x < pixels.width; x++) {
      for (let channel = 0; channel < 3; channel++) {
        planes[(channel * height + y) * width + x] =
          ((pixels.data[source++] ?? 0) - 127) / 128;
      }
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
