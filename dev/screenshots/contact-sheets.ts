import { mkdir, rm } from 'node:fs/promises';
import sharp from 'sharp';
import type { Picture } from './take';

const COLUMNS = 5;
/** Small enough to be read with no zooming. */
const MOST_HEIGHT_PX = 2000;
const CAPTION_PX = 48;
const GAP_PX = 12;

/** Lays the pictures out, in order and captioned, and gives the sheets' paths. */
export async function writeContactSheets(pictures: Picture[], folder: string) {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const sizes = await Promise.all(
    pictures.map(({ path }) => sharp(path).metadata()),
  );
  const width = Math.max(...sizes.map(size => size.width)) + GAP_PX;
  const height = Math.max(...sizes.map(size => size.height)) + CAPTION_PX;
  const perSheet = COLUMNS * Math.max(1, Math.floor(MOST_HEIGHT_PX / height));

  const paths: string[] = [];
  for (let first = 0; first < pictures.length; first += perSheet) {
    const batch = pictures.slice(first, first + perSheet);
    const layers = batch.flatMap((picture, index) => {
      const left = GAP_PX + (index % COLUMNS) * width;
      const top = Math.floor(index / COLUMNS) * height;
      return [
        { input: captionOf(picture, width), left, top },
        { input: picture.path, left, top: top + CAPTION_PX },
      ];
    });
    const path = `${folder}/${String(paths.length + 1).padStart(3, '0')}-${batch[0]!.name}.png`;
    await sharp({
      create: {
        width: GAP_PX + Math.min(batch.length, COLUMNS) * width,
        height: GAP_PX + Math.ceil(batch.length / COLUMNS) * height,
        channels: 3,
        background: '#c9ced3',
      },
    })
      .composite(layers)
      .toFile(path);
    paths.push(path);
  }
  return paths;
}

function captionOf({ name, look }: Picture, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_PX}" font-family="sans-serif">
      <text y="24" font-size="16" font-weight="bold">${name}</text>
      <text y="41" font-size="13">${look}</text>
    </svg>`,
  );
}
