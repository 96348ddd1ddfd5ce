import { enrollFace } from '@lerem/core/api/face';
import { LANGUAGES } from '@lerem/core/api/fields';
import { decideRequest, listRequests } from '@lerem/core/api/requests';
import { SECOND } from '@lerem/core/time/units';
import { expect } from 'vitest';
import { freshPortrait } from '../../dev/portraits/portraits';
import { deciding, sendRequest } from '../support/self-service';
import { dayCard, hirePair, schedule, seeOnDay, work } from './record-steps';
import { journey } from './support/journey';
import type { Phone } from './support/phone';

const SUNDAY = '2027-03-07';

function seeSide(phone: Phone, side: 'asItIs' | 'ifApproved', minutes: number) {
  const group = phone.page.getByRole('group', {
    name: phone.t(`evidence.${side}`),
  });
  return expect
    .poll(() => group.innerText())
    .toContain(phone.format.duration(minutes));
}

const photo = (phone: Phone, caption: string) =>
  phone.page.getByAltText(caption).getAttribute('src');

journey.for(LANGUAGES)(
  'replaces a rejected punch, and approval changes the total, in %s',
  async (language, { company }) => {
    const { dara, shilan } = await hirePair(company);
    await company.punch(shilan, 'in', { portrait: 5, createdOffline: true });
    await work(company, shilan, { '12:00': 'out' });
    const mine = await company.open(shilan, { language });
    const { t, format } = mine;

    await mine.tap(t('tabs.History'));
    await dayCard(mine, SUNDAY).click();
    await mine.tap(t('day.correctPunch'));
    await seeSide(mine, 'asItIs', 0);
    await seeSide(mine, 'ifApproved', 240);
    await mine.expectAccessible();
    await mine.tap(t('forgotten.send'));
    await mine.see(t('history.note.awaiting_approval'), t('day.openRequest'));

    const theirs = await company.open(dara, { language });
    await theirs.tap(t('tabs.waiting', { tab: t('tabs.Team'), number: '1' }));
    await theirs.page
      .getByRole('tab', { name: new RegExp(`^${t('team.approvals')}`) })
      .click();
    await theirs.tap(shilan.name);
    await seeSide(theirs, 'ifApproved', 240);
    const disputed = await photo(theirs, t('punchKind.in'));
    expect(disputed).toMatch(/^data:image/);
    expect(await photo(theirs, t('evidence.reference'))).not.toBe(disputed);
    await theirs.expectAccessible();
    await theirs.tap(t('approvals.action.approved'));
    await theirs.tap(t('approvals.confirm.approved'));

    await mine.see(
      t('history.note.corrected'),
      format.duration(240),
      t('day.withdrawn'),
      t('day.proposal.approved'),
    );
  },
);

journey(
  'adds an unscheduled night across midnight, once, however the connection fails',
  async ({ company }) => {
    const { shilan } = await hirePair(company);
    const sent = async () => (await shilan.call(listRequests)).requests;
    const phone = await company.open(shilan);
    await phone.tap('History');
    await phone.tap('Correct a day that isn’t listed');
    await phone.tap('Day to correct');
    await phone.pick('2027-02-28');
    await phone.tap('Continue');
    await phone.tap('Send for approval');
    await phone.see('Add a punch or set one aside first.');

    await phone.tap('Add: Clock out');
    await phone.pick('06:10');
    await phone.see('The punch before it is missing');
    await phone.tap('Add: Clock in');
    await phone.pick('22:00');
    await seeSide(phone, 'ifApproved', 490);
    await phone.see('Until Mon 1 Mar');

    await phone.set({ network: 'airplane' });
    await phone.see('Sending it needs a connection');
    await phone.set({ network: 'replies_lost' });
    await phone.tap('Send for approval');
    await expect.poll(sent).toHaveLength(1);
    await company.advance(16 * SECOND);
    await phone.set({ network: 'online' });
    await phone.tap('Send for approval');
    await phone.see('Request sent');
    expect(await sent()).toMatchObject([
      {
        forDate: '2027-02-28',
        correction: {
          add: [
            { time: '2027-03-01T03:10:00.000Z' },
            { time: '2027-02-28T19:00:00.000Z' },
          ],
        },
      },
    ]);
  },
);

journey(
  'offers a missed shift ready to send, and refuses a time still to come',
  async ({ company }) => {
    const { shilan } = await hirePair(company);
    await schedule(company, shilan, [SUNDAY, '08:00', '12:00']);
    await company.setTime('13:00');
    const phone = await company.open(shilan);
    await phone.tap('History');
    await phone.tap('Missed the 08:00 shift');
    await phone.tap('Ask for a correction');
    await seeSide(phone, 'ifApproved', 240);

    await phone.tap('Time: 12:00');
    await phone.pick('14:00');
    await phone.see('A punch can’t be added in the future.');
    await phone.tap('Time: 14:00');
    await phone.pick('12:30');
    await phone.tap('Send for approval');
    await phone.see('Request sent');
    await phone.tap('Back');
    await seeOnDay(
      phone,
      SUNDAY,
      '08:00–12:30',
      'Correction awaits approval',
      '0 h 00 m',
    );
  },
);

journey(
  'shows the manager the photo of a refused attempt that the employee disputes',
  async ({ company }) => {
    const { dara, shilan } = await hirePair(company);
    const mine = await company.open(shilan, { camera: { portrait: 5 } });
    await mine.tap(mine.t('punchKind.in'));
    await mine.tap(mine.t('camera.takePhoto'));
    await mine.tap(mine.t('refusal.askManager'));
    await mine.tap(mine.t('forgotten.send'));
    await mine.see(mine.t('shiftState.on_shift'));

    const theirs = await company.open(dara);
    await theirs.tap('Team');
    await theirs.tap('Approvals');
    await theirs.tap(shilan.name);
    const refused = await photo(theirs, theirs.t('punchKind.in'));
    expect(refused).toMatch(/^data:image/);
    expect(await photo(theirs, theirs.t('evidence.reference'))).not.toBe(
      refused,
    );
  },
);

journey(
  'shows the manager the new reference after a re-enrollment',
  async ({ company }) => {
    const { dara, shilan } = await hirePair(company);
    const request = await sendRequest(shilan, {
      type: 'face_reenroll',
      title: 'New glasses',
    });
    await dara.call(decideRequest, deciding(request, 'approved'));
    await shilan.call(enrollFace, {
      photo: await freshPortrait(shilan.portrait),
    });
    const phone = await company.open(dara);
    await phone.tap('Team');
    await phone.tap('Approvals');
    await phone.tap('Approved');
    expect(await photo(phone, 'New reference photo')).toMatch(/^data:image/);
  },
);
