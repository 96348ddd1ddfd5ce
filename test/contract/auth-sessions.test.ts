import { refreshTokens, signOut, type Tokens } from '@lerem/core/api/auth';
import { getMe } from '@lerem/core/api/me';
import { DAY, HOUR } from '@lerem/core/time/units';
import { deleteExpiredSignIns } from '@lerem/server/auth/jobs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createClient } from '../support/client';
import { describeContract } from '../support/contract';

describeContract('a session', world => {
  const refresh = (body: Tokens) => world.nobody.call(refreshTokens, { body });
  const tryRefresh = async (body: Tokens) =>
    (await world.nobody.send(refreshTokens, { body })).status;
  const tryAccess = async ({ accessToken }: Tokens) =>
    (await createClient(world.url, accessToken).send(getMe)).status;
  const setUp = (email: string) =>
    world.hr.addEmployee({ name: 'Late', email, timezone: 'Asia/Baghdad' });

  async function signedIn() {
    const person = await world.hire();
    return { ...person, tokens: await world.tokensFor(person.email) };
  }

  it('needs a refresh after an hour, which changes both tokens', async () => {
    const { tokens } = await signedIn();
    world.clock.advance(HOUR - 1);
    expect(await tryAccess(tokens)).toBe(200);
    world.clock.advance(1);
    expect(await tryAccess(tokens)).toBe(401);

    const next = await refresh(tokens);

    expect(next.refreshToken).not.toBe(tokens.refreshToken);
    expect(await tryAccess(next)).toBe(200);
  });

  it('takes neither token in place of the other', async () => {
    const { accessToken, refreshToken } = (await signedIn()).tokens;
    const swapped = { accessToken: refreshToken, refreshToken: accessToken };

    expect([await tryAccess(swapped), await tryRefresh(swapped)]).toEqual([
      401, 401,
    ]);
  });

  it('outlasts any run of lost, doubled and late refreshes', async () => {
    const mishap = fc.constantFrom('lost', 'doubled', 'late', 'none');

    await fc.assert(
      fc.asyncProperty(fc.array(mishap, { maxLength: 6 }), async mishaps => {
        let { tokens } = await signedIn();
        for (const what of mishaps) {
          world.clock.advance(7 * DAY);
          const [next] = await Promise.all([
            refresh(tokens),
            what === 'doubled' && refresh(tokens),
          ]);
          if (what === 'late') {
            await refresh(tokens);
          }
          tokens = what === 'lost' ? tokens : next;
        }
        expect(await tryAccess(await refresh(tokens))).toBe(200);
      }),
      { seed: 19, numRuns: 20 },
    );
  });

  it('refuses a retired token that straggles in, and carries on', async () => {
    const { tokens } = await signedIn();
    const newest = await refresh(await refresh(tokens));

    expect(await tryRefresh(tokens)).toBe(401);
    expect(await tryAccess(newest)).toBe(200);
  });

  it('ends for a thief too once the owner shows a retired token', async () => {
    const { tokens } = await signedIn();
    const stolen = await refresh(await refresh(tokens));
    world.clock.advance(HOUR);

    expect(await tryRefresh(tokens)).toBe(401);
    expect(await tryRefresh(stolen)).toBe(401);
  });

  it('lasts while it is used, and ends after 90 idle days', async () => {
    const [idle, used] = [await signedIn(), await signedIn()];
    world.clock.advance(89 * DAY);
    const next = await refresh(used.tokens);
    world.clock.advance(2 * DAY);

    expect(await tryRefresh(idle.tokens)).toBe(401);
    await deleteExpiredSignIns(world.deps);
    expect(await tryRefresh(next)).toBe(200);
  });

  it('ends at sign-out on that phone alone, however often that is sent', async () => {
    const { email, tokens } = await signedIn();
    const otherPhone = await world.tokensFor(email);
    const next = await refresh(tokens);

    await world.nobody.call(signOut, { body: tokens });
    await world.nobody.call(signOut, { body: tokens });

    expect([await tryAccess(next), await tryRefresh(next)]).toEqual([401, 401]);
    expect(await tryAccess(otherPhone)).toBe(200);
  });

  it.each([{ active: false }, { email: 'renamed@acme.example' }])(
    'ends at once and for good when HR sets %o',
    async change => {
      const { id, email, tokens } = await signedIn();

      await world.hr.updateEmployee(id, change);
      expect([await tryAccess(tokens), await tryRefresh(tokens)]).toEqual([
        401, 401,
      ]);
      expect(await tryAccess(await world.tokensFor(email))).toBe(404);

      await world.hr.updateEmployee(id, { active: true, email });
      expect(await tryAccess(await world.tokensFor(email))).toBe(200);
      expect(await tryAccess(tokens)).toBe(401);
    },
  );

  it('survives HR retyping the same address', async () => {
    const { id, email, tokens } = await signedIn();

    await world.hr.updateEmployee(id, { email: ` ${email.toUpperCase()}` });

    expect(await tryAccess(tokens)).toBe(200);
  });

  it('has no profile until HR sets one up', async () => {
    const early = await world.signIn('early@acme.example');
    expect(await early.refusal(getMe)).toBe('no_profile');

    const id = await setUp('early@acme.example');

    expect(await early.call(getMe)).toMatchObject({ id });
  });

  it('does not pass to the next holder of an address', async () => {
    const leaver = await world.tokensFor('reception@acme.example');
    world.clock.advance(30 * DAY);
    const kept = await refresh(leaver);

    await setUp('reception@acme.example');
    const newcomer = await world.tokensFor('reception@acme.example');

    expect(await tryAccess(kept)).toBe(401);
    expect(await tryAccess(newcomer)).toBe(200);
  });
});
