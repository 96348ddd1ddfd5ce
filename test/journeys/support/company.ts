import { randomUUID } from 'node:crypto';
import type { Browser } from 'playwright-core';
import { preview } from 'vite';
import { syncPunches, type CheckedPunch } from '@lerem/core/api/attendance';
import { enrollFace, verifyFace } from '@lerem/core/api/face';
import type { PunchKind } from '@lerem/core/attendance/model';
import { toIso } from '@lerem/core/time/units';
import { dateInZone, instantInZone } from '@lerem/core/time/zones';
import { apiProxy } from '../../../dev/browser/vite-config';
import type { NewEmployee } from '../../../dev/company/hr-console';
import { PORTRAITS } from '../../../dev/company/people';
import { near, SITES, TIMEZONE } from '../../../dev/company/places';
import { freshPortrait, portrait } from '../../../dev/portraits/portraits';
import { startWorld, type Person } from '../../support/world';
import { openPhone, type PhoneOptions } from './open-phone';
import type { AssertEqual, Phone } from './phone';

/** A phone's clock creeps, so that punches keep their order and their minute. */
const CLOCK_RATE = 0.01;

export type Employee = Person & { portrait: number };

interface Hire extends Partial<NewEmployee> {
  /** Which drawn face is theirs. Each hire gets the next one. */
  portrait?: number;
  enrolled?: boolean;
}

interface Stage {
  browser: Browser;
  appFolder: string;
  assertEqual: AssertEqual;
}

/** The real server on a throw-away database, with one site, and phones to open. */
export async function startCompany({ browser, appFolder, assertEqual }: Stage) {
  const world = await startWorld('postgres');
  const pages = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: appFolder },
    preview: { host: 'localhost', port: 0, proxy: apiProxy(world.url) },
  });
  // Passkeys are bound to the origin of the page.
  const { origin } = new URL(pages.resolvedUrls!.local[0]!);
  world.deps.settings.publicUrl = origin;

  const site = { ...SITES.office, id: await world.hr.addSite(SITES.office) };
  const phones: Phone[] = [];
  const today = () => dateInZone(world.clock.now(), TIMEZONE);
  let clock = { time: world.clock.now(), setAt: Date.now(), rate: CLOCK_RATE };
  let hired = 0;

  async function moveClocks(time: number) {
    world.clock.set(time);
    clock = { ...clock, time, setAt: Date.now() };
    const running = phones.filter(phone => !phone.page.isClosed());
    await Promise.all(running.map(phone => phone.set({ clock })));
  }

  return {
    ...world,
    site,
    phones,
    today,

    /** Moves the server and every phone to a wall time (HH:mm) in Baghdad. */
    setTime: (time: string, date = today()) =>
      moveClocks(instantInZone(date, time, TIMEZONE)),

    advance: (ms: number) => moveClocks(world.clock.now() + ms),

    /** An employee of the site, enrolled unless told otherwise. */
    async hire({
      portrait: face = (hired++ % PORTRAITS) + 1,
      enrolled = true,
      ...details
    }: Hire = {}): Promise<Employee> {
      const person = await world.hire({ siteIds: [site.id], ...details });
      if (enrolled) {
        await person.call(enrollFace, { photo: await portrait(face, 2) });
      }
      return { ...person, portrait: face };
    },

    /** A punch by the API, as from another phone: now, on site, with their own face. */
    async punch(
      employee: Employee,
      kind: PunchKind,
      {
        portrait: face = employee.portrait,
        ...details
      }: Partial<CheckedPunch> & { portrait?: number } = {},
    ): Promise<string> {
      const punch = {
        id: randomUUID(),
        kind,
        deviceTime: toIso(world.clock.now()),
        ...near(site),
        ...details,
      };
      await employee.call(verifyFace, {
        photoForm: { punchId: punch.id },
        photo: await freshPortrait(face),
      });
      await employee.call(syncPunches, { body: { punches: [punch] } });
      return punch.id;
    },

    /** A fresh install on site with everything allowed, signed in unless told otherwise. */
    async open(
      holder: Pick<Employee, 'email' | 'portrait'> | null,
      options: PhoneOptions = {},
    ): Promise<Phone> {
      const phone = await openPhone(
        { browser, origin, world, assertEqual },
        holder,
        {
          clock,
          position: near(site),
          camera: holder ? { portrait: holder.portrait } : 'no_face',
          ...options,
        },
      );
      phones.push(phone);
      await phone.restart();
      return phone;
    },

    async close() {
      await Promise.all(phones.map(phone => phone.close()));
      await pages.close();
      await world.close();
    },
  };
}

export type Company = Awaited<ReturnType<typeof startCompany>>;
