import type { Deps } from '../deps';
import type { Embedding } from './matcher';
import type { Reference } from './store';

export type FaceDeps = Pick<Deps, 'db' | 'faceMatcher' | 'now'>;

/**
 * A reference's embedding under the present weights, derived again from its
 * photo when they have changed. Null if they see no clear face in it.
 */
export async function currentEmbedding(
  { db, faceMatcher }: FaceDeps,
  reference: Reference,
): Promise<Embedding | null> {
  const { modelHash } = faceMatcher;
  if (reference.modelHash === modelHash) {
    return reference.embedding;
  }
  const photo = await db.faces.referencePhoto(reference.employeeId);
  const embedding = photo && (await faceMatcher.readPunch(photo)).embedding;
  if (embedding) {
    await db.faces.updateEmbedding({ ...reference, embedding, modelHash });
  }
  return embedding;
}
