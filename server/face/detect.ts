import { area, overlap, type Box } from './geometry';
import { colourTensor, outputOf, type Models } from './models';
import { fromPixels, toPixels, type Pixels } from './photo';

const CANVAS = { width: 320, height: 240 };
const MIN_CONFIDENCE = 0.65;
const MAX_OVERLAP = 0.3;

/** The photo at the size that the detector looks at. */
export function toPreview(pixels: Pixels): Promise<Pixels> {
  return toPixels(
    fromPixels(pixels).resize({ ...CANVAS, fit: 'inside', kernel: 'linear' }),
  );
}

/** The faces in a photo, largest first. */
export async function detectFaces(
  models: Models,
  pixels: Pixels,
  preview: Pixels,
): Promise<Box[]> {
  const { width, height } = pixels;
  const scale = Math.min(CANVAS.width / width, CANVAS.height / height);
  const outputs = await models.detect.run({
    input: colourTensor(preview, CANVAS),
  });
  const scores = outputOf(outputs, 'scores');
  const corners = outputOf(outputs, 'boxes');

  const edge = (index: number, side: 'width' | 'height') => {
    const exact = ((corners[index] ?? 0) * CANVAS[side]) / scale;
    return Math.min(Math.max(Math.round(exact), 0), pixels[side]);
  };
  const candidates: { box: Box; confidence: number }[] = [];
  for (let index = 0; index < scores.length / 2; index++) {
    const confidence = scores[index * 2 + 1] ?? 0;
    if (confidence > MIN_CONFIDENCE) {
      const left = edge(index * 4, 'width');
      const top = edge(index * 4 + 1, 'height');
      const box = {
        left,
        top,
        width: edge(index * 4 + 2, 'width') - left,
        height: edge(index * 4 + 3, 'height') - top,
      };
      if (box.width > 0 && box.height > 0) {
        candidates.push({ box, confidence });
      }
    }
  }

  candidates.sort((a, b) => b.confidence - a.confidence);
  const faces: Box[] = [];
  for (const { box } of candidates) {
    if (faces.every(face => overlap(face, box) <= MAX_OVERLAP)) {
      faces.push(box);
    }
  }
  return faces.sort((a, b) => area(b) - area(a));
}
