import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

/** One of six drawn, made-up people, numbered from 1, in one of two takes. */
export function portrait(person: number, take = 1): Promise<Buffer> {
  return readFile(new URL(`person-${person}_${take}.jpg`, import.meta.url));
}

const STEPS = 12;
const STEP_PX = 3;
let shots = 0;

/** Framed and lit a little differently each time, as real selfies are. */
export async function freshPortrait(person: number): Promise<Buffer> {
  const shot = shots++;
  const step = (place: number) => Math.floor(shot / STEPS ** place) % STEPS;
  const image = sharp(await portrait(person, 2));
  const { width, height } = await image.metadata();
  return image
    .extract({
      left: step(0) * STEP_PX,
      top: step(1) * STEP_PX,
      width: width - STEPS * STEP_PX,
      height: height - STEPS * STEP_PX,
    })
    .linear(1 - step(2) * 0.025)
    .jpeg()
    .toBuffer();
}
