import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { getHistory } from '@lerem/core/api/attendance';
import { SERVER_TIME_HEADER } from '@lerem/core/api/endpoint';
import { ERROR_STATUS, type ErrorCode } from '@lerem/core/api/errors';
import { enrollFace } from '@lerem/core/api/face';
import type { PunchKind } from '@lerem/core/attendance/model';
import { punchesOf } from '@lerem/core/sync/merge';
import { expect, onTestFinished } from 'vitest';
import { freshPortrait, portrait } from '../../dev/portraits/portraits';
import type { Device } from '../../src/types/device';
import type { Person, World } from '../support/world';
import { launchApp, quiet } from './app';
import { createHandset, type Handset } from './handset';
import { startNetwork, type Route } from './network';

export const ON_SITE = { lat: 36.19, lng: 44.01 };

export function metresNorth(metres: number) {
  return { ...ON_SITE, lat: ON_SITE.lat + metres / 111_195 };
}

/** Someone with the first portrait's face, and a site of 100 m to themselves. */
export async function hireOnSite(world: World, { enrolled = true } = {}) {
  const siteName = `Site ${randomUUID()}`;
  const siteId = await world.hr.addSite({
    name: siteName,
    ...ON_SITE,
    radiusM: 100,
  });
  const person = await world.hire({ siteIds: [siteId] });
  if (enrolled) {
    await person.call(enrollFace, { photo: await portrait(1) });
  }
  return { ...person, siteId, siteName };
}

export async function storedPunches(person: Person, month = '2027-03') {
  return punchesOf((await person.call(getHistory, { query: { month } })).days);
}

/** An answer in the API's own format. */
export function refusesWith(
  world: World,
  code: ErrorCode,
  status: number = ERROR_STATUS[code],
): Route {
  return () =>
    Response.json(
      { code, message: code },
      { status, headers: { [SERVER_TIME_HEADER]: String(world.clock.now()) } },
    );
}

interface Setup {
  prepare?(handset: Handset): void;
  alter?(device: Device): Device;
}

/** The app on a fake phone for one test, which fails if the app reports a bug. */
export async function openPhone(world: World, { prepare, alter }: Setup = {}) {
  const network = await startNetwork(() => world.url);
  const handset = createHandset(network.url, world.clock.now());
  prepare?.(handset);

  async function settle() {
    world.clock.set(Math.max(world.clock.now(), handset.clock.trueTime()));
    await quiet(handset);
  }

  const phone = {
    handset,
    network,
    settle,
    app: await launchApp(handset, alter),
    account: () => phone.app.account(),
    session: () => phone.app.services.session.state.get(),
    state: () => phone.account().ledger.status.get()?.state,
    sync: () => phone.account().syncView.get(),
    sharing: () => phone.account().tracker.status.get(),

    /** Time passes, here and on the server. */
    wait: (ms: number) => handset.clock.advance(ms, settle),

    async sleep(ms: number) {
      handset.clock.jump(ms);
      await settle();
    },

    async setConnected(connected: boolean) {
      handset.connected.set(connected);
      await settle();
    },

    async reopen() {
      handset.foreground.set(false);
      handset.foreground.set(true);
      await settle();
    },

    async relaunch(closedForMs = 0) {
      phone.app.kill();
      await phone.sleep(closedForMs);
      phone.app = await launchApp(handset, alter);
      await settle();
    },

    async signIn({ email }: Person) {
      await phone.app.services.session.begin(
        await world.tokensFor(email),
        email,
      );
      await settle();
    },

    async sendFix(fix: Parameters<Handset['sendFix']>[0] = ON_SITE) {
      handset.sendFix(fix);
      await settle();
    },

    /** A whole punch, up to its confirmation or refusal, and the sync after it. */
    async punch(kind: PunchKind, { place = ON_SITE, face = 1 } = {}) {
      const flow = await phone.app.openPunch(kind, place);
      await settle();
      await flow.capture(phone.app.camera(await freshPortrait(face)));
      flow.stop();
      await settle();
      return flow.state.get();
    },
  };

  onTestFinished(async () => {
    await setImmediate();
    phone.app.kill();
    network.close();
    expect(handset.crashes).toEqual([]);
  });
  return phone;
}

/** A new enrolled employee, signed in on their own phone. */
export async function employeeWithPhone(world: World, setup?: Setup) {
  const person = await hireOnSite(world);
  const phone = await openPhone(world, setup);
  await phone.signIn(person);
  return { person, phone, handset: phone.handset, network: phone.network };
}
