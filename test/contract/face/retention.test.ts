import { randomUUID } from 'node:crypto';
import { syncPunches } from '@lerem/core/api/attendance';
import { enrollFace } from '@lerem/core/api/face';
import { createRequest, decideRequest } from '@lerem/core/api/requests';
import { PHOTO_RETENTION_DAYS } from '@lerem/core/retention';
import { DAY, HOUR, toIso } from '@lerem/core/time/units';
import { deleteOldPhotos } from '@lerem/server/face/jobs';
import { expect, it } from 'vitest';
import { freshPortrait, portrait } from '../../../dev/portraits/portraits';
import { describeContract } from '../../support/contract';
import { hireTeam } from '../../support/self-service';
import { sendPhoto } from './steps';

const RETENTION = PHOTO_RETENTION_DAYS * DAY;

describeContract('punch photos', world => {
  async function start() {
    const { me, manager } = await hireTeam(world);
    await me.call(enrollFace, { photo: await portrait(1) });

    async function punch(kind: string, { person = 1, ...details } = {}) {
      world.clock.advance(HOUR);
      const { punchId: id } = await sendPhoto(me, await freshPortrait(person));
      const onSite = { lat: 36.19, lng: 44.01, accuracyM: 10 };
      const deviceTime = toIso(world.clock.now());
      await me.call(syncPunches, {
        body: { punches: [{ id, kind, deviceTime, ...onSite, ...details }] },
      });
      return id;
    }

    async function keptOf(ids: string[]) {
      await deleteOldPhotos(world.deps);
      const photos = await Promise.all(
        ids.map(id => world.deps.db.faces.punchPhoto(me.id, id)),
      );
      return ids.filter((_, index) => photos[index]);
    }

    return { me, manager, punch, keptOf };
  }

  it('go after the retention time, with those of refused attempts', async () => {
    const { faces } = world.deps.db;
    const { me, punch, keptOf } = await start();
    const attempt = await sendPhoto(me, await portrait(2));
    const ids = [attempt.punchId, await punch('in'), await punch('out')];

    world.clock.advance(RETENTION);

    expect(await keptOf(ids)).toEqual([ids[2]]);
    expect(await faces.verdicts(me.id, ids)).toHaveLength(3);
    expect(await faces.referencePhoto(me.id)).not.toBeNull();
  });

  it('stay for a rejected, failed or flagged punch until HR reviews it', async () => {
    const { punch, keptOf } = await start();
    const ids = [
      await punch('in', { person: 2 }),
      await punch('out', { lat: 36.2 }),
      await punch('in', { evidence: { mocked: true } }),
    ];
    world.clock.advance(RETENTION + DAY);
    expect(await keptOf(ids)).toEqual(ids);

    await world.deps.db.attendance.setReview(ids[0], {
      outcome: 'accepted',
      by: 'hr',
      note: null,
      at: toIso(world.clock.now()),
    });

    expect(await keptOf(ids)).toEqual(ids.slice(1));
  });

  it('stay while a correction disputes them, and go once it withdraws them', async () => {
    const { me, manager, punch, keptOf } = await start();
    const ids = [await punch('in'), await punch('out', { person: 2 })];
    const { id } = await me.call(createRequest, {
      body: {
        id: randomUUID(),
        type: 'attendance_correction',
        title: 'I was not at work',
        correction: { setAside: ids },
      },
    });
    world.clock.advance(RETENTION + DAY);
    expect(await keptOf(ids)).toEqual(ids);

    await manager.call(decideRequest, {
      params: { id },
      body: { status: 'approved' },
    });

    expect(await keptOf(ids)).toEqual([]);
  });

  it('all go when there are more than one batch holds', async () => {
    const { me, keptOf } = await start();
    const ids = Array.from({ length: 250 }, () => randomUUID());
    const bytes = new Uint8Array(1);
    for (const punchId of ids) {
      await world.deps.db.faces.addCheck(me.id, {
        punchId,
        score: 0,
        clearFace: false,
        reused: false,
        checkedAt: toIso(world.clock.now() - RETENTION - DAY),
        photo: { jpeg: bytes, fingerprint: bytes, brightness: 0 },
      });
    }

    expect(await keptOf(ids)).toEqual([]);
  });
});
