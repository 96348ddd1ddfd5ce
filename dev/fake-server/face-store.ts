import { randomUUID } from 'node:crypto';
import type { FaceStore, NewCheck, Reference } from '@lerem/server/face/store';
import type { Memory } from './memory';

export function memoryFaceStore(memory: Memory): FaceStore {
  const references = new Map<string, Reference & { jpeg: Buffer }>();
  const allowances = new Map<string, { employeeId: string; used: boolean }>();
  const checks = new Map<string, Map<string, NewCheck>>();
  const comparedIds = new Set<string>();
  let sharedFaces: string[][] = [];

  function checksOf(employeeId: string) {
    const own = checks.get(employeeId) ?? new Map<string, NewCheck>();
    checks.set(employeeId, own);
    return own;
  }
  const openAllowance = (employeeId: string) =>
    [...allowances.values()].find(
      allowance => allowance.employeeId === employeeId && !allowance.used,
    );
  const isPresent = ({ id, employeeId }: Reference) =>
    references.get(employeeId)?.id === id;

  async function isUnderReview(employeeId: string, punchId: string) {
    const { attendance, requests } = memory.stores;
    const [stored] = await attendance.punches([punchId]);
    const own = await requests.listOf(employeeId, undefined, Infinity);
    const isDisputed = own.some(
      ({ status, correction }) =>
        status === 'pending' &&
        (correction?.setAside.includes(punchId) ||
          correction?.refusedPunchId === punchId),
    );
    if (isDisputed || stored?.employeeId !== employeeId) {
      return isDisputed;
    }
    const { flags, faceStatus, placeFault, review, withdrawn } = stored.punch;
    const inDoubt =
      flags.length > 0 || faceStatus === 'rejected' || placeFault !== null;
    return inDoubt && !review && !withdrawn;
  }

  return {
    enrollment: async employeeId => ({
      faceEnrolled: references.has(employeeId),
      canReenroll: openAllowance(employeeId) !== undefined,
    }),
    async allowReenrollment(employeeId, requestId) {
      if (!allowances.has(requestId)) {
        allowances.set(requestId, { employeeId, used: false });
      }
    },
    reenrollmentUsed: async requestId =>
      allowances.get(requestId)?.used ?? false,
    async spendReenrollment(employeeId) {
      const allowance = openAllowance(employeeId);
      if (allowance) {
        allowance.used = true;
      }
    },

    reference: async employeeId => references.get(employeeId) ?? null,
    referencePhoto: async employeeId =>
      references.get(employeeId)?.jpeg ?? null,
    async setReference(employeeId, { photo, embedding, modelHash }) {
      references.set(employeeId, {
        id: randomUUID(),
        employeeId,
        embedding,
        modelHash,
        fingerprint: photo.fingerprint,
        jpeg: Buffer.from(photo.jpeg),
      });
      sharedFaces = sharedFaces.filter(pair => !pair.includes(employeeId));
    },
    async updateEmbedding(reference) {
      const present = references.get(reference.employeeId);
      if (present?.id === reference.id) {
        references.set(reference.employeeId, { ...present, ...reference });
      }
    },

    verdicts: async (employeeId, punchIds) =>
      [...new Set(punchIds)]
        .flatMap(punchId => checksOf(employeeId).get(punchId) ?? [])
        .map(({ punchId, score, clearFace, reused }) => ({
          punchId,
          score,
          clearFace,
          reused,
        })),
    async addCheck(employeeId, check) {
      checksOf(employeeId).set(check.punchId, { ...check });
    },
    async punchPhoto(employeeId, punchId) {
      const photo = checksOf(employeeId).get(punchId)?.photo;
      return photo ? Buffer.from(photo.jpeg) : null;
    },
    fingerprints: async (employeeId, { min, max }) =>
      [...checksOf(employeeId).values()]
        .flatMap(check => check.photo ?? [])
        .filter(({ brightness }) => brightness >= min && brightness <= max)
        .map(photo => photo.fingerprint),
    async deletePhotosBefore(instant, limit) {
      let deleted = 0;
      for (const [employeeId, own] of checks) {
        for (const check of own.values()) {
          if (
            deleted < limit &&
            check.photo &&
            check.checkedAt < instant &&
            !(await isUnderReview(employeeId, check.punchId))
          ) {
            delete check.photo;
            deleted++;
          }
        }
      }
      return deleted;
    },

    uncompared: async limit =>
      [...references.values()]
        .filter(({ id }) => !comparedIds.has(id))
        .slice(0, limit),
    referencesAfter: async (after, limit) =>
      [...references.values()]
        .filter(({ employeeId }) => employeeId > (after ?? ''))
        .sort((a, b) => (a.employeeId < b.employeeId ? -1 : 1))
        .slice(0, limit),
    async markCompared(compared) {
      compared.forEach(({ id }) => comparedIds.add(id));
    },
    async addSharedFace(pair) {
      if (pair.every(isPresent)) {
        sharedFaces.push(pair.map(({ employeeId }) => employeeId));
      }
    },
    withSharedFace: async employeeIds =>
      employeeIds.filter(id => sharedFaces.some(pair => pair.includes(id))),
  };
}
