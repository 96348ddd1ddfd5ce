import { cancelLeave, getLeave } from '@lerem/core/api/leave';
import { expect } from 'vitest';
import { about, hireTeam, sendRequest } from '../support/self-service';
import { journey } from './support/journey';
import type { Phone } from './support/phone';

async function openApprovals(phone: Phone) {
  await phone.tap('Team');
  await phone.tap('Approvals');
}

journey(
  'rejects leave only with a comment, and the employee is told',
  async ({ company }) => {
    const { me, manager, ask } = await hireTeam(company);
    const request = await ask('2027-03-14', '2027-03-15');
    const [mine, theirs] = [
      await company.open(me),
      await company.open(manager),
    ];
    await openApprovals(theirs);
    await theirs.tap('Annual, 2 days');
    await theirs.tap('Reject');
    await theirs.type('Comment', '   ');
    await theirs.tap('Reject request');

    await theirs.see('Add a comment to say why');
    await theirs.expectAccessible();
    expect((await me.call(getLeave, about(request))).status).toBe('pending');

    await theirs.type('Comment', 'Stock count that week');
    await theirs.tap('Reject request');
    await theirs.see('Nothing to decide', 'Recently decided', 'Rejected');

    await mine.tap(/rejected/i);
    await mine.see('Rejected by Dara Karim', 'Stock count that week');
  },
);

journey('takes two approved days off the balance', async ({ company }) => {
  const { me, manager, ask } = await hireTeam(company);
  const colleague = await hireTeam(company, { name: 'Omar Salih', manager });
  await ask('2027-03-14', '2027-03-15');
  await colleague.ask('2027-03-15');
  await sendRequest(me);
  const [mine, theirs] = [await company.open(me), await company.open(manager)];
  await mine.tap('Leave');
  await mine.see(/^20$/, '2 of them pending');

  await theirs.tap('Team, 3 to approve');
  await theirs.tap('Approvals');
  await theirs.see('Salary letter');
  await theirs.tap('Annual, 2 days');
  await theirs.see('left of 20', 'Omar Salih', '15 Mar, Pending');
  await theirs.expectAccessible();
  await theirs.tap('Approve');
  await theirs.tap('Approve request');
  await theirs.control('Team, 2 to approve').waitFor();
  await theirs.tap('Today');
  await theirs.control('Notifications, 2 unread').waitFor();

  await mine.see(/^18$/, 'Nothing pending', 'Approved');
});

journey(
  'tells a manager that the request was cancelled meanwhile',
  async ({ company }) => {
    const { me, manager, ask } = await hireTeam(company);
    const request = await ask('2027-03-14');
    const phone = await company.open(manager);
    await openApprovals(phone);
    await phone.tap('Annual, 1 day');
    await phone.tap('Approve');
    await me.call(cancelLeave, about(request));
    await phone.tap('Approve request');

    await phone.see('already been decided or cancelled', /^Cancelled$/);
    await phone.seeNo('Approve');
  },
);

journey(
  'shows a title that the form filled in, in the manager’s language',
  async ({ company }) => {
    const { me, manager } = await hireTeam(company);
    await sendRequest(me, {
      type: 'face_reenroll',
      title: 'إعادة تسجيل الوجه',
    });
    const phone = await company.open(manager);

    await openApprovals(phone);

    await phone.see(/^Face re-enrollment$/);
  },
);
