import { randomUUID } from 'node:crypto';
import {
  getHistory,
  syncLocations,
  syncPunches,
  type CheckedPunch,
} from '@lerem/core/api/attendance';
import type { Correction } from '@lerem/core/api/corrections';
import type { PunchKind } from '@lerem/core/attendance/model';
import type { Place } from '@lerem/core/geo/geofence';
import { toIso } from '@lerem/core/time/units';
import { baghdad } from './punch-builder';
import { sendRequest } from './self-service';
import type { Person, World } from './world';

export const ON_SITE = { lat: 36.19, lng: 44.01, accuracyM: 10 };

export function north(metres: number): Place {
  return { ...ON_SITE, lat: ON_SITE.lat + metres / 111_195 };
}

/** A Baghdad wall time: `08:00` on the clock's first day, or `03-08 08:00`. */
export function at(time: string): string {
  return baghdad(time.includes(' ') ? time : `03-07 ${time}`);
}

export function point(time: string, place: Partial<Place> = {}) {
  return { id: randomUUID(), recordedAt: at(time), ...ON_SITE, ...place };
}

export function forgottenOut(time: string, proposedAt: string) {
  return {
    id: randomUUID(),
    kind: 'out',
    deviceTime: at(time),
    proposal: { proposedAt: at(proposedAt), note: 'I forgot' },
  };
}

/** `score` is the face check's, or null when no photo was sent. */
type PunchOptions = Partial<CheckedPunch> & {
  score?: number | null;
  reused?: boolean;
};

/** An employee with a manager, and a site of 100 m around `ON_SITE`. */
export async function hireWorker(
  world: World,
  options: { manager?: Person; name?: string } = {},
) {
  const { lat, lng } = ON_SITE;
  const siteName = `Site ${randomUUID()}`;
  const siteId = await world.hr.addSite({
    name: siteName,
    lat,
    lng,
    radiusM: 100,
  });
  const { manager = await world.hire({ isManager: true }), ...details } =
    options;
  const me = await world.hire({
    managerId: manager.id,
    siteIds: [siteId],
    ...details,
  });

  /** A punch whose face check is done, ready to send. */
  async function checked(
    kind: PunchKind,
    time: string,
    { score = 0.95, reused = false, ...more }: PunchOptions = {},
  ) {
    const item = {
      id: randomUUID(),
      kind,
      deviceTime: at(time),
      ...ON_SITE,
      ...more,
    };
    if (score !== null) {
      await world.deps.db.faces.addCheck(me.id, {
        punchId: item.id.toLowerCase(),
        score,
        reused,
        clearFace: true,
        checkedAt: toIso(world.clock.now()),
      });
    }
    return item;
  }

  const send = async (...punches: unknown[]) =>
    (await me.call(syncPunches, { body: { punches } })).results;

  return {
    me,
    manager,
    siteId,
    siteName,
    checked,
    send,

    /** Moves the clock to `time`, and punches there and then. */
    async punch(...parts: Parameters<typeof checked>) {
      world.clock.set(at(parts[1]));
      const item = await checked(...parts);
      const [result] = await send(item);
      return { ...result, id: item.id };
    },

    share: (...points: unknown[]) =>
      me.call(syncLocations, { body: { points } }),

    days: async (month = '2027-03') =>
      (await me.call(getHistory, { query: { month } })).days,

    schedule: (startTime: string, endTime: string, date = '2027-03-07') =>
      world.hr.addShifts([
        { employeeId: me.id, siteId, date, startTime, endTime },
      ]),

    correct: ({ add = [], setAside = [] }: Partial<Correction>) =>
      sendRequest(me, {
        type: 'attendance_correction',
        correction: { add, setAside },
      }),
  };
}
