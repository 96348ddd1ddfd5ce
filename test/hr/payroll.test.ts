import { randomUUID } from 'node:crypto';
import { createLeave } from '@lerem/core/api/leave';
import { startHrCommands } from '@lerem/server/hr/commands';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { newsFor, sendRequest } from '../support/self-service';
import { OFFICE, openConsole } from './console';

let hr, siteId, leaveTypeId;
beforeAll(async () => {
  hr = await openConsole();
  siteId = await hr.world.hr.addSite({
    name: 'Office',
    ...OFFICE,
    radiusM: 100,
  });
  leaveTypeId = await hr.world.hr.addLeaveType({
    name: { en: 'Annual' },
    allowHalfDay: true,
  });
});
afterAll(() => hr.close());

const at = time => `2026-${time.replace(' ', 'T')}+03:00`;
async function hire(details = {}) {
  hr.world.clock.set(at('01-01 08:00'));
  const person = await hr.world.hire({ siteIds: [siteId], ...details });
  await hr.sql(`select open_leave_year(2026, 'Annual', 20)`);
  return person;
}
async function work(person, start, end, options = {}) {
  const id = await hr.punch(person, 'in', at(start), options);
  await hr.punch(person, 'out', at(end));
  return id;
}
const schedule = (person, start, end, first, last) =>
  hr.sql(
    `select assign_shifts($1, 'Office', 'Sun-Sat', $2, $3, $4, $5)`,
    person.email,
    start,
    end,
    `2026-${first}`,
    `2026-${last}`,
  );
const askLeave = (person, startDate, endDate, halfDay = false) =>
  person.call(createLeave, {
    body: { id: randomUUID(), leaveTypeId, startDate, endDate, halfDay },
  });
const approve = ({ id }) => hr.sql(`call decide_request('${id}', 'approved')`);
const daily = async (person, columns) =>
  (
    await hr.sql(
      `select ${columns} from daily_timesheet where email = $1 order by date`,
      person.email,
    )
  ).map(Object.values);
const reasons = async person =>
  (
    await hr.sql(
      'select reasons from review_list where email = $1 order by date, time',
      person.email,
    )
  ).map(row => row.reasons);

it('compares instants for late and absent, and excuses holidays and leave', async () => {
  const lana = await hire();
  await schedule(lana, '00:00', '08:00', '02-02', '02-07');
  await hr.sql(`select declare_holiday('2026-02-06', 'Holiday')`);
  await approve(await askLeave(lana, '2026-02-07', '2026-02-07', true));
  await work(lana, '02-01 23:55', '02-02 08:00');
  await work(lana, '02-03 00:05:59', '02-03 08:00');
  await work(lana, '02-04 00:06', '02-04 08:00');
  expect(
    await daily(
      lana,
      'scheduled_minutes, worked_minutes, late_minutes, absent_minutes, leave_days::float',
    ),
  ).toEqual([
    [0, 485, 0, 0, 0],
    [480, 0, 0, 0, 0],
    [480, 475, 0, 0, 0],
    [480, 474, 6, 0, 0],
    [480, 0, 0, 480, 0],
    [480, 0, 0, 0, 0],
    [480, 0, 0, 0, 0.5],
  ]);
});

it('excuses, and does not charge, a shift that is later put inside approved leave', async () => {
  const lana = await hire();
  await schedule(lana, '08:00', '16:00', '01-05', '01-05');
  await approve(await askLeave(lana, '2026-01-05', '2026-01-06'));
  await schedule(lana, '08:00', '16:00', '01-06', '01-07');
  expect(await daily(lana, 'absent_minutes, leave_days::float')).toEqual([
    [0, 1],
    [0, 0],
    [480, 0],
  ]);
});

