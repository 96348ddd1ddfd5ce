import {
  refreshTokens,
  requestCode,
  signOut,
  verifyCode,
} from '@lerem/core/api/auth';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { route } from '../http/route';
import { sendCode, signInWithCode } from './codes';
import { endSession, refreshSession } from './sessions';

export function authRoutes(app: FastifyInstance, deps: Deps): void {
  route(app, requestCode, async ({ body, request }) => {
    await sendCode(deps, body, request.ip);
    return {};
  });

  route(app, verifyCode, ({ body, request }) =>
    signInWithCode(deps, body, request.ip),
  );

  route(app, refreshTokens, ({ body }) =>
    refreshSession(deps, body.refreshToken),
  );

  route(app, signOut, async ({ body }) => {
    await endSession(deps, body.refreshToken);
    return {};
  });
}
