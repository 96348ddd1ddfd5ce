import { decideRequest } from '@lerem/core/api/requests';
import { zoneNames } from '@lerem/core/time/zones';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { deciding, sendRequest } from '../support/self-service';
import { openConsole } from './console';

let hr, dara, lana;
beforeAll(async () => {
  hr = await openConsole();
  const [{ id }] = await hr.sql(
    `insert into sites (name, lat, lng, radius_m) values ('Office', 36.1911, 44.0092, 100), ('Yard', 36, 44, 100) returning id`,
  );
  dara = await hr.world.hire({
    name: 'Dara',
    email: 'dara@acme.example',
    isManager: true,
  });
  lana = await hr.world.hire({
    name: 'Lana',
    email: 'lana@acme.example',
    managerId: dara.id,
    siteIds: [id],
  });
  await hr.sql(
    `select assign_shifts('lana@acme.example', 'Office', 'Sun-Sat', '22:00', '06:00', '2090-01-01', '2090-01-03')`,
  );
  await hr.punch(lana, 'in', '2026-12-01T08:00+03:00');
});
afterAll(() => hr.close());

const shifts = (site, days, first) =>
  `select assign_shifts('lana@acme.example', '${site}', '${days}', '05:00', '09:00', '${first}', '2090-01-04')`;

describe('a mistake is refused in plain words', () => {
  it.each([
    [
      `update employees set timezone = 'Iraq/Erbil'`,
      '"Iraq/Erbil" is not a known time zone',
    ],
    [`update employees set timezone = 'Etc/GMT+3'`, 'not a known time zone'],
    ['update sites set radius_m = 49', 'between 50 and 1000 metres'],
    ['update sites set radius_m = 1001', 'between 50 and 1000 metres'],
    ['update sites set lat = 91', 'Latitude runs from -90 to 90'],
    [`update sites set lng = 'NaN'`, 'Latitude runs from -90 to 90'],
    [
      `update sites set name = ' OFFICE' where name = 'Yard'`,
      'already a site named',
    ],
    [
      `select add_employee('Other', 'LANA@acme.example', 'UTC', 'Office')`,
      'Lana already has the e-mail address',
    ],
    [
      `select add_employee('Other', 'lana at acme', 'UTC', 'Office')`,
      'is not an e-mail address',
    ],
    [
      `select add_employee(' ', 'new@acme.example', 'UTC', 'Office')`,
      'must have 1 to 120 characters',
    ],
    [
      `select add_employee('Other', 'new@acme.example', 'UTC', 'Ofice')`,
      'No site is named "Ofice"',
    ],
    [
      `update employees set manager_id = (select id from employees where name = 'Lana') where name = 'Dara'`,
      'Dara reports to Lana reports to Dara',
    ],
    ['update employees set manager_id = id', 'loop of managers'],
    [
      shifts('Office', 'Sun-Sat', '2090-01-04'),
      "Lana's shift of 2090-01-04 05:00-09:00 overlaps their shift of 2090-01-03 22:00-06:00",
    ],
    [
      shifts('Yard', 'Sun-Sat', '2090-01-04'),
      `"Yard" is not one of Lana's sites`,
    ],
    [shifts('Office', 'Someday', '2090-01-04'), '"someday" is not a weekday'],
    [shifts('Office', 'Sun', '01/02/2090'), 'is ambiguous'],
    [shifts('Office', 'Sun', '2090-02-30'), 'is not a date'],
    [shifts('Office', 'Sun', '2090-02-01'), 'must be on or after the first'],
    ['delete from employee_sites', 'Lana still has shifts to come at "Office"'],
    [
      `select publish_payslip('lana@acme.example', '2026-12', 1, 'IQD', 'slip.pdf')`,
      'is not a PDF',
    ],
    [`delete from employees where name = 'Lana'`, 'Use deactivate_employee'],
    [`delete from sites where name = 'Office'`, 'has shifts or punches'],
    [
      `insert into leave_types (name) values ('{"ku": "Annual"}')`,
      'at least one of the languages',
    ],
    [
      `call decide_request(gen_random_uuid(), 'approved')`,
      'no request or punch with that id',
    ],
    [
      `call correct_day('lana@acme.example', '2026-11-30', 'Why', 'in 22:00, out 06:00')`,
      'write "next day"',
    ],
    [
      `call correct_day('lana@acme.example', '2026-11-30', 'Why', 'left at five')`,
      '"left at five" is not a punch',
    ],
  ])('%s', async (statement, words) => {
    await expect(hr.sql(statement)).rejects.toThrow(words);
  });
});

