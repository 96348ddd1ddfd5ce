import { getToday } from '@lerem/core/api/attendance';
import { refreshTokens } from '@lerem/core/api/auth';
import { HOUR } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { isDead, losesReply, only, works } from '../../../test/fakes/network';
import {
  employeeWithPhone,
  hireOnSite,
  openPhone,
  refusesWith,
  storedPunches,
} from '../../../test/fakes/test-phone';
import { describeOn } from '../../../test/support/contract';
import { sendCode, signInWithCode } from './code';
import { signInWithPasskey } from './passkeys';

const REFRESH = 'POST /auth/refresh';

describeOn('memory', 'the session', world => {
  async function codeFor(email: string) {
    const phone = await openPhone(world);
    const { services } = phone.app;
    await sendCode(services, email, 'en');
    const enter = (code: string, typed = email) =>
      services.attempt(() =>
        signInWithCode(services, services.session, { email: typed, code }),
      );
    return { phone, enter, code: await world.inbox.waitForCode(email) };
  }

  it('signs in with a pasted address and a code in Arabic digits', async () => {
    const { id, email } = await world.hire();
    const { phone, enter, code } = await codeFor(email);
    expect(await enter(code === '000000' ? '111111' : '000000')).toEqual({
      code: 'code_wrong',
    });
    await enter(
      code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]),
      ` \u200f${email.toUpperCase()} `,
    );
    expect(phone.session()).toMatchObject({
      status: 'signed_in',
      profile: { id },
    });
    expect(phone.handset.crashEmployeeId).toBe(id);
    expect([...phone.handset.stored.values()].join()).not.toContain(
      phone.account().client.tokens().accessToken,
    );
  });

  it('does not waste a code when the connection drops just after it', async () => {
    const { phone, enter, code } = await codeFor((await world.hire()).email);
    phone.network.route = only('GET /me', isDead);
    expect(await enter(code)).toEqual({ code: 'offline' });
    phone.network.route = works;
    await enter(code);
    expect(phone.session().status).toBe('signed_in');
  });

  it('waits for HR to set up a profile', async () => {
    await world.hire();
    const email = 'newcomer@acme.example';
    const { phone, enter, code } = await codeFor(email);
    await enter(code);
    expect(phone.session()).toEqual({ status: 'no_profile', email });
    await world.hr.addEmployee({
      name: 'Newcomer',
      email,
      timezone: 'Asia/Baghdad',
    });
    await phone.app.services.session.checkProfile();
    expect(phone.session().status).toBe('signed_in');
  });

  it('stays signed out when the passkey sheet is dismissed', async () => {
    const { services } = (await openPhone(world)).app;
    expect(
      await services.attempt(() =>
        signInWithPasskey(services, services.session),
      ),
    ).toEqual({ code: 'cancelled' });
  });

  it('refreshes once for all the calls that met a 401', async () => {
    const { phone, network } = await employeeWithPhone(world);
    await phone.sleep(2 * HOUR);
    await Promise.all(
      Array.from({ length: 6 }, () =>
        phone.account().client.call(getToday, {}),
      ),
    );
    await phone.relaunch();
    expect(network.callsTo(REFRESH)).toHaveLength(1);
  });

  it('signs nobody out when the reply to a refresh is lost', async () => {
    const { person, phone, network } = await employeeWithPhone(world);
    network.route = only(REFRESH, losesReply);
    await phone.relaunch(2 * HOUR);
    await phone.punch('in');
    network.route = works;
    await phone.relaunch(HOUR);
    expect(await storedPunches(person)).toMatchObject([
      { faceStatus: 'matched' },
    ]);
  });

  it('keeps the outbox through a refused refresh, and doubles nothing', async () => {
    const { person, phone, network } = await employeeWithPhone(world);
    network.route = only('POST /sync/punches', losesReply);
    await phone.punch('in');
    await phone.setConnected(false);
    await phone.punch('out');
    network.route = refusesWith(world, 'unauthorized');
    await phone.setConnected(true);
    expect(phone.session()).toEqual({
      status: 'signed_out',
      expiredEmail: person.email,
    });

    network.route = works;
    await phone.signIn(person);
    expect(await storedPunches(person)).toMatchObject([
      { kind: 'in' },
      { kind: 'out' },
    ]);
  });

  it('ends, and stops tracking, when HR deactivates the employee', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    await phone.punch('in');
    await world.hr.updateEmployee(person.id, { active: false });
    await phone.sendFix();
    expect(phone.session().status).toBe('signed_out');
    expect(handset.watchers.size).toBe(0);
  });

  it('leaves only the outbox behind, which waits for its owner', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    await phone.setConnected(false);
    await phone.punch('in');
    handset.documents.add('payslip.pdf');
    await phone.app.services.session.signOut();
    await phone.settle();
    expect(handset).toMatchObject({
      secret: null,
      keptAlive: false,
      crashEmployeeId: null,
    });
    expect(
      [handset.documents, handset.scheduled, handset.watchers].map(
        ({ size }) => size,
      ),
    ).toEqual([0, 0, 0]);
    expect(
      [...handset.stored].filter(entry => entry.join().includes(person.id)),
    ).toEqual([[expect.stringMatching(/^outbox/), expect.anything()]]);
    expect(phone.app.store.getState().api.queries).toEqual({});

    const colleague = await hireOnSite(world);
    await phone.setConnected(true);
    await phone.signIn(colleague);
    await phone.relaunch();
    expect([phone.state(), phone.sync().pendingCount]).toEqual(['off', 0]);
    expect(await storedPunches(colleague)).toEqual([]);

    await phone.app.services.session.signOut();
    await phone.signIn(person);
    expect(await storedPunches(person)).toMatchObject([
      { faceStatus: 'matched' },
    ]);
  });

  it('neither caches nor repeats one person’s late calls under the next', async () => {
    const { phone, handset, network } = await employeeWithPhone(world);
    const colleague = await hireOnSite(world);
    await phone.punch('in');
    await phone.setConnected(false);
    await phone.punch('break_start');

    const held: string[] = [];
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    network.route = async call => {
      const reply = await (
        call.name === 'GET /today' ? works : refusesWith(world, 'unauthorized')
      )(call);
      held.push(call.name);
      await released;
      return reply;
    };
    handset.connected.set(true);
    await expect
      .poll(() => held)
      .toEqual(expect.arrayContaining(['GET /today', 'POST /face/verify']));
    network.route = works;
    const { session } = phone.app.services;
    await session.signOut();
    await session.begin(
      await world.tokensFor(colleague.email),
      colleague.email,
    );
    release();
    await phone.settle();

    expect(phone.session()).toMatchObject({ profile: { id: colleague.id } });
    expect(phone.state()).toBe('off');
    expect(network.callsTo('POST /face/verify')).toHaveLength(2);
  });

  it('ends the session on the server too', async () => {
    const { phone } = await employeeWithPhone(world);
    const body = phone.account().client.tokens();
    await phone.app.services.session.signOut();
    await phone.settle();
    expect(await world.nobody.refusal(refreshTokens, { body })).toBe(
      'unauthorized',
    );
  });

  it('asks for a sign-in, and keeps the outbox, when its tokens are damaged', async () => {
    const { person, phone, handset } = await employeeWithPhone(world);
    await phone.setConnected(false);
    await phone.punch('in');
    handset.secret = '{"emplo';
    await phone.relaunch();
    expect(phone.session().status).toBe('signed_out');
    expect(handset.crashes.splice(0)).toHaveLength(1);
    await phone.setConnected(true);
    await phone.signIn(person);
    expect(await storedPunches(person)).toHaveLength(1);
  });

  it('does not resume with tokens that outlived a reinstall', async () => {
    const { phone, handset } = await employeeWithPhone(world);
    handset.stored.clear();
    await phone.relaunch();
    expect([phone.session().status, handset.secret]).toEqual([
      'signed_out',
      null,
    ]);
  });
});
