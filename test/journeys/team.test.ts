import { LANGUAGES } from '@lerem/core/api/fields';
import { MINUTE } from '@lerem/core/time/units';
import { findSharedFaces } from '@lerem/server/face/shared-faces';
import { expect } from 'vitest';
import { TIMEZONE } from '../../dev/company/places';
import { punch } from './punch-steps';
import {
  dayCard,
  hirePair,
  schedule,
  sendPoints,
  withoutMarks,
} from './record-steps';
import { journey } from './support/journey';

const GREY = 'rgb(165, 165, 165)';

journey(
  'records no point on a break, and shows the manager a grey "on break" pin',
  async ({ company }) => {
    const { dara, shilan } = await hirePair(company);
    const points = async () =>
      (
        await company.database.pool.query(
          'select 1 from private.location_points',
        )
      ).rowCount;
    const mine = await company.open(shilan);
    await punch(mine, 'in');
    await expect.poll(points).toBe(1);
    const theirs = await company.open(dara);
    await theirs.tap('Team');
    await theirs.see('Shilan · now', 'At Head office');

    await punch(mine, 'break_start');
    for (let minute = 0; minute < 5; minute++) {
      await company.advance(MINUTE);
      await theirs.see(`Last updated at 08:0${minute + 1}`);
    }
    await theirs.see('On break since 08:00');
    await mine.see('Live sharing paused', '0 to sync');
    expect(await points()).toBe(1);
    const pin = theirs.control('Shilan · on break');
    expect(await pin.evaluate(element => element.style.background)).toBe(GREY);

    await pin.click();
    await theirs.see(/^08:00–\u2060open$/, 'Break 08:00–open');
    await theirs.expectAccessible();
  },
);

journey.for(LANGUAGES)(
  'puts those who need attention first, with flags in plain words, in %s',
  async (language, { company }) => {
    const { dara, shilan } = await hirePair(company);
    const report = (name: string, portrait: number) =>
      company.hire({ name, portrait, managerId: dara.id });
    const [avan, rebin, zana] = [
      await report('Avan Rashid', 3),
      await report('Rebin Faraj', 4),
      await report('Zana Hama', 4),
    ];
    await findSharedFaces(company.deps);
    await schedule(company, zana, [company.today(), '08:00', '16:00']);
    await company.punch(avan, 'in');
    await company.punch(rebin, 'in');
    await company.punch(shilan, 'in', { evidence: { mocked: true } });
    await company.setTime('08:30');
    await sendPoints(company, avan, '08:29');
    await sendPoints(company, shilan, '08:29');
    await sendPoints(company, rebin, '08:12');
    const phone = await company.open(dara, { language, map: false });
    const { t } = phone;

    await phone.tap(t('tabs.Team'));
    await phone.see(
      t('team.noMap'),
      t('team.situation.no_punch', { time: '08:00' }),
      t('team.situation.not_seen', {
        age: t('format.minutesAgo', { count: 18 }),
      }),
      t('trustFlag.mocked_position'),
      t('trustFlag.shared_face'),
      'Avan Rashid',
    );
    const rows = await phone.page
      .getByTestId('team-member')
      .evaluateAll(cards =>
        cards
          .sort(
            (a, b) =>
              a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )
          .map(card => card.textContent),
      );
    expect(withoutMarks(rows.join())).toMatch(/Zana.*Rebin.*Shilan.*Avan/);
    await phone.expectAccessible();

    await phone.tap('Shilan Aziz');
    await phone.tap(t('team.openMonth'));
    await dayCard(phone, company.today()).click();
    await phone.see(t('day.face.matched'), t('trustFlag.mocked_position'));
    await phone.seeNo(t('today.correct'));
  },
);

journey(
  'draws only the rows in view of 200 reports, and finds one by name on the map too',
  async ({ company }) => {
    const { dara, shilan } = await hirePair(company);
    const avan = await company.hire({
      name: 'Avan Rashid',
      managerId: dara.id,
    });
    for (const report of [shilan, avan]) {
      await company.punch(report, 'in');
      await sendPoints(company, report, '08:00');
    }
    for (let number = 1; number < 199; number++) {
      await company.hr.addEmployee({
        name: `Packer ${number}`,
        email: `packer${number}@example.com`,
        timezone: TIMEZONE,
        managerId: dara.id,
      });
    }
    const phone = await company.open(dara);
    await phone.tap('Team');
    await phone.see('Packer 1', 'Avan · now');
    expect(await phone.page.getByTestId('team-member').count()).toBeLessThan(
      40,
    );
    await phone.type('Find by name', 'aziz ');
    await phone.seeNo('Avan');
    await phone.tap('Shilan · now');
    await phone.see(/^08:00–\u2060open$/);
  },
);
