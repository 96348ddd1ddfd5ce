import { MATCH_SCORE } from '@lerem/core/api/face';
import type { Embedding } from './matcher';

/** About one stranger in 8,000 reaches this. */
const MATCH_COSINE = 0.45;

export function cosine(a: Embedding, b: Embedding): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) {
    sum += (a[index] ?? 0) * (b[index] ?? 0);
  }
  return sum;
}

/** Rises from 0 to 1 along two straight lines that meet at the threshold. */
export function toScore(similarity: number): number {
  const score =
    similarity < MATCH_COSINE
      ? MATCH_SCORE * (similarity / MATCH_COSINE)
      : MATCH_SCORE +
        ((1 - MATCH_SCORE) * (similarity - MATCH_COSINE)) / (1 - MATCH_COSINE);
  return Math.min(Math.max(score, 0), 1);
}