it('holds minutes in doubt until HR accepts them or sets them aside', async () => {
  const omar = await hire();
  await schedule(omar, '08:00', '09:00', '03-03', '03-03');
  await approve(await askLeave(omar, '2026-03-03', '2026-03-03'));
  const mocked = await work(omar, '03-01 08:00', '03-01 09:00', {
    evidence: { mocked: true },
  });
  const rejected = await work(omar, '03-02 08:00', '03-02 09:00', {
    score: 0.1,
  });
  const onLeave = await work(omar, '03-03 08:00', '03-03 09:00');
  await work(omar, '03-04 01:00', '03-04 18:00');
  await hr.punch(omar, 'out', at('03-04 19:00'));
  await hr.punch(omar, 'in', at('03-05 08:00'));

  expect(await reasons(omar)).toEqual([
    'An app on the phone faked the position.',
    'The face did not match.',
    'It began work on a full day of leave.',
    'It ended more than 16 hours of work.',
    'There is no punch for it to pair with.',
    'No clock-out followed it.',
  ]);
  expect(await daily(omar, 'worked_minutes, held_minutes, unfinished')).toEqual(
    [
      [0, 60, false],
      [0, 0, false],
      [0, 60, false],
      [0, 1020, false],
      [0, 0, true],
    ],
  );

  await hr.sql(`call set_aside_punch('${mocked}')`);
  await hr.sql(`call accept_punch('${rejected}')`);
  await hr.sql(`call accept_punch('${onLeave}')`);
  expect(await reasons(omar)).toHaveLength(3);
  expect(
    await hr.sql(
      `select * from monthly_timesheet where email = $1`,
      omar.email,
    ),
  ).toMatchObject([
    {
      month: '2026-03',
      worked_minutes: 120,
      held_minutes: 1020,
      unfinished_days: 1,
    },
  ]);
});

it('never alters a closed month, and pays the difference once', async () => {
  const karwan = await hire({ name: '=HYPERLINK("x");@a' });
  const payroll = month =>
    hr.sql(
      `select line, for_month, worked_minutes from payroll($1) where email = $2`,
      month,
      karwan.email,
    );
  await work(karwan, '05-31 22:00', '06-01 06:10');
  await expect(payroll('2026-05')).rejects.toThrow('not closed yet');
  await hr.sql(`select close_month('2026-05')`);
  await expect(hr.sql(`select close_month('2026-05')`)).rejects.toThrow(
    'closed already',
  );

  await hr.sql(`select deactivate_employee($1)`, karwan.email);
  await hr.sql(
    `call correct_day('${karwan.email}', '2026-05-20', 'Gate log', 'in 23:00, out 1:00 next day')`,
  );
  expect(await payroll('2026-05')).toEqual([
    { line: 'timesheet', for_month: '2026-05', worked_minutes: 490 },
  ]);
  expect(await hr.sql('select month, worked_minutes from adjustments')).toEqual(
    [{ month: '2026-05', worked_minutes: 120 }],
  );

  await hr.sql(`select close_month('2026-06')`);
  await hr.sql(`select close_month('2026-07')`);
  expect(await payroll('2026-06')).toEqual([
    { line: 'adjustment', for_month: '2026-05', worked_minutes: 120 },
  ]);
  expect(await payroll('2026-07')).toEqual([]);
  expect(await hr.sql(`select employee from payroll('2026-05')`)).toEqual([
    { employee: `'=HYPERLINK("x");'@a` },
  ]);
});

it('moves no past day, nor its corrections, when the time zone changes', async () => {
  const dara = await hire();
  await schedule(dara, '08:00', '16:00', '08-02', '08-02');
  const clockIn = await work(dara, '08-02 08:00', '08-02 16:00');
  await hr.sql(
    `update employees set timezone = 'Asia/Tokyo' where id = $1`,
    dara.id,
  );
  expect(await daily(dara, 'date, worked_minutes, late_minutes')).toEqual([
    ['2026-08-02', 480, 0],
  ]);

  await hr.sql(
    `call correct_day('${dara.email}', '2026-08-02', 'Gate log', 'in 07:30', '{${clockIn}}')`,
  );
  expect(await daily(dara, 'date, worked_minutes')).toEqual([
    ['2026-08-02', 510],
  ]);
});

it('carries over unused days up to the limit, less those that are pending', async () => {
  const [rested, busy] = [await hire(), await hire()];
  await schedule(rested, '08:00', '16:00', '09-01', '09-18');
  await approve(await askLeave(rested, '2026-09-01', '2026-09-10'));
  await askLeave(rested, '2026-09-11', '2026-09-18');
  const newcomer = await hr.world.hire();
  await hr.sql(`select open_leave_year(2027, 'annual', 20, 5)`);
  const entitled = async ({ id }) =>
    (
      await hr.sql(
        'select entitled_days::float from balances where year = 2027 and employee_id = $1',
        id,
      )
    )[0].entitled_days;
  expect(await Promise.all([rested, busy, newcomer].map(entitled))).toEqual([
    22, 25, 20,
  ]);
});