describe('the hr role', () => {
  it('can read nothing in the private schema', async () => {
    const { rows } = await hr.owner.query(
      `select tablename from pg_tables where schemaname = 'private'`,
    );
    for (const { tablename } of rows) {
      await expect(hr.sql(`select from private.${tablename}`)).rejects.toThrow(
        'permission denied',
      );
    }
  });

  it.each([
    `update punches set kind = 'out'`,
    'delete from punches',
    'select lat from punches',
    'update segments set minutes = 999',
    `update employees set auth_subject = 'mine'`,
    `update leave_requests set status = 'approved'`,
    'delete from audit_trail',
    'delete from paid_timesheets',
    `update commands set requested_by = 'other'`,
  ])('may not %s', async statement => {
    await expect(hr.sql(statement)).rejects.toThrow('permission denied');
  });

  it('can read every view, and finds a comment on everything', async () => {
    for (const { viewname } of await hr.sql(
      `select viewname from pg_views where schemaname = 'public'`,
    )) {
      await hr.sql(`select * from ${viewname}`);
    }
    expect(
      await hr.sql(`
      select relname || '.' || attname from pg_class c join pg_attribute on attrelid = c.oid
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'v') and attnum > 0
        and (obj_description(c.oid, 'pg_class') is null or col_description(c.oid, attnum) is null)
      union all
      select proname from pg_proc where pronamespace = 'public'::regnamespace and obj_description(oid, 'pg_proc') is null`),
    ).toEqual([]);
  });

  it('cannot reach the photo of a punch that is not in doubt', async () => {
    await hr.owner.query(`
      insert into private.punch_photos (employee_id, punch_id, photo, created_at)
      select employee_id, id, 'face', now() from punches`);
    const { stdout } = await hr.psql(`
      create function pg_temp.peek(photo bytea) returns boolean language plpgsql cost 0.0001
      as $$ begin raise exception 'saw %', photo; end $$;
      set enable_nestloop = off; set enable_hashjoin = off;
      select count(*) from punch_photos where pg_temp.peek(photo);`);
    expect(stdout).toMatch(/^ +0$/m);
  });

  it('is offered only time zones that the server knows', async () => {
    await expect
      .poll(() =>
        hr.sql(
          'select name from time_zones where name <> all ($1)',
          zoneNames(),
        ),
      )
      .toEqual([]);
  });

  it('has what it pastes tidied', async () => {
    expect(
      await hr.sql(
        `insert into employees (name, email, timezone) values ($1, $2, ' asia/baghdad') returning name, email, timezone`,
        ' Omar \u00a0Salih',
        '\u200fOmar <Omar@ACME.example>; ',
      ),
    ).toEqual([
      {
        name: 'Omar Salih',
        email: 'omar@acme.example',
        timezone: 'Asia/Baghdad',
      },
    ]);
  });
});

describe('the audit trail', () => {
  const latest = async () =>
    (
      await hr.sql(
        'select *, who = session_user as by_me from audit_trail order by id desc limit 1',
      )
    )[0];

  it('has who changed a row, from what to what', async () => {
    await hr.sql(`update sites set radius_m = 300 where name = 'Yard'`);
    expect(await latest()).toMatchObject({
      by_me: true,
      subject: 'sites',
      before: { radius_m: 100 },
      after: { radius_m: 300 },
    });
  });

  it('has who decided, in the app or the console', async () => {
    await dara.call(
      decideRequest,
      deciding(await sendRequest(lana), 'approved'),
    );
    expect(await latest()).toMatchObject({
      who: 'dara@acme.example',
      action: 'approved',
      employee_id: lana.id,
    });

    const { id } = await sendRequest(lana);
    await expect(
      hr.sql(`call decide_request('${id}', 'Reject', ' ')`),
    ).rejects.toThrow(/comment/);
    await hr.sql(`call decide_request('${id}', 'Reject', 'Not now')`);
    expect(await latest()).toMatchObject({ by_me: true, action: 'rejected' });
  });

  it('cannot be changed even by the server', async () => {
    await expect(hr.owner.query('truncate audit_trail')).rejects.toThrow(
      'is ever changed or deleted',
    );
  });
});
