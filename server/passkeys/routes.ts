import {
  beginAddPasskey,
  beginPasskeySignIn,
  finishAddPasskey,
  finishPasskeySignIn,
  listPasskeys,
  removePasskey,
} from '@lerem/core/api/passkeys';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';
import { route } from '../http/route';
import { beginAdding, finishAdding } from './add';
import { beginSignIn, finishSignIn } from './sign-in';

export function passkeyRoutes(app: FastifyInstance, deps: Deps): void {
  const { auth, passkeys } = deps.db;

  route(app, beginPasskeySignIn, ({ request }) =>
    beginSignIn(deps, request.ip),
  );

  route(app, finishPasskeySignIn, ({ body }) => finishSignIn(deps, body));

  route(app, beginAddPasskey, ({ employee }) => beginAdding(deps, employee));

  route(app, finishAddPasskey, ({ employee, body }) =>
    finishAdding(deps, employee, body),
  );

  route(app, listPasskeys, async ({ employee }) => ({
    passkeys: await passkeys.of(await auth.subjectFor(employee.email)),
  }));

  route(app, removePasskey, async ({ employee, params }) => {
    const subject = await auth.subjectFor(employee.email);
    if (!(await passkeys.remove(subject, params.id))) {
      throw new ApiError('not_found', 'There is no such passkey.');
    }
    return {};
  });
}
