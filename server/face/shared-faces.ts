import { toIso } from '@lerem/core/time/units';
import { currentEmbedding, type FaceDeps } from './reference';
import { cosine } from './score';
import type { Reference } from './store';

/**
 * Far stricter than a punch, because 10,000 employees make 50 million pairs.
 * The share of strangers who match is 0.012% at 0.45 and falls about fourfold
 * with each 0.04, which leaves fewer than ten such pairs here.
 */
export const SHARED_FACE_COSINE = 0.65;

/** Together, a few milliseconds of arithmetic between two queries. */
const NEW_FACES_AT_ONCE = 50;
const PAGE_SIZE = 200;

async function comparable(deps: FaceDeps, references: Reference[]) {
  const result: Reference[] = [];
  // One at a time, so that punches keep their place in the models' queue.
  for (const reference of references) {
    const embedding = await currentEmbedding(deps, reference);
    if (embedding) {
      result.push({ ...reference, embedding });
    }
  }
  return result;
}

async function compareWithEveryone(deps: FaceDeps, newFaces: Reference[]) {
  const { faces } = deps.db;
  let after: string | null = null;
  do {
    const page: Reference[] = await faces.referencesAfter(after, PAGE_SIZE);
    for (const other of await comparable(deps, page)) {
      for (const face of newFaces) {
        if (
          face.employeeId !== other.employeeId &&
          cosine(face.embedding, other.embedding) >= SHARED_FACE_COSINE
        ) {
          await faces.addSharedFace([face, other], toIso(deps.now()));
        }
      }
    }
    after = page.at(-1)?.employeeId ?? null;
  } while (after);
}

/** Notes each newly enrolled face that is also enrolled for someone else. */
export async function findSharedFaces(deps: FaceDeps): Promise<void> {
  const { faces } = deps.db;
  let batch = await faces.uncompared(NEW_FACES_AT_ONCE);
  while (batch.length > 0) {
    await compareWithEveryone(deps, await comparable(deps, batch));
    await faces.markCompared(batch);
    batch = await faces.uncompared(NEW_FACES_AT_ONCE);
  }
}
