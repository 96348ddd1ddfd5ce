import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@lerem/core/api/endpoint';
import { enrollFace } from '@lerem/core/api/face';
import { id as uuid } from '@lerem/core/api/fields';
import { beforeAll, describe, expect, it } from 'vitest';
import { portrait } from '../../dev/portraits/portraits';
import {
  hireBusyEmployee,
  readEverything,
  type BusyEmployee,
} from '../support/busy-employee';
import { createClient, type Client } from '../support/client';
import { describeContract } from '../support/contract';
import { readRouteTable } from '../support/route-table';
import { fieldsOf, sampleInput, withField } from '../support/sample-input';

const { endpoints, undeclared } = await readRouteTable();
const photo = await portrait(4);

// Reads come first, since an intruder's own new rows may echo the ids they sent.
const guarded = endpoints
  .filter(([, { access }]) => access !== 'public')
  .sort(
    ([, a], [, b]) => Number(b.method === 'GET') - Number(a.method === 'GET'),
  );
const aboutOneRow = guarded.filter(([, endpoint]) => endpoint.params);

const asText = (body: unknown) =>
  Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);

it('leaves only these routes open to anyone', () => {
  const open = endpoints.filter(([, { access }]) => access === 'public');

  expect([...undeclared, ...open.map(([name]) => name)].sort()).toEqual([
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /health',
    'GET /openapi.json',
    'GET /push',
    'POST /auth/code/request',
    'POST /auth/code/verify',
    'POST /auth/passkey/options',
    'POST /auth/passkey/verify',
    'POST /auth/refresh',
    'POST /auth/sign-out',
  ]);
});

describeContract('access to one employee’s data', world => {
  let victim: BusyEmployee;
  let before: Record<string, unknown[]>;
  let outsiders: Client[];
  const intruders: Client[] = [];

  /** Inputs with `id` in each place where one can go. With no id, one plain input. */
  function probes(endpoint: Endpoint, id?: string) {
    const full = () =>
      sampleInput(endpoint, { leaveTypeId: victim.leaveTypeId });
    // A made-up cursor, attachment or punch would end the call early.
    const plain = (corrects = false) => {
      const { query, body, ...rest } = full();
      return {
        ...rest,
        query: { ...query, cursor: undefined },
        body: {
          ...body,
          attachmentId: undefined,
          type: corrects ? 'attendance_correction' : 'expense',
          correction: corrects ? body.correction : undefined,
        },
      };
    };
    const aimed = fieldsOf(full())
      .filter(([, value]) => uuid.safeParse(value).success)
      .map(([path]) => withField(plain(path.includes('correction')), path, id));
    return (id ? aimed : [plain()]).map(input => ({ ...input, photo }));
  }

  beforeAll(async () => {
    victim = await hireBusyEmployee(world);
    const { siteIds, leaveTypeId } = victim;
    const managerId = victim.manager.id;
    const leaver = await world.hire({ managerId, isManager: true });
    await world.hr.updateEmployee(leaver.id, { active: false });
    const stranger = await world.signIn('stranger@acme.example');
    outsiders = [
      world.nobody,
      createClient(world.url, 'forged'),
      leaver,
      stranger,
    ];

    for (const role of [{ managerId }, { isManager: true }]) {
      const intruder = await world.hire({ ...role, siteIds });
      const employeeId = intruder.id;
      const shift = {
        date: '2027-03-07',
        startTime: '08:00',
        endTime: '16:00',
      };
      await world.hr.addShifts([{ ...shift, employeeId, siteId: siteIds[0] }]);
      await world.hr.setBalance({
        employeeId,
        leaveTypeId,
        year: 2027,
        entitledDays: 9,
      });
      await intruder.call(enrollFace, {
        photo: await portrait(4 + intruders.length),
      });
      intruders.push(intruder);
    }
    before = await readEverything({ ...victim, manager: victim.me }, guarded);
  });

  it('has data on every route that a leak would show', async () => {
    const answers = await readEverything(victim, guarded);

    expect(Object.keys(answers).filter(name => !answers[name].length)).toEqual(
      [],
    );
    for (const secret of victim.secrets) {
      expect(asText(answers)).toContain(secret);
    }
  });

  it.each(aboutOneRow)(
    '%s answers an intruder as if the row did not exist',
    async (name, endpoint) => {
      const isPersonal = /payslips|notifications|passkeys/.test(name);
      for (const intruder of [
        ...intruders,
        ...(isPersonal ? [victim.manager] : []),
      ]) {
        const ask = (id: string) =>
          intruder.send(endpoint, probes(endpoint, id)[0]);
        const absent = await ask(randomUUID());

        expect(absent.code).toMatch(/^(not_found|forbidden)$/);
        for (const id of victim.ids) {
          expect((await ask(id)).body).toEqual(absent.body);
        }
      }
    },
  );

  describe.each(guarded)('%s', (_, endpoint) => {
    it('is closed to nobody, a forger, a leaver and a stranger', async () => {
      const [input] = probes(endpoint);

      expect(
        await Promise.all(outsiders.map(who => who.refusal(endpoint, input))),
      ).toEqual(['unauthorized', 'unauthorized', 'unauthorized', 'no_profile']);
    });

    it('shows nothing to a colleague or to another team’s manager', async () => {
      for (const intruder of intruders) {
        for (const id of [undefined, ...victim.ids]) {
          const unsent = [...victim.secrets, ...victim.ids].filter(
            text => text !== id,
          );
          for (const input of probes(endpoint, id)) {
            const { status, body } = await intruder.send(endpoint, input);

            expect(status).toBeLessThan(500);
            expect(unsent.filter(text => asText(body).includes(text))).toEqual(
              [],
            );
          }
        }
      }
    });
  });

  it('is unchanged by all that the intruders sent', async () => {
    const after = await readEverything(
      { ...victim, manager: victim.me },
      guarded,
    );

    expect(after).toEqual(before);
  });
});
