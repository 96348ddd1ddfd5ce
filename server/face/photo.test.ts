import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { portrait } from '../../dev/portraits/portraits';
import { cleanPhoto, decodePhoto, toDataUri } from './photo';

const photo = await portrait(1);
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } });

/** A small JPEG whose header claims another size. */
function claiming(width: number, height: number) {
  const bytes = Buffer.from(photo);
  const frame = bytes.indexOf('ffc00011', 'hex');
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

describe('an uploaded photo', () => {
  it('is kept upright, small and without its metadata', async () => {
    const sideways = await sharp(photo)
      .rotate(270)
      .withExif({ IFD3: { GPSLatitude: '36/1 11/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const kept = await cleanPhoto(sideways, 320);

    const { width, height, exif } = await sharp(kept).metadata();
    expect([width, height, exif]).toEqual([240, 320, undefined]);
    expect(toDataUri(kept)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  it.each([
    ['a grey JPEG', sharp(photo).toColourspace('b-w')],
    ['a CMYK JPEG', sharp(photo).toColourspace('cmyk')],
    ['a progressive JPEG', sharp(photo).jpeg({ progressive: true })],
    ['a see-through PNG', sharp(photo).ensureAlpha(0.5).png()],
    [
      'a grey PNG with alpha',
      sharp(photo).ensureAlpha().toColourspace('b-w').png(),
    ],
    ['a 16-bit PNG', sharp(photo).toColourspace('rgb16').png()],
    ['a WebP', sharp(photo).webp()],
  ])('becomes three bytes a pixel from %s', async (_, image) => {
    const { data } = await decodePhoto(await image.toBuffer(), 640);

    expect(data).toHaveLength(480 * 640 * 3);
  });

  it('may come straight from a 12-megapixel camera', async () => {
    const file = await blank(4032, 3024).jpeg().toBuffer();

    expect(await decodePhoto(file, 640)).toMatchObject({
      width: 640,
      height: 480,
    });
  });

  it.each([
    ['empty', Buffer.alloc(0), /not a JPEG/],
    ['a PDF', Buffer.from('%PDF-1.7'), /not a JPEG/],
    ['an SVG', Buffer.from('<svg width="9" height="9"></svg>'), /not a JPEG/],
    ['only a signature', photo.subarray(0, 3), /damaged/],
    ['cut short', photo.subarray(0, 8000), /damaged/],
    ['smaller than it claims', claiming(7000, 7000), /damaged/],
  ])('is refused when it is %s', async (_, bytes, cause) => {
    await expect(cleanPhoto(bytes, 640)).rejects.toMatchObject({
      code: 'photo_unreadable',
      message: expect.stringMatching(cause),
    });
  });

  it.each([
    ['60000 × 60000', async () => claiming(60_000, 60_000)],
    ['3000 × 3000', () => blank(3000, 3000).png().toBuffer()],
    [
      '2600 × 2600',
      () => blank(2600, 2600).jpeg({ progressive: true }).toBuffer(),
    ],
    ['50000 × 2', () => blank(50_000, 2).png().toBuffer()],
  ])('is refused unopened when it unpacks to %s', async (size, make) => {
    await expect(cleanPhoto(await make(), 640)).rejects.toMatchObject({
      code: 'too_large',
      message: expect.stringContaining(size),
    });
  });
});
