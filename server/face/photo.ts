import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../http/api-error';

// Each photo is small and seen once, so a cache and helper threads would only
// cost memory.
sharp.cache(false);
sharp.concurrency(1);

/** Rows of red, green and blue bytes. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

/** An ordinary JPEG shrinks while it is read. Others may unpack whole. */
const MAX_JPEG_MEGAPIXELS = 52;
const MAX_OTHER_MEGAPIXELS = 6;
const MAX_EDGE_PX = 16_384;
const MAX_DECODE_SECONDS = 5;

/** The first bytes of JPEG, PNG and WebP. No other decoder sees an upload. */
const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function refuseAsDamaged(): never {
  throw new ApiError('photo_unreadable', 'The photo is damaged or incomplete.');
}

async function checkHeader(bytes: Uint8Array): Promise<void> {
  if (!SIGNATURE.test(Buffer.from(bytes.subarray(0, 12)).toString('hex'))) {
    throw new ApiError(
      'photo_unreadable',
      'The file is not a JPEG, PNG or WebP photo.',
    );
  }
  const { format, isProgressive, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuseAsDamaged);
  const megapixels =
    format === 'jpeg' && !isProgressive
      ? MAX_JPEG_MEGAPIXELS
      : MAX_OTHER_MEGAPIXELS;
  if (
    width * height > megapixels * 1e6 ||
    Math.max(width, height) > MAX_EDGE_PX
  ) {
    throw new ApiError(
      'too_large',
      `The photo is ${width} × ${height} pixels. The limit for its format is ${megapixels} megapixels, and ${MAX_EDGE_PX} pixels a side.`,
    );
  }
}

/** Decodes an untrusted file, upright and no longer than `longEdgePx`. */
export async function decodePhoto(
  bytes: Uint8Array,
  longEdgePx: number,
): Promise<Pixels> {
  await checkHeader(bytes);
  return toPixels(
    sharp(bytes, { autoOrient: true })
      .timeout({ seconds: MAX_DECODE_SECONDS })
      .resize(longEdgePx, longEdgePx, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .toColourspace('srgb'),
  ).catch(refuseAsDamaged);
}

export async function toPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function fromPixels({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export function toJpeg(pixels: Pixels, quality = 80): Promise<Buffer> {
  return fromPixels(pixels).jpeg({ quality, optimiseCoding: false }).toBuffer();
}

/** An upright JPEG with no metadata, such as where the photo was taken. */
export async function cleanPhoto(
  bytes: Uint8Array,
  longEdgePx: number,
): Promise<Buffer> {
  return toJpeg(await decodePhoto(bytes, longEdgePx));
}

export function toDataUri(jpeg: Buffer): string {
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
