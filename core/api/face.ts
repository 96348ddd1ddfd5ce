import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, nothing } from './fields';

export const MATCH_SCORE = 0.8;

export function isFaceMatch(score: number): boolean {
  return score >= MATCH_SCORE;
}

export const enrollFace = endpoint({
  method: 'POST',
  path: '/face/enroll',
  access: 'employee',
  photoForm: nothing,
  response: z.object({ score: z.number() }),
});

export const verifyFace = endpoint({
  method: 'POST',
  path: '/face/verify',
  access: 'employee',
  photoForm: z.object({ punchId: id }),
  response: z.object({
    score: z.number(),
    code: z.literal('no_clear_face').optional(),
  }),
});
