import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { portrait } from '../../dev/portraits/portraits';
import { modelFiles } from './model-files';
import { createOnnxMatcher } from './onnx-matcher';
import { cosine } from './score';

const PEOPLE = [1, 2, 3, 4, 5, 6];
const matcher = await createOnnxMatcher({ workers: 1 });
afterAll(() => matcher.close());

const faceIn = async (photo: Uint8Array) =>
  (await matcher.readPunch(photo)).embedding;
const firstPerson = await faceIn(await portrait(1));

/** The first person, beside a colleague of the given height. */
async function withColleague(height: number) {
  const colleague = await sharp(await portrait(2))
    .resize({ height })
    .toBuffer();
  return sharp(await portrait(1, 2))
    .extend({ left: 480, background: 'grey' })
    .composite([{ input: colleague, gravity: 'west' }])
    .toBuffer();
}

describe('the face models', () => {
  it('match each person with their other take, and with nobody else', async () => {
    const takes = await Promise.all(
      PEOPLE.map(async person => faceIn(await portrait(person, 2))),
    );

    for (const person of PEOPLE) {
      const { embedding } = await matcher.readEnrollment(
        await portrait(person),
      );
      const cosines = takes.map(take => cosine(embedding, take));
      const [own] = cosines.splice(person - 1, 1);
      expect(own).toBeGreaterThan(0.9);
      expect(Math.max(...cosines)).toBeLessThan(0.4);
    }
  });

  it.each([90, 180, 270])(
    'enroll a photo turned by %i° upright',
    async degrees => {
      const turned = await sharp(await portrait(1, 2))
        .rotate(degrees)
        .toBuffer();

      const { embedding, photo } = await matcher.readEnrollment(turned);

      expect(cosine(embedding, firstPerson)).toBeGreaterThan(0.9);
      expect(cosine(await faceIn(photo.jpeg), firstPerson)).toBeGreaterThan(
        0.9,
      );
    },
  );

  it.each([
    ['a covered lens', image => image.linear(0)],
    ['a very blurred face', image => image.blur(25)],
    ['a single pixel', image => image.resize(1, 1)],
    ['a thin strip', image => image.resize(4000, 1)],
  ])('see no clear face in %s', async (_, spoil) => {
    const photo = await spoil(sharp(await portrait(1))).toBuffer();

    expect(await faceIn(photo)).toBeNull();
    await expect(matcher.readEnrollment(photo)).rejects.toMatchObject({
      code: 'no_clear_face',
    });
  });

  it('read the largest face of a punch, but enroll nobody beside a rival', async () => {
    const photo = await withColleague(520);

    expect(cosine(await faceIn(photo), firstPerson)).toBeGreaterThan(0.8);
    await expect(matcher.readEnrollment(photo)).rejects.toMatchObject({
      code: 'several_faces',
    });
  });

  it('enroll someone with a colleague far behind them', async () => {
    const { embedding } = await matcher.readEnrollment(
      await withColleague(280),
    );

    expect(cosine(embedding, firstPerson)).toBeGreaterThan(0.8);
  });
});

describe('the pool of workers', () => {
  it('refuses overflow before any photo is done, and then recovers', async () => {
    const photo = await portrait(1);
    const order: string[] = [];

    await Promise.all(
      Array.from({ length: 40 }, () =>
        matcher.readPunch(photo).then(
          () => order.push('read'),
          error => order.push(error.code),
        ),
      ),
    );

    expect(order).toEqual([
      ...Array(8).fill('unavailable'),
      ...Array(32).fill('read'),
    ]);
    expect(await faceIn(photo)).toEqual(firstPerson);
  });

  it('finishes the photos that it accepted when closed, and takes no more', async () => {
    const photo = await portrait(1);
    const closing = await createOnnxMatcher({ workers: 2 });
    const accepted = Promise.all(PEOPLE.map(() => closing.readPunch(photo)));

    const closed = closing.close();

    await expect(closing.readPunch(photo)).rejects.toMatchObject({
      code: 'unavailable',
    });
    await closed;
    expect(await accepted).toMatchObject(
      PEOPLE.map(() => ({ embedding: firstPerson })),
    );
  });

  it('does not start on missing or broken weights, and names the file', async () => {
    const modelDir = await mkdtemp(join(tmpdir(), 'lerem-weights-'));
    onTestFinished(() => rm(modelDir, { recursive: true }));
    const start = () => createOnnxMatcher({ workers: 2, modelDir });

    await expect(start()).rejects.toThrow('fr_detect.onnx');
    for (const file of Object.values(modelFiles(modelDir))) {
      await writeFile(file, 'not a model');
    }
    await expect(start()).rejects.toThrow('fr_detect.onnx');
  });
});
