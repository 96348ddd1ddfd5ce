import { PAGE_SIZE } from '@lerem/core/api/fields';
import { decideLeave } from '@lerem/core/api/leave';
import { listNotifications } from '@lerem/core/api/notifications';
import { decideRequest } from '@lerem/core/api/requests';
import { MINUTE } from '@lerem/core/time/units';
import { expect } from 'vitest';
import { notify } from '../support/notify';
import { deciding, hireTeam, sendRequest } from '../support/self-service';
import { journey } from './support/journey';

const NO_BANNERS = { permissions: { notifications: 'blocked' } } as const;

journey(
  'shows notifications as they arrive, opens them and marks them as read',
  async ({ company }) => {
    const { me, manager, ask } = await hireTeam(company);
    const unread = async () => (await me.call(listNotifications)).unreadCount;
    const phone = await company.open(me, NO_BANNERS);
    await phone.tap('Notifications');
    await phone.see('No notifications yet');

    await manager.call(
      decideLeave,
      deciding(await ask('2027-03-14'), 'approved'),
    );
    await phone.see('Your leave was approved');
    await company.advance(MINUTE);
    await manager.call(
      decideRequest,
      deciding(await sendRequest(me), 'rejected', 'Ask HR'),
    );
    await company.advance(MINUTE);
    await notify(company.deps, me.id);
    await phone.see('3 unread', 'Your payslip is ready');
    const top = async (title: string) =>
      (await phone.text(title).boundingBox()).y;
    await expect
      .poll(
        async () =>
          (await top('Your payslip is ready')) <
          (await top('Your leave was approved')),
      )
      .toBe(true);
    await phone.expectAccessible();

    await phone.tap('Your request was rejected');
    await phone.see('Rejected by Dara Karim', 'Ask HR');
    await phone.tap('Back');
    await phone.see('2 unread');
    await phone.tap('Mark as read');
    await expect.poll(unread).toBe(1);
    await phone.tap('Mark all as read');
    await phone.seeNo('unread');
    await expect.poll(unread).toBe(0);
  },
);

journey(
  'pages back to the oldest, worded in the present language',
  async ({ company }) => {
    const { me, manager, ask } = await hireTeam(company);
    await manager.call(
      decideLeave,
      deciding(await ask('2027-03-14'), 'approved'),
    );
    await company.advance(MINUTE);
    await Promise.all(
      Array.from({ length: PAGE_SIZE }, () => notify(company.deps, me.id)),
    );
    const phone = await company.open(me, { ...NO_BANNERS, language: 'ckb' });
    await phone.tap(phone.t('today.bell'));
    await phone.text(phone.t('news.payslipReady')).first().hover();

    const oldest = phone.text(phone.t('news.leave.approved'));
    await expect
      .poll(() => phone.page.mouse.wheel(0, 2000).then(() => oldest.count()))
      .toBe(1);
  },
);
