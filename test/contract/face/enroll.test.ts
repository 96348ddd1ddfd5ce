import { randomUUID } from 'node:crypto';
import { enrollFace, isFaceMatch } from '@lerem/core/api/face';
import { getMe } from '@lerem/core/api/me';
import { findSharedFaces } from '@lerem/server/face/shared-faces';
import { expect, it } from 'vitest';
import { freshPortrait, portrait } from '../../../dev/portraits/portraits';
import { describeContract } from '../../support/contract';
import type { Person, World } from '../../support/world';
import { emptyWall, hireEnrolled, sendPhoto } from './steps';

async function matches(employee: Person, person: number) {
  return isFaceMatch(
    (await sendPhoto(employee, await freshPortrait(person))).score,
  );
}

async function allow(world: World, employee: Person, requestId = randomUUID()) {
  await world.deps.db.faces.allowReenrollment(employee.id, requestId);
  return requestId;
}

describeContract('face enrollment', world => {
  it('makes the first clear photo the reference', async () => {
    const me = await world.hire();
    const refusalOf = (photo: Buffer) => me.refusal(enrollFace, { photo });

    expect(await refusalOf(await emptyWall())).toBe('no_clear_face');
    expect(await refusalOf(Buffer.from('hello'))).toBe('photo_unreadable');
    expect(await me.call(getMe)).toMatchObject({ faceEnrolled: false });

    expect(await me.call(enrollFace, { photo: await portrait(1) })).toEqual({
      score: 1,
    });
    expect(await me.call(getMe)).toMatchObject({ faceEnrolled: true });
    expect(await matches(me, 1)).toBe(true);
  });

  it('refuses a second photo that nobody approved', async () => {
    const me = await hireEnrolled(world, 1);

    for (const photo of [await portrait(1, 2), await portrait(2)]) {
      expect(await me.refusal(enrollFace, { photo })).toBe('already_enrolled');
    }
    expect(await matches(me, 2)).toBe(false);
  });

  it('allows exactly one more for an approval, and keeps the old face until then', async () => {
    const { faces } = world.deps.db;
    const me = await hireEnrolled(world, 1);
    const requestId = await allow(world, me);
    expect(await me.call(getMe)).toMatchObject({ canReenroll: true });
    expect(await faces.reenrollmentUsed(requestId)).toBe(false);
    expect(await matches(me, 1)).toBe(true);

    await me.call(enrollFace, { photo: await portrait(2) });
    await allow(world, me, requestId);

    expect([await matches(me, 1), await matches(me, 2)]).toEqual([false, true]);
    expect(await faces.reenrollmentUsed(requestId)).toBe(true);
    expect(await me.refusal(enrollFace, { photo: await portrait(3) })).toBe(
      'already_enrolled',
    );
  });

  it('takes one of several photos sent at the same moment', async () => {
    const me = await hireEnrolled(world, 1);
    await allow(world, me);
    const people = [2, 3, 4];

    const statuses = await Promise.all(
      people.map(
        async person =>
          (await me.send(enrollFace, { photo: await portrait(person) })).status,
      ),
    );

    expect(statuses.toSorted()).toEqual([200, 409, 409]);
    expect(await matches(me, people[statuses.indexOf(200)])).toBe(true);
  });

  it('answers a resend with success, and spends no approval on it', async () => {
    const me = await hireEnrolled(world, 1);
    const resend = async () =>
      me.call(enrollFace, { photo: await portrait(1) });

    expect(await resend()).toEqual({ score: 1 });
    await allow(world, me);
    await resend();

    expect(await me.call(getMe)).toMatchObject({ canReenroll: true });
  });
});

describeContract('one face enrolled for two people', world => {
  it('is noted for both and refuses neither, until one enrolls their own', async () => {
    const owner = await hireEnrolled(world, 1);
    const bystander = await hireEnrolled(world, 2);
    await findSharedFaces(world.deps);
    const friend = await world.hire();
    const noted = async () => {
      await findSharedFaces(world.deps);
      return new Set(
        await world.deps.db.faces.withSharedFace([
          owner.id,
          bystander.id,
          friend.id,
        ]),
      );
    };

    await friend.call(enrollFace, { photo: await portrait(1, 2) });
    expect(await noted()).toEqual(new Set([owner.id, friend.id]));
    expect(await matches(friend, 1)).toBe(true);

    await allow(world, friend);
    await friend.call(enrollFace, { photo: await portrait(3) });
    expect(await noted()).toEqual(new Set());
  });

  it('is found among hundreds who enrolled at once', async () => {
    const { faces } = world.deps.db;
    const ids: string[] = [];
    for (let index = 0; index < 210; index++) {
      const email = `crowd${index}@acme.example`;
      ids.push(
        await world.hr.addEmployee({
          name: email,
          email,
          timezone: 'Asia/Baghdad',
        }),
      );
    }
    for (const [index, id] of ids.sort().entries()) {
      await faces.setReference(id, {
        photo: { jpeg: new Uint8Array(1), fingerprint: new Uint8Array(1) },
        // Only the first and the last point the same way.
        embedding: new Float32Array(512).with(index % 209, 1),
        modelHash: world.deps.faceMatcher.modelHash,
        enrolledAt: new Date(world.clock.now()).toISOString(),
      });
    }

    await findSharedFaces(world.deps);

    expect((await faces.withSharedFace(ids)).sort()).toEqual([
      ids[0],
      ids[209],
    ]);
    expect(await faces.uncompared(1)).toEqual([]);
  });
});
