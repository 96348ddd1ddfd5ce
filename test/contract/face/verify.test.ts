import { randomUUID } from 'node:crypto';
import { enrollFace, verifyFace } from '@lerem/core/api/face';
import sharp from 'sharp';
import { afterEach, expect, it, vi } from 'vitest';
import { freshPortrait, portrait } from '../../../dev/portraits/portraits';
import { describeContract } from '../../support/contract';
import type { Person } from '../../support/world';
import { emptyWall, hireEnrolled, sendPhoto } from './steps';

afterEach(() => vi.restoreAllMocks());

describeContract('the face check', world => {
  const watchModels = () => vi.spyOn(world.deps.faceMatcher, 'readPunch');

  async function verdictOn(employee: Person, photo: Buffer) {
    const { punchId } = await sendPhoto(employee, photo);
    const [verdict] = await world.deps.db.faces.verdicts(employee.id, [
      punchId,
    ]);
    return verdict;
  }

  it('passes the employee, and neither a colleague nor a wall', async () => {
    const me = await hireEnrolled(world, 1);

    expect((await sendPhoto(me, await portrait(1, 2))).score).toBeGreaterThan(
      0.8,
    );
    expect((await sendPhoto(me, await portrait(2))).score).toBeLessThan(0.8);
    expect(await sendPhoto(me, await emptyWall())).toMatchObject({
      score: 0,
      code: 'no_clear_face',
    });
  });

  it('matches a photo stored sideways with EXIF orientation 6, and keeps it upright', async () => {
    const me = await hireEnrolled(world, 1);
    const sideways = await sharp(await portrait(1, 2))
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const { punchId, score } = await sendPhoto(me, sideways);

    expect(score).toBeGreaterThan(0.95);
    const kept = await world.deps.db.faces.punchPhoto(me.id, punchId);
    const { width, height, exif } = await sharp(kept).metadata();
    expect([width, height, exif]).toEqual([480, 640, undefined]);
  });

  it('repeats its first verdict on a punch without running the models', async () => {
    const me = await hireEnrolled(world, 1);
    const mismatch = await sendPhoto(me, await portrait(2));
    const unclear = await sendPhoto(me, await emptyWall());
    const models = watchModels();

    for (const first of [mismatch, unclear]) {
      expect(await sendPhoto(me, await portrait(1, 2), first.punchId)).toEqual(
        first,
      );
    }
    expect(models).not.toHaveBeenCalled();
  });

  it('gives one verdict to two photos sent at once for a punch', async () => {
    const me = await hireEnrolled(world, 1);
    const punchId = randomUUID();
    const photos = [await portrait(1, 2), await portrait(2)];

    const [one, other] = await Promise.all(
      photos.map(photo => sendPhoto(me, photo, punchId)),
    );

    expect(one).toEqual(other);
  });

  it("never lends one employee's verdict or photo to another", async () => {
    const me = await hireEnrolled(world, 1);
    const colleague = await hireEnrolled(world, 2);
    const photo = await portrait(1, 2);
    const { punchId } = await sendPhoto(me, photo);

    expect(
      await world.deps.db.faces.punchPhoto(colleague.id, punchId),
    ).toBeNull();
    expect((await sendPhoto(colleague, photo, punchId)).score).toBeLessThan(
      0.8,
    );
    expect((await sendPhoto(me, photo, punchId)).score).toBeGreaterThan(0.8);
  });

  it('leaves a punch open while no face is enrolled, or its file is damaged', async () => {
    const me = await world.hire();
    const photoForm = { punchId: randomUUID() };
    const photo = await portrait(1, 2);

    expect(await me.refusal(verifyFace, { photoForm, photo })).toBe(
      'not_enrolled',
    );
    await me.call(enrollFace, { photo: await portrait(1) });
    expect(
      await me.refusal(verifyFace, {
        photoForm,
        photo: photo.subarray(0, 5000),
      }),
    ).toBe('photo_unreadable');

    expect(
      (await me.call(verifyFace, { photoForm, photo })).score,
    ).toBeGreaterThan(0.8);
  });

  it('notes a picture that was sent before, and still passes it', async () => {
    const me = await hireEnrolled(world, 1);
    const selfie = await portrait(1, 2);
    expect(await verdictOn(me, selfie)).toMatchObject({ reused: false });
    const shrunk = await sharp(selfie)
      .resize(360)
      .jpeg({ quality: 60 })
      .toBuffer();

    for (const copy of [selfie, shrunk, await portrait(1)]) {
      const { reused, score } = await verdictOn(me, copy);
      expect(reused).toBe(true);
      expect(score).toBeGreaterThan(0.8);
    }
  });

  it('takes neither selfies from one spot nor two covered lenses for copies', async () => {
    const me = await hireEnrolled(world, 1);
    const takes = [1, 1, 1].map(freshPortrait);

    for (const photo of await Promise.all([
      ...takes,
      emptyWall(),
      emptyWall(),
    ])) {
      expect(await verdictOn(me, photo)).toMatchObject({ reused: false });
    }
  });

  async function enrolledUnderOldWeights(jpeg: Buffer) {
    const me = await world.hire();
    await world.deps.db.faces.setReference(me.id, {
      photo: { jpeg, fingerprint: new Uint8Array(1) },
      embedding: new Float32Array(128),
      modelHash: 'earlier weights',
      enrolledAt: '2026-01-01T00:00:00.000Z',
    });
    return me;
  }

  it('reads the reference photo again, once, when the weights have changed', async () => {
    const me = await enrolledUnderOldWeights(await portrait(1));
    const models = watchModels();

    expect((await sendPhoto(me, await portrait(1, 2))).score).toBeGreaterThan(
      0.8,
    );
    expect((await sendPhoto(me, await portrait(2))).score).toBeLessThan(0.8);
    expect(models).toHaveBeenCalledTimes(3);
  });

  it('rejects no punch because new weights cannot read the reference', async () => {
    const me = await enrolledUnderOldWeights(await emptyWall());
    const punchId = randomUUID();

    expect(
      await me.refusal(verifyFace, {
        photoForm: { punchId },
        photo: await portrait(1),
      }),
    ).toBe('unavailable');
    expect(await world.deps.db.faces.verdicts(me.id, [punchId])).toEqual([]);
  });
});
