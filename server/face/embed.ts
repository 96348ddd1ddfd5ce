import { Tensor } from 'onnxruntime-node';
import { centre, fitSimilarity, type Box } from './geometry';
import type { Embedding } from './matcher';
import { colourTensor, outputOf, type Models } from './models';
import type { Pixels } from './photo';
import { resize, toGrey, warp } from './resample';

const LANDMARK_PX = 64;
const ALIGNED_PX = 112;

/** Where the eyes, nose and mouth corners belong, and the landmarks of each. */
const TEMPLATE = [
  { x: 38.29, y: 51.7, landmarks: [37, 38, 40, 41] },
  { x: 73.53, y: 51.5, landmarks: [43, 44, 46, 47] },
  { x: 56.03, y: 71.74, landmarks: [30] },
  { x: 41.55, y: 92.37, landmarks: [48, 60] },
  { x: 70.73, y: 92.2, landmarks: [54, 64] },
];

interface Face {
  embedding: Embedding;
  /** The length of the model's output: short for a blurred or sideways face. */
  strength: number;
}

async function align(models: Models, pixels: Pixels, box: Box) {
  const crop = resize(pixels, { width: LANDMARK_PX, height: LANDMARK_PX }, box);
  const input = new Tensor(
    toGrey(crop).map(level => level / 256),
    [1, 1, LANDMARK_PX, LANDMARK_PX],
  );
  const fractions = outputOf(await models.landmark.run({ input }), 'output');
  const landmark = (index: number) => ({
    x: box.left + (fractions[index * 2] ?? 0) * box.width,
    y: box.top + (fractions[index * 2 + 1] ?? 0) * box.height,
  });
  const toTemplate = fitSimilarity(
    TEMPLATE.map(to => ({ from: centre(to.landmarks.map(landmark)), to })),
  );
  return warp(pixels, toTemplate, ALIGNED_PX);
}

export async function embedFace(
  models: Models,
  pixels: Pixels,
  box: Box,
): Promise<Face> {
  const input = colourTensor(await align(models, pixels, box));
  const output = outputOf(await models.feature.run({ input }), 'output');
  const strength = Math.hypot(...output);
  return { embedding: output.map(value => value / strength), strength };
}
