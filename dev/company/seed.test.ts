import { describe, expect, onTestFinished, test } from 'vitest';
import { getHistory, getSharing } from '@lerem/core/api/attendance';
import { getRequestEvidence } from '@lerem/core/api/corrections';
import { listLeave } from '@lerem/core/api/leave';
import { getMe } from '@lerem/core/api/me';
import { listNotifications } from '@lerem/core/api/notifications';
import { getPayslipFile, listPayslips } from '@lerem/core/api/payslips';
import { listRequests } from '@lerem/core/api/requests';
import { getTeamBoard, SITUATIONS } from '@lerem/core/api/team';
import { trustFlag } from '@lerem/core/attendance/model';
import { addMonths, monthOf } from '@lerem/core/time/dates';
import { DAY, HOUR, MINUTE, toIso } from '@lerem/core/time/units';
import { PDFDocument } from 'pdf-lib';
import { startWorld, type ServerKind } from '../../test/support/world';
import { catchUp } from './attendance';
import { CREW, LOGINS, PEOPLE } from './people';
import { seedCompany } from './seed';

async function openDemo(kind: ServerKind, instant: string) {
  const world = await startWorld(kind);
  onTestFinished(world.close);
  world.clock.set(instant);
  const open = () => ({
    ...world.deps,
    hr: world.hr,
    openedAt: world.clock.now(),
  });
  const demo = open();
  await seedCompany(demo);

  const as = (login: keyof typeof LOGINS) => world.signIn(LOGINS[login].email);
  const board = async () =>
    (await (await as('dara')).call(getTeamBoard)).members;
  async function daysOf(login: keyof typeof LOGINS) {
    const client = await as(login);
    const thisMonth = monthOf(toIso(world.clock.now() + 3 * HOUR));
    const months = await Promise.all(
      [-2, -1, 0].map(ago =>
        client.call(getHistory, {
          query: { month: addMonths(thisMonth, ago) },
        }),
      ),
    );
    return months.flatMap(({ days }) => days);
  }
  return { world, demo, open, as, board, daysOf };
}

const distinct = (values: readonly string[]) => [...new Set(values)].sort();

describe('the demo company', () => {
  test.for([
    ['postgres', '2027-03-09T10:20:00+03:00'],
    ['memory', '2027-01-01T00:00:20+03:00'],
    ['memory', '2027-12-31T23:57:00+03:00'],
    ['memory', '2027-07-10T16:30:00+03:00'],
  ] as const)(
    'shows everything on %s when opened at %s',
    async ([kind, instant]) => {
      const { as, board, daysOf } = await openDemo(kind, instant);
      const shilan = await as('shilan');

      const members = await board();
      const member = (name: string) => members.find(each => each.name === name);
      expect(distinct(members.map(each => each.situation))).toEqual(
        distinct(SITUATIONS),
      );
      expect(member(LOGINS.shilan.name)?.state).toBe('off');
      expect(member(LOGINS.omar.name)?.state).toBe('on_shift');
      expect(member(LOGINS.karwan.name)?.sharedFace).toBe(true);
      expect(members.filter(each => each.sharedFace)).toHaveLength(2);
      expect((await (await as('roza')).call(getMe)).faceEnrolled).toBe(false);

      const flagged = (await daysOf('karwan')).flatMap(day => day.punches);
      expect(distinct(flagged.flatMap(punch => punch.flags))).toEqual(
        distinct(trustFlag.options),
      );

      const days = await daysOf('shilan');
      expect(days.length).toBeGreaterThan(35);
      expect(days.filter(day => day.corrected)).toHaveLength(1);
      const { spans } = await shilan.call(getSharing, {
        query: { date: days.at(-1)!.date },
      });
      expect(spans.length).toBeGreaterThan(0);

      const leave = (await shilan.call(listLeave)).requests;
      const { requests } = await shilan.call(listRequests);
      for (const list of [leave, requests]) {
        expect(distinct(list.map(each => each.status))).toHaveLength(4);
        expect(list.some(each => each.attachmentId)).toBe(true);
      }
      const dispute = requests.find(
        each => each.correction && each.status === 'pending',
      )!;
      const evidence = await shilan.call(getRequestEvidence, {
        params: dispute,
      });
      expect(evidence.photos).toHaveLength(1);

      for (const reader of [shilan, await as('dara')]) {
        const times = (await reader.call(listNotifications)).notifications
          .filter(each => each.kind !== 'payslip_published')
          .map(each => each.createdAt);
        expect(times).toEqual(times.toSorted().reverse());
      }

      const { payslips } = await shilan.call(listPayslips);
      const file = await shilan.send(getPayslipFile, { params: payslips[0] });
      expect((await PDFDocument.load(file.body as Buffer)).getPageCount()).toBe(
        1,
      );
    },
  );

  test.for(['postgres', 'memory'] as const)(
    'has gone on working when it is opened days later on %s',
    async kind => {
      const { world, open, board, daysOf } = await openDemo(
        kind,
        '2027-06-07T10:20:00+03:00',
      );
      world.clock.advance(9 * DAY + 9 * HOUR);
      await catchUp(open(), PEOPLE);

      const members = await board();
      for (const { name, plays } of CREW.filter(
        each => each.plays !== 'on_leave',
      )) {
        expect(members.find(each => each.name === name)?.situation).toBe(plays);
      }
      const days = await daysOf('shilan');
      expect(days.at(-1)?.date).toBe('2027-06-16');

      await catchUp(open(), PEOPLE);
      expect(await daysOf('shilan')).toEqual(days);
    },
  );

  test('has colleagues who move while it runs', async () => {
    const { world, demo, board } = await openDemo(
      'memory',
      '2027-06-07T10:20:00+03:00',
    );
    const pointOnSite = async () =>
      (await board()).find(each => each.situation === 'on_site')?.point;
    const before = await pointOnSite();
    world.clock.advance(MINUTE);
    await catchUp(demo, CREW);

    const after = await pointOnSite();
    expect(after?.recordedAt).toBe(toIso(world.clock.now()));
    expect(after?.lat).not.toBe(before?.lat);
  });
});