it('lets no carried day be taken twice, however often the year is opened', async () => {
  const lana = await hire();
  await schedule(lana, '08:00', '16:00', '10-01', '10-16');
  for (const limit of [0, 3, 5, 5]) {
    await hr.sql(`select open_leave_year(2027, 'Annual', 20, $1)`, limit);
  }
  expect(
    await hr.sql(
      'select remaining_days::float as days from balances where email = $1 order by year',
      lana.email,
    ),
  ).toEqual([{ days: 15 }, { days: 25 }]);
  await expect(askLeave(lana, '2026-10-01', '2026-10-16')).rejects.toThrow(
    'insufficient_balance',
  );
});

it('gives no approved leave back when an old file is loaded, or a holiday declared', async () => {
  const omar = await hire();
  await schedule(omar, '08:00', '16:00', '11-01', '11-02');
  await approve(await askLeave(omar, '2026-11-01', '2026-11-02'));
  await expect(
    hr.sql(
      `insert into balance_file values ('email,leave type,year,entitled,used'), ($1)`,
      `${omar.email},Annual,2026,21,0`,
    ),
  ).rejects.toThrow('Row 2: It would lower the used days from 2 to 0');
  expect(
    await hr.sql(`select declare_holiday('2026-11-02', 'Holiday') as said`),
  ).toEqual([
    {
      said: expect.stringContaining(
        `still charges that day, for ${omar.email}.`,
      ),
    },
  ]);
});

it('says what a corrected day comes to, and adds no time twice', async () => {
  const dara = await hire();
  const late = await work(dara, '04-01 08:20', '04-01 16:00:30');
  const outcomeOf = async call => (await hr.sql(`call ${call}`))[0].outcome;
  const correct = remove =>
    outcomeOf(
      `correct_day('${dara.email}', '2026-04-01', 'Gate log', 'in 08:00, out 16:00', '{${remove}}')`,
    );

  expect(await correct('')).toMatch(
    /460 minutes for 2026-04-01. A clock-in there has no clock-out.$/,
  );
  expect(await correct(late)).toMatch(/480 minutes for 2026-04-01.$/);
  expect(await correct(late)).toMatch(/^Nothing changed/);
  await expect(outcomeOf(`accept_punch('${late}')`)).rejects.toThrow(
    'A correction removed that punch.',
  );
  expect(await daily(dara, 'worked_minutes, unfinished')).toEqual([
    [480, false],
  ]);
  expect(await reasons(dara)).toEqual([]);
});

it('warns of a manager who cannot act, and of a shift that ends the next day', async () => {
  const plain = await hire();
  const [added] = await hr.sql(
    `select add_employee('New', 'new@acme.example', 'UTC', 'Office', $1) as said`,
    plain.email,
  );
  expect(added.said).toContain(`Set is_manager for ${plain.email}`);
  expect(await schedule(plain, '08:00', '4:00', '04-05', '04-06')).toEqual([
    { assign_shifts: 'Added 2 shifts. They end the next day, at 04:00.' },
  ]);
});

it('warns that a leaver still has approved leave to come', async () => {
  const leaver = await hire();
  await schedule(leaver, '08:00', '16:00', '04-01', '04-07');
  await hr.sql(`select open_leave_year(2090, 'Annual', 20)`);
  await approve(await askLeave(leaver, '2090-01-01', '2090-01-01'));
  const [{ said }] = await hr.sql(
    'select deactivate_employee($1) as said',
    leaver.email,
  );
  expect(said).toContain('They have approved leave still to come');
});

it('runs a command that waited for a server once, when two start', async () => {
  const shilan = await hire();
  const { id } = await sendRequest(shilan);
  await hr.stopCommands();
  await hr.sql(`select queue_command('decide_request', $1)`, {
    requestId: id,
    decision: 'approved',
  });
  const stops = [1, 2].map(() =>
    startHrCommands(hr.owner, hr.world.deps, console),
  );
  await expect
    .poll(() => hr.sql('select status from commands order by id desc limit 1'))
    .toEqual([{ status: 'done' }]);
  await Promise.all(stops.map(stop => stop()));
  expect(await newsFor(shilan)).toMatchObject([
    { refId: id, status: 'approved' },
  ]);
});
