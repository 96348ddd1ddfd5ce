import { decideRequest, listRequests } from '@lerem/core/api/requests';
import { MINUTE } from '@lerem/core/time/units';
import { expect } from 'vitest';
import type { Client } from '../support/client';
import { deciding, hireTeam, sendRequest } from '../support/self-service';
import type { Company } from './support/company';
import { journey } from './support/journey';
import type { Phone } from './support/phone';

const requestsOf = async (person: Client) =>
  (await person.call(listRequests)).requests;

async function startRequest(phone: Phone, type: string) {
  await phone.tap('Requests');
  await phone.tap('New request');
  await phone.tap('Type');
  await phone.tap(type);
}

/** Sends a request whose answer is lost, and then changes its title. */
async function editAfterLostReply(company: Company) {
  const team = await hireTeam(company);
  const phone = await company.open(team.me);
  await startRequest(phone, 'Equipment');
  await phone.type('Title', 'Boots, size 42');
  await phone.set({ network: 'replies_lost' });
  await phone.tap('Send request');
  await expect.poll(() => requestsOf(team.me)).toHaveLength(1);
  await phone.set({ network: 'online' });
  await company.advance(MINUTE);
  await phone.see('The server took too long');
  await phone.type('Title', 'Boots, size 43');
  await phone.tap('Send request');
  await phone.see('Your first version arrived');
  return { ...team, phone };
}

journey('sends a request and follows it to the answer', async ({ company }) => {
  const { me, manager } = await hireTeam(company);
  const phone = await company.open(me);
  await startRequest(phone, 'Document');
  await phone.tap('Send request');
  await phone.see('Fill this in');
  await phone.type('Title', '🧾'.repeat(81));
  await phone.see('Too long: 81 of 80 characters');
  await phone.expectAccessible();
  await phone.type('Title', 'Salary letter');
  await phone.type('Details', 'For the bank');
  await phone.tap('Date');
  await phone.pick('2027-02-07');
  await phone.tap('Send request');

  await phone.tap('Salary letter');
  await phone.see('For the bank', 'With Dara Karim for a decision');
  const [request] = await requestsOf(me);
  expect(request.forDate).toBe('2027-02-07');
  await company.setTime('08:20');
  await manager.call(
    decideRequest,
    deciding(request, 'approved', 'Ready on Monday'),
  );
  await phone.see('Approved by Dara Karim', '7 Mar, 08:20', 'Ready on Monday');
});

journey(
  'says that a request is with HR when there is no manager',
  async ({ company }) => {
    const me = await company.hire();
    await sendRequest(me);
    const phone = await company.open(me);
    await phone.tap('Requests');
    await phone.tap('Salary letter');
    await phone.see('With HR for a decision');
    await phone.expectAccessible();
  },
);

journey('asks before typed text is discarded', async ({ company }) => {
  const phone = await company.open(await company.hire());
  await startRequest(phone, 'Other');
  await phone.type('Details', 'A long story');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  expect(await phone.field('Details').inputValue()).toBe('A long story');
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.see('No requests yet');
});

journey(
  'replaces a request that was edited after its answer was lost',
  async ({ company }) => {
    const { me, phone } = await editAfterLostReply(company);
    await phone.tap('Replace it with this one');
    await phone.see('Request sent');
    expect(await requestsOf(me)).toMatchObject([
      { title: 'Boots, size 43', status: 'pending' },
      { title: 'Boots, size 42', status: 'cancelled' },
    ]);
  },
);

journey(
  'keeps the edit in the form when the first version is already decided',
  async ({ company }) => {
    const { me, manager, phone } = await editAfterLostReply(company);
    await manager.call(
      decideRequest,
      deciding((await requestsOf(me))[0], 'approved'),
    );
    await phone.tap('Replace it with this one');
    await phone.see('already decided or cancelled');
    expect(await phone.field('Title').inputValue()).toBe('Boots, size 43');
    expect(await requestsOf(me)).toHaveLength(1);
  },
);

journey('leads an attendance correction to its day', async ({ company }) => {
  const phone = await company.open(await company.hire());
  await startRequest(phone, 'Attendance correction');
  await phone.tap('Day to correct');
  await phone.pick('2027-03-04');
  await phone.tap('Continue');
  await phone.seeNo('Day to correct');
  await phone.see('Thu 4 Mar');
});
