import { enrollFace, verifyFace } from '@lerem/core/api/face';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { route } from '../http/route';
import { createCounter } from '../limits/counter';
import { enroll } from './enroll';
import { verify } from './verify';

export function faceRoutes(app: FastifyInstance, deps: Deps): void {
  const countPhoto = createCounter(
    deps.settings.recordsPerEmployee,
    'face photos',
    'day',
  );

  route(app, enrollFace, async ({ employee, photo }) => {
    countPhoto(employee.id, deps.now());
    await enroll(deps, employee.id, photo);
    // The photo is now the reference, which matches itself in full.
    return { score: 1 };
  });

  route(app, verifyFace, async ({ employee, photoForm, photo }) => {
    countPhoto(employee.id, deps.now());
    const { score, clearFace } = await verify(
      deps,
      employee.id,
      photoForm.punchId,
      photo,
    );
    return clearFace ? { score } : { score, code: 'no_clear_face' as const };
  });
}
