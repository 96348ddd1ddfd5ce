import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getHistory } from '@lerem/core/api/attendance';
import { enrollFace } from '@lerem/core/api/face';
import { createLeave, getBalances } from '@lerem/core/api/leave';
import { getMe } from '@lerem/core/api/me';
import { listPayslips } from '@lerem/core/api/payslips';
import { expect, it, onTestFinished } from 'vitest';
import { portrait } from '../../dev/portraits/portraits';
import { newsFor } from '../support/self-service';
import { openConsole } from './console';

const handbook = await readFile(
  new URL('../../docs/hr.md', import.meta.url),
  'utf8',
);
const blocks = (text, language) =>
  Array.from(
    text.matchAll(new RegExp(`\`\`\`${language}\n(.*?)\`\`\``, 'gs')),
    match => match[1],
  ).join('');
const idAfter = call => handbook.match(new RegExp(`${call}\\('(.*?)'`))[1];

it('runs a company with every statement in HR’s handbook', async () => {
  const hr = await openConsole();
  onTestFinished(hr.close);
  const unread = new Map(
    handbook
      .split('\n## ')
      .map(section => [section.split('\n')[0], blocks(section, 'sql')])
      .filter(([, sql]) => sql),
  );
  async function follow(heading) {
    const { stdout } = await hr.psql(unread.get(heading));
    unread.delete(heading);
    return stdout;
  }
  const save = (name, text) => writeFile(join(hr.folder, name), text);

  expect(await follow('Set up the company')).toContain('Added 174 shifts.');
  const shilan = await hr.world.signIn('shilan@example.com');
  const profile = await shilan.call(getMe);
  expect(profile).toMatchObject({
    name: 'شیلان عەزیز',
    managerName: 'Dara Karim',
  });
  expect(profile.sites.map(site => site.radiusM).sort()).toEqual([150, 250]);

  await save('employees.csv', blocks(handbook, 'csv'));
  await save(
    'shifts.csv',
    'email,site,date,start,end\nomar@example.com,Warehouse,2026-12-06,22:00,06:00\n',
  );
  await save(
    'balances.csv',
    'email,leave type,year,entitled\nomar@example.com,Annual,2026,7.5\n',
  );
  await follow('Load a spreadsheet');
  expect(
    await hr.sql(
      `select remaining_days from balances where employee = 'عمر صالح'`,
    ),
  ).toEqual([{ remaining_days: '7.50' }]);

  await save('shilan-2026-12.pdf', '%PDF-1.7\n%%EOF');
  await follow('Publish a payslip');
  expect((await shilan.call(listPayslips)).payslips).toMatchObject([
    { periodMonth: '2026-12', netPay: '1250000' },
  ]);

  const [{ leaveTypeId }] = (await shilan.call(getBalances)).balances;
  await shilan.call(createLeave, {
    body: {
      id: idAfter('decide_request'),
      leaveTypeId,
      startDate: '2026-12-13',
      endDate: '2026-12-14',
    },
  });
  expect(await follow('Decide requests')).toMatch(
    /Annual, 2026-12-13 to 2026-12-14, days: 2.*is approved.*Days given back: 2/s,
  );
  expect((await newsFor(shilan)).map(news => news.status)).toEqual([
    'cancelled',
    'approved',
    undefined,
  ]);

  await follow('Take back a payslip');
  expect((await shilan.call(listPayslips)).payslips).toEqual([]);
  expect(await newsFor(shilan)).toHaveLength(2);

  await shilan.call(enrollFace, { photo: await portrait(1) });
  await hr.punch(
    { ...shilan, id: profile.id },
    'in',
    '2026-12-06T08:20+03:00',
    { id: idAfter('accept_punch'), lat: 36.3 },
  );
  hr.world.clock.set('2026-12-08T09:00+03:00');
  expect(await follow('Review punches')).toContain(
    'It was made outside every site.',
  );
  expect(
    (await shilan.call(getHistory, { query: { month: '2026-12' } })).days,
  ).toMatchObject([{ totalMinutes: 480, corrected: true }]);

  await follow('Run payroll');
  expect(
    (await readFile(join(hr.folder, 'payroll-2026-12.csv'), 'utf8')).split(
      '\n',
    ),
  ).toEqual([
    '\ufeffpayroll_month,line,for_month,employee,email,scheduled_minutes,worked_minutes,held_minutes,break_minutes,late_minutes,absent_minutes,leave_days,unfinished_days,pending_corrections',
    '2026-12,timesheet,2026-12,Dara Karim,dara@example.com,11040,0,0,0,0,11040,0.0,0,0',
    '2026-12,timesheet,2026-12,شیلان عەزیز,shilan@example.com,11040,480,0,0,0,10560,0.0,0,0',
    '2026-12,timesheet,2026-12,عمر صالح,omar@example.com,480,0,0,0,0,480,0.0,0,0',
    '',
  ]);

  await follow('Faces and leavers');
  expect((await shilan.send(getMe)).status).toBe(401);
  const { rows } = await hr.owner.query(
    'select (select count(lat) from punches) + (select count(*) from private.face_references) as kept',
  );
  expect(rows).toEqual([{ kept: 0 }]);

  expect(await follow('Who changed what')).toMatch(
    /erase +\| face and location/,
  );
  expect(Array.from(unread.keys())).toEqual([]);
});
