import { ApiError } from '../http/api-error';
import { detectFaces, toPreview } from './detect';
import { embedFace } from './embed';
import { fingerprintOf } from './fingerprint';
import { area } from './geometry';
import type { Embedding, Reading } from './matcher';
import type { Models } from './models';
import {
  decodePhoto,
  fromPixels,
  toJpeg,
  toPixels,
  type Pixels,
} from './photo';

export const PHOTO_EDGE_PX = 640;

// Weak embeddings match each other, whoever is in the photos.
const MIN_PUNCH_STRENGTH = 2.5;
const MIN_ENROLLMENT_STRENGTH = 2.8;

/** A second face with this share of the first one's area is not a passer-by. */
const RIVAL_AREA = 0.4;

/** A reference is read again when the weights change. A punch photo is only looked at. */
const REFERENCE_QUALITY = 92;
const PUNCH_QUALITY = 70;

async function largestFace(models: Models, pixels: Pixels, preview: Pixels) {
  const [box, next] = await detectFaces(models, pixels, preview);
  if (!box) {
    return null;
  }
  return {
    ...(await embedFace(models, pixels, box)),
    hasRival: next !== undefined && area(next) >= area(box) * RIVAL_AREA,
    pixels,
  };
}

export async function readPunch(
  models: Models,
  bytes: Uint8Array,
): Promise<Reading<Embedding | null>> {
  const pixels = await decodePhoto(bytes, PHOTO_EDGE_PX);
  const preview = await toPreview(pixels);
  const face = await largestFace(models, pixels, preview);
  return {
    embedding:
      face && face.strength >= MIN_PUNCH_STRENGTH ? face.embedding : null,
    photo: {
      jpeg: await toJpeg(pixels, PUNCH_QUALITY),
      fingerprint: fingerprintOf(preview),
    },
  };
}

export async function readEnrollment(
  models: Models,
  bytes: Uint8Array,
): Promise<Reading> {
  const pixels = await decodePhoto(bytes, PHOTO_EDGE_PX);
  const preview = await toPreview(pixels);
  let best = await largestFace(models, pixels, preview);
  for (const degrees of [90, 180, 270]) {
    const turned = await toPixels(fromPixels(pixels).rotate(degrees));
    const face = await largestFace(models, turned, await toPreview(turned));
    if (face && face.strength > (best?.strength ?? 0)) {
      best = face;
    }
  }
  if (best?.hasRival) {
    throw new ApiError('several_faces', 'The photo shows more than one face.');
  }
  if (!best || best.strength < MIN_ENROLLMENT_STRENGTH) {
    throw new ApiError('no_clear_face', 'The photo shows no clear face.');
  }
  return {
    embedding: best.embedding,
    photo: {
      jpeg: await toJpeg(best.pixels, REFERENCE_QUALITY),
      fingerprint: fingerprintOf(preview),
    },
  };
}
