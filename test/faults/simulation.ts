import { randomUUID } from 'node:crypto';
import { getHistory } from '@lerem/core/api/attendance';
import { enrollFace } from '@lerem/core/api/face';
import type { Day } from '@lerem/core/attendance/model';
import { punchesOf } from '@lerem/core/sync/merge';
import { monthOf } from '@lerem/core/time/dates';
import { DAY, toMs } from '@lerem/core/time/units';
import { portrait } from '../../dev/portraits/portraits';
import { selectMonthDays } from '../../src/redux/month-days';
import { createHandset } from '../fakes/handset';
import { startNetwork, type NetworkCall } from '../fakes/network';
import type { Device } from '../../src/types/device';
import { createClient } from '../support/client';
import { badNetwork } from './bad-network';
import { seededChance } from './chance';
import type { Cluster } from './cluster';
import { compare, minutesByDate } from './diary';
import { LONGEST_GAP_MS, startEmployee } from './employee';

const SITE = { lat: 36.19, lng: 44.01 };
const PHONES_AT_ONCE = 4;

export interface Plan {
  seed: string;
  employees: number;
  punchesEach: number;
  /** What befalls the servers. They take turns, one every `punchesPerOutage`. */
  outages: Record<string, () => Promise<unknown>>;
  punchesPerOutage: number;
  /** Breaks a safeguard from outside, to show that the run would notice. */
  sabotage?: {
    device?(device: Device): Device;
    call?(call: NetworkCall): NetworkCall;
  };
}

/** Employees punch through every fault; then their diaries are held against the records. */
export async function simulate(cluster: Cluster, plan: Plan) {
  const faults: Record<string, number> = {};
  const count = (fault: string) => (faults[fault] = (faults[fault] ?? 0) + 1);
  const findings = {
    punches: 0,
    lost: 0,
    doubled: 0,
    wrongOnServer: 0,
    wrongOnPhone: 0,
    leftOnPhone: 0,
  };
  const crashes: string[] = [];
  const outages = Object.entries(plan.outages);
  let outage: Promise<unknown> = Promise.resolve();
  let tries = 0;

  async function work({ employee }: Participant) {
    while (employee.diary.length < plan.punchesEach) {
      const [name, strike] =
        outages[(++tries / plan.punchesPerOutage) % outages.length] ?? [];
      if (name && strike) {
        count(name);
        outage = outage.then(strike);
      }
      await employee.punchOnce();
    }
  }

  for (let first = 0; first < plan.employees; first += PHONES_AT_ONCE) {
    const length = Math.min(PHONES_AT_ONCE, plan.employees - first);
    const group = await Promise.all(
      Array.from({ length }, (_, index) =>
        join(
          cluster,
          { ...plan, seed: `${plan.seed} ${first + index}` },
          count,
        ),
      ),
    );
    try {
      await Promise.all(group.map(work));
      await outage;
      for (const participant of group) {
        const own = await audit(cluster, participant);
        (Object.keys(own) as (keyof typeof own)[]).forEach(
          key => (findings[key] += own[key]),
        );
        crashes.push(
          ...participant.handset.crashes.map(error => String(error.stack)),
        );
      }
    } finally {
      group.forEach(({ leave }) => leave());
    }
  }
  return { ...findings, crashes, faults };
}

type Participant = Awaited<ReturnType<typeof join>>;

async function join(
  cluster: Cluster,
  { seed, punchesEach, sabotage }: Plan,
  count: (fault: string) => void,
) {
  const name = randomUUID();
  const email = `${name}@acme.example`;
  const siteIds = [await cluster.hr.addSite({ name, ...SITE, radiusM: 100 })];
  await cluster.hr.addEmployee({
    name,
    email,
    timezone: 'Asia/Baghdad',
    siteIds,
  });
  await (
    await clientFor(cluster, email)
  ).call(enrollFace, { photo: await portrait(1) });

  const network = await startNetwork(cluster.nextUrl);
  const today = Date.now() - (Date.now() % DAY);
  const handset = createHandset(
    network.url,
    today - punchesEach * LONGEST_GAP_MS,
  );
  const faults = badNetwork(
    handset.clock,
    seededChance(`${seed} network`),
    count,
  );
  const employee = await startEmployee({
    handset,
    tokens: await cluster.tokensFor(email),
    site: SITE,
    faces: { own: await portrait(1, 2), other: await portrait(2) },
    chance: seededChance(seed),
    count,
    alter: sabotage?.device,
  });
  network.route = call => faults.route(sabotage?.call?.(call) ?? call);

  function leave() {
    employee.app().kill();
    network.close();
  }
  return { email, handset, employee, faults, leave };
}

async function audit(
  cluster: Cluster,
  { email, handset, employee, faults }: Participant,
) {
  await faults.mend();
  await employee.catchUp();
  const { store, account } = employee.app();
  const client = await clientFor(cluster, email);
  const expected = minutesByDate(employee.diary);
  const onServer: Day[] = [];
  const onPhone: Day[] = [];
  for (const month of new Set(Array.from(expected.keys(), monthOf))) {
    onServer.push(
      ...(await client.call(getHistory, { query: { month } })).days,
    );
    onPhone.push(
      ...(selectMonthDays(
        store.getState(),
        month,
        account().ledger.localPunches.get(),
      ) ?? []),
    );
  }
  const wrongDates = (days: Day[]) =>
    Array.from(expected).filter(
      ([date, minutes]) =>
        days.find(day => day.date === date)?.totalMinutes !== minutes,
    ).length;

  return {
    punches: employee.diary.length,
    ...compare(
      employee.diary,
      punchesOf(onServer).map(({ kind, deviceTime }) => ({
        kind,
        at: toMs(deviceTime),
      })),
    ),
    wrongOnServer: wrongDates(onServer),
    wrongOnPhone: wrongDates(onPhone),
    leftOnPhone: account().syncView.get().pendingCount + handset.photos.size,
  };
}

async function clientFor(cluster: Cluster, email: string) {
  return createClient(
    cluster.nextUrl(),
    (await cluster.tokensFor(email)).accessToken,
  );
}
