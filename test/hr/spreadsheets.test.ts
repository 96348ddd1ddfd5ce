import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { copyFrom, openConsole } from './console';

let hr;
async function load(table, text) {
  await writeFile(join(hr.folder, 'sheet.csv'), text);
  return (await hr.psql(copyFrom(table, 'sheet.csv'))).stderr;
}
const rota = async () =>
  (
    await hr.sql(
      `select concat_ws(' ', date, start_time, end_time) as shift from shift_assignments order by date`,
    )
  ).map(row => row.shift);

beforeAll(async () => {
  hr = await openConsole();
  await hr.sql(
    `insert into sites (name, lat, lng, radius_m) values ('Gate 4, "B"', 36, 44, 100), ('کۆگا', 36, 44, 100)`,
  );
  await hr.sql(
    `select add_employee('Lana', 'lana@acme.example', 'Asia/Baghdad', 'کۆگا')`,
  );
  await hr.sql(
    `insert into leave_types (name) values ('{"en": "Annual", "ar": "سنوية"}')`,
  );
});
beforeEach(() => hr.sql('delete from shift_assignments'));
afterAll(() => hr.close());

const CLEAN =
  'email,site,date,start,end\nlana@acme.example,کۆگا,2027-02-13,08:00,16:30\nlana@acme.example,کۆگا,2027-02-14,16:00,00:00\n';

describe('a file of shifts', () => {
  it.each(
    Object.entries({
      clean: CLEAN,
      'byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      'capital letters': CLEAN.toUpperCase(),
      'empty rows': CLEAN.replaceAll('\n', '\n\n,,,,\n'),
      'a title': `February rota,,,,\n\n${CLEAN}`,
      semicolons: CLEAN.replaceAll(',', ';'),
      'spaces and an empty column': CLEAN.replaceAll(',', ' , ').replaceAll(
        '\n',
        ',\n',
      ),
      quotes: CLEAN.replace(/[^,\n]+/g, '"$&"'),
      'Arabic digits': CLEAN.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
      'regional dates and times': CLEAN.replace('2027-02-13', '13/2/2027')
        .replace('2027-02-14', '14-Feb-27')
        .replace('16:30', '4:30:00 PM')
        .replace(',00:00', ',24:00'),
      'columns in another order': CLEAN.split('\n')
        .map(line => line.split(',').reverse().join(','))
        .join('\n'),
    }),
  )('loads the same, once, with %s', async (_, text) => {
    expect(await load('shift_file', text)).toContain('Loaded 2 new shifts.');
    expect(await load('shift_file', text)).toContain('Loaded 0 new shifts.');
    expect(await rota()).toEqual([
      '2027-02-13 08:00:00 16:30:00',
      '2027-02-14 16:00:00 00:00:00',
    ]);
  });

  it.each([
    [
      'lana@acme.example,کۆگا,01/02/2027,08:00,16:00',
      'Row 5: The date "01/02/2027" is ambiguous',
    ],
    [
      'lana@acme.example,کۆگا,2027-02-20,8.5,16:00',
      'Row 5: "8.5" is not a time',
    ],
    [
      'lana@acme.example,کۆگا,2027-02-13,16:00,18:00',
      "Row 5: Lana's shift of 2027-02-13 16:00-18:00 overlaps",
    ],
    [
      'lina@acme.example,کۆگا,2027-02-20,08:00,16:00',
      'Row 5: No employee has the e-mail address',
    ],
    [
      'lana@acme.example,کۆگا,2027-02-20,08:00,16:00,17:00',
      'Row 5: it has more cells',
    ],
    [
      'lana@acme.example,"کۆگا,2027-02-20,08:00,16:00',
      'Row 5: a quotation mark is never closed',
    ],
  ])('loads nothing when a row is %s', async (row, words) => {
    await expect(load('shift_file', `${CLEAN}\n${row}\n`)).rejects.toThrow(
      words,
    );
    expect(await rota()).toEqual([]);
  });

  it('names the headings that it needs', async () => {
    await expect(
      load('shift_file', CLEAN.replace('date', 'when')),
    ).rejects.toThrow('headings: email, site, date, start, end');
  });
});

describe('a file of employees', () => {
  it('may name a manager before that manager’s own row', async () => {
    await load(
      'employee_file',
      'Name,E-mail,Time zone,Sites,Manager e-mail,Is manager\n"Salih, Omar\\N",omar@acme.example,Asia/Baghdad,"gate 4, ""b""; کۆگا",DARA@acme.example,\n"Dara\nKarim",dara@acme.example,UTC,,,TRUE\n',
    );
    expect(
      await hr.sql(`
      select e.name, m.name as manager, m.is_manager, (select count(*) from employee_sites where employee_id = e.id) as sites
      from employees e join employees m on m.id = e.manager_id`),
    ).toEqual([
      {
        name: 'Salih, Omar\\N',
        manager: 'Dara Karim',
        is_manager: true,
        sites: 2,
      },
    ]);
  });

  it('is refused when saving it lost the Arabic letters', async () => {
    await expect(
      load(
        'employee_file',
        'name,email,timezone\n??? ????,omar@acme.example,UTC\n',
      ),
    ).rejects.toThrow(/Row 2: .* CSV UTF-8/);
  });

  it('may not hold one address twice', async () => {
    await expect(
      load(
        'employee_file',
        'name,email,timezone\nA,a@acme.example,UTC\nB,A@acme.example,UTC\n',
      ),
    ).rejects.toThrow('Row 3: An earlier row has the same e-mail address.');
  });
});

it('keeps used days when a file of balances leaves them out', async () => {
  await load(
    'balance_file',
    'email;leave type;year;entitled days;used days\nlana@acme.example;سنوية;2027;20;2,5\n',
  );
  await load(
    'balance_file',
    'email,leave_type,year,entitled\nlana@acme.example,annual,2027,25\n',
  );
  expect(await hr.sql('select remaining_days from balances')).toEqual([
    { remaining_days: '22.50' },
  ]);
});
