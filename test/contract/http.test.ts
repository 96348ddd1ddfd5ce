import { once } from 'node:events';
import { request } from 'node:http';
import { SERVER_TIME_HEADER } from '@lerem/core/api/endpoint';
import { enrollFace } from '@lerem/core/api/face';
import { getHealth } from '@lerem/core/api/health';
import { getMe } from '@lerem/core/api/me';
import { beginPasskeySignIn } from '@lerem/core/api/passkeys';
import { createRequest } from '@lerem/core/api/requests';
import { MINUTE } from '@lerem/core/time/units';
import { MAX_PHOTO_BYTES } from '@lerem/server/http/limits';
import { expect, it } from 'vitest';
import { describeContract } from '../support/contract';
import { readRouteTable } from '../support/route-table';
import { requestForm } from '../support/self-service';
import type { World } from '../support/world';

const { endpoints } = await readRouteTable();
const TIGHT = {
  CALLS_AT_ONCE: '2',
  CALLS_PER_EMPLOYEE: '3',
  SIGN_IN_CALLS_PER_IP: '1',
};

async function statusesFrom(world: World, ...forwardedFor: string[]) {
  const statuses = [];
  for (const addresses of forwardedFor) {
    const { status } = await fetch(world.url + beginPasskeySignIn.path, {
      method: 'POST',
      headers: { 'x-forwarded-for': addresses },
    });
    statuses.push(status);
  }
  return statuses;
}

describeContract('the API', world => {
  it.each([
    ['HEAD', '/health', 200],
    ['GET', '/openapi.json', 200],
    ['GET', '/me', 401],
    ['GET', '/metrics', 404],
    ['GET', '/push', 400],
    ['GET', '/requests/%zz', 400],
  ])('dates and protects its answer to %s %s', async (method, path, status) => {
    const answer = await fetch(world.url + path, { method });

    expect(answer.status).toBe(status);
    expect(Object.fromEntries(answer.headers)).toMatchObject({
      [SERVER_TIME_HEADER]: String(world.clock.now()),
      'cache-control': 'no-store',
      'content-type': 'application/json; charset=utf-8',
      'x-content-type-options': 'nosniff',
    });
  });

  it('describes every endpoint in OpenAPI', async () => {
    const { paths } = await (await fetch(`${world.url}/openapi.json`)).json();

    for (const [name, { method, path, access }] of endpoints) {
      const call = paths[path.replace(':id', '{id}')][method.toLowerCase()];
      expect(call.security, name).toHaveLength(access === 'public' ? 0 : 1);
    }
    expect(paths['/history'].get.parameters).toMatchObject([
      { in: 'query', name: 'month', required: true },
    ]);
    const { requestBody, responses } = paths['/face/verify'].post;
    expect(requestBody.content['multipart/form-data'].schema.required).toEqual([
      'punchId',
      'photo',
    ]);
    expect(responses[200].content['application/json'].schema.required).toEqual([
      'score',
    ]);
    expect(JSON.stringify(paths['/sync/punches'].post.requestBody)).toContain(
      'deviceTime',
    );
  });

  it('lets a stalled upload hold up only its sender, until it is cut off', async () => {
    const [slow, colleague] = [await world.hire(), await world.hire()];
    const { accessToken } = await world.tokensFor(slow.email);
    const upload = request(world.url + enrollFace.path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': MAX_PHOTO_BYTES,
      },
    });
    upload.write(
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc',
    );
    const hasRoom = () =>
      world.app.gates
        .photoBytes(async () => true, { weight: 1, owner: slow.id })
        .catch(() => false);

    await expect.poll(hasRoom).toBe(false);
    expect(await slow.refusal(enrollFace)).toBe('unavailable');
    expect(await colleague.refusal(enrollFace)).toBe('invalid_input');

    await once(upload.destroy(), 'error');
    await expect.poll(() => slow.refusal(enrollFace)).toBe('invalid_input');
  });
});

describeContract(
  'the API at its limits',
  world => {
    it('refuses at once what it has no room for, and finishes the rest', async () => {
      const me = await world.hire();
      const send = () => me.send(createRequest, requestForm());

      const { replies, first } = await world.deps.db.forEmployee(
        me.id,
        async () => {
          const waiting = [send(), send(), send()];
          return {
            replies: Promise.all(waiting),
            first: await Promise.race(waiting),
          };
        },
      );

      expect(first).toMatchObject({ status: 503, code: 'unavailable' });
      expect(Number(first.headers.get('retry-after'))).toBeGreaterThanOrEqual(
        5,
      );
      expect((await replies).map(reply => reply.status).sort()).toEqual([
        200, 200, 503,
      ]);
      expect(await world.nobody.call(getHealth)).toEqual({ status: 'ok' });
    });

    it('limits each employee’s calls in a minute', async () => {
      const [eager, colleague] = [await world.hire(), await world.hire()];
      for (let calls = 0; calls < 3; calls++) {
        await eager.call(getMe);
      }

      expect(await eager.refusal(getMe)).toBe('rate_limited');
      expect((await colleague.send(getMe)).status).toBe(200);
      world.clock.advance(MINUTE);
      expect((await eager.send(getMe)).status).toBe(200);
    });

    it('does not believe a caller who names another IP address', async () => {
      expect(await statusesFrom(world, '192.0.2.1', '192.0.2.2')).toEqual([
        200, 429,
      ]);
    });
  },
  TIGHT,
);

describeContract(
  'the API behind a trusted proxy',
  world => {
    it('takes the address that the proxy added, not one that the caller made up', async () => {
      expect(
        await statusesFrom(
          world,
          '192.0.2.1',
          '192.0.2.2',
          '192.0.2.3, 192.0.2.1',
        ),
      ).toEqual([200, 200, 429]);
    });
  },
  { ...TIGHT, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' },
);
