import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../support/database';
import { startCluster, type Cluster } from './cluster';
import { forgettingIds, neverSavingPunches } from './sabotage';
import { simulate, type Plan } from './simulation';

vi.setConfig({ testTimeout: 600_000 });

let database: TestDatabase;
let cluster: Cluster;

beforeAll(async () => {
  database = await createTestDatabase();
  cluster = await startCluster(database.url);
});

afterAll(async () => {
  await cluster?.stop();
  await database.drop();
});

/** Calls race, so a small run may be lucky; twenty in a row will not be. */
async function notices(harm: 'lost' | 'doubled', sabotage: Plan['sabotage']) {
  const plan = {
    employees: 2,
    punchesEach: 8,
    outages: {},
    punchesPerOutage: 1,
    sabotage,
  };
  for (let run = 0; run < 20; run++) {
    if ((await simulate(cluster, { ...plan, seed: `${run}` }))[harm] > 0) {
      return true;
    }
  }
  return false;
}

it('loses and doubles no punch, and pays to the minute, through every fault', async () => {
  const { faults, ...findings } = await simulate(cluster, {
    seed: 'short',
    employees: 4,
    punchesEach: 30,
    outages: {
      'token expiries': cluster.expireTokens,
      'server kills': cluster.killAndReplaceServer,
    },
    punchesPerOutage: 50,
  });
  expect(findings).toEqual({
    punches: 120,
    lost: 0,
    doubled: 0,
    wrongOnServer: 0,
    wrongOnPhone: 0,
    leftOnPhone: 0,
    crashes: [],
  });
  expect(Object.keys(faults)).toHaveLength(8);
});

it('finds doubled punches when resends are not recognised', async () => {
  expect(await notices('doubled', { call: forgettingIds() })).toBe(true);
});

it('finds lost punches when they are sent without being saved', async () => {
  expect(await notices('lost', { device: neverSavingPunches })).toBe(true);
});
