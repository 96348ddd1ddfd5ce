import { proposalStatus } from '@lerem/core/attendance/correction';
import type { Day } from '@lerem/core/attendance/model';
import type { StateChange } from '@lerem/core/attendance/timeline';
import { isWithin } from '@lerem/core/time/dates';
import type {
  AttendanceStore,
  Review,
  StoredPunch,
} from '@lerem/server/attendance/store';
import type { MemoryLocationStore } from './location-store';
import type { Memory } from './memory';
import { rowsByEmployee } from './rows-by-employee';

export function memoryAttendanceStore(memory: Memory): AttendanceStore {
  const punchesById = new Map<string, StoredPunch>();
  const punches = rowsByEmployee<StoredPunch>(
    ({ punch }) => punch.deviceTime + punch.id,
  );
  const days = rowsByEmployee<Day>(day => day.date);
  const states = rowsByEmployee<StateChange>(state => state.since);
  const reviews = new Map<string, Review>();
  const versions = memory.punchVersions;
  const withdrawals = new Map<string, string>();

  async function joined(stored: StoredPunch): Promise<StoredPunch> {
    const { id, proposal } = stored.punch;
    const request =
      proposal && (await memory.stores.requests.byId(proposal.requestId));
    return {
      ...stored,
      punch: {
        ...stored.punch,
        proposal: request && {
          ...proposal,
          status: proposalStatus(request.status),
        },
        review: reviews.get(id)?.outcome ?? null,
        withdrawn: withdrawals.has(id),
      },
    };
  }

  const stateAt = (employeeId: string, at: string) =>
    states.of(employeeId).findLast(({ since }) => since <= at);

  const store: AttendanceStore = {
    punches: ids =>
      Promise.all(
        [...new Set(ids)].flatMap(id => punchesById.get(id) ?? []).map(joined),
      ),

    proposedBy: requestId =>
      Promise.all(
        [...punchesById.values()]
          .filter(({ punch }) => punch.proposal?.requestId === requestId)
          .map(joined),
      ),

    punchesAround(employeeId, { from, to }, margin) {
      const all = punches.of(employeeId);
      const start = all.filter(({ punch }) => punch.deviceTime < from).length;
      const end = all.filter(({ punch }) => punch.deviceTime <= to).length;
      const near = all.slice(Math.max(0, start - margin), end + margin);
      return Promise.all(near.map(joined));
    },

    // In memory there is no round trip to spare.
    bearerWithContext: hash => memory.stores.auth.bearer(hash),
    bearerWithTimeline: hash => memory.stores.auth.bearer(hash),

    contextOf: async (employeeId, period, margin, punchIds) => ({
      version: versions.get(employeeId) ?? 0,
      known: (await store.punches(punchIds)).map(stored => ({
        ...stored.punch,
        employeeId: stored.employeeId,
      })),
      around: await store.punchesAround(employeeId, period, margin),
      sites: await memory.stores.employees.sitesOf(employeeId),
      faces: await memory.stores.faces.verdicts(employeeId, punchIds),
    }),

    async save(employeeId, added, revision, version) {
      const latest = versions.get(employeeId) ?? 0;
      if (
        (version ?? latest) !== latest ||
        added.some(({ punch }) => punchesById.has(punch.id))
      ) {
        return false;
      }
      versions.set(employeeId, latest + 1);
      added.forEach(stored => punchesById.set(stored.punch.id, stored));
      punches.put(employeeId, added);
      days.remove(employeeId, day => revision.gone.dates.includes(day.date));
      days.put(employeeId, revision.days);
      states.remove(employeeId, ({ since }) =>
        revision.gone.stateTimes.includes(since),
      );
      states.put(employeeId, revision.states);
      const points = memory.stores.locations as MemoryLocationStore;
      revision.madePrivate.forEach(each =>
        points.deleteWithin(employeeId, each),
      );
      return true;
    },

    async setReview(punchId, review) {
      reviews.set(punchId, review);
    },

    async withdraw(punchIds, requestId) {
      for (const id of punchIds) {
        withdrawals.set(id, withdrawals.get(id) ?? requestId);
      }
    },

    withdrawnBy: async requestId =>
      [...withdrawals.keys()].filter(id => withdrawals.get(id) === requestId),

    days: async (employeeId, range) =>
      JSON.stringify(
        days.of(employeeId).filter(({ date }) => isWithin(date, range)),
      ),

    recentDays: async (employees, at) =>
      employees.map(({ id, from }) => {
        const latest = stateAt(id, at)?.date;
        return JSON.stringify(
          days.of(id).filter(({ date }) => date >= from || date === latest),
        );
      }),

    async timeline(employeeId, { from, to }) {
      const first = stateAt(employeeId, from);
      return {
        version: versions.get(employeeId) ?? 0,
        states: states
          .of(employeeId)
          .filter(
            each => each === first || (each.since > from && each.since <= to),
          ),
      };
    },
  };
  return store;
}
