import { PAGE_SIZE } from '@lerem/core/api/fields';
import { setLanguage } from '@lerem/core/api/me';
import {
  listNotifications,
  markAllRead,
  markRead,
} from '@lerem/core/api/notifications';
import { MINUTE } from '@lerem/core/time/units';
import { expect, it } from 'vitest';
import { START } from '../support/clock';
import { describeContract } from '../support/contract';
import { notify, refIds } from '../support/notify';

describeContract('the notification inbox', world => {
  async function inboxOf(count: number) {
    const me = await world.hire();
    const newestFirst = [];
    while (newestFirst.length < count) {
      newestFirst.unshift(await notify(world.deps, me.id));
    }
    return { me, newestFirst };
  }

  it('pages newest first, with none lost or doubled when more arrive', async () => {
    const { me, newestFirst } = await inboxOf(PAGE_SIZE + 3);

    const first = await me.call(listNotifications);
    await notify(world.deps, me.id);
    const second = await me.call(listNotifications, {
      query: { cursor: first.nextCursor },
    });

    expect(first.notifications).toHaveLength(PAGE_SIZE);
    expect(refIds([...first.notifications, ...second.notifications])).toEqual(
      newestFirst,
    );
    expect(second).toMatchObject({
      nextCursor: null,
      unreadCount: PAGE_SIZE + 4,
    });
  });

  it('marks one as read, and keeps the time of the first reading', async () => {
    const { me } = await inboxOf(2);
    const [{ id }] = (await me.call(listNotifications)).notifications;

    await me.call(markRead, { params: { id } });
    world.clock.advance(MINUTE);
    await me.call(markRead, { params: { id } });

    expect(await me.call(listNotifications)).toMatchObject({
      notifications: [{ readAt: START }, { readAt: null }],
      unreadCount: 1,
    });
  });

  it('marks all of one person’s as read', async () => {
    const [{ me }, other] = [await inboxOf(3), await inboxOf(1)];

    await me.call(markAllRead);

    expect((await me.call(listNotifications)).unreadCount).toBe(0);
    expect((await other.me.call(listNotifications)).unreadCount).toBe(1);
  });

  it('words an old notification in the reader’s present language', async () => {
    const { me } = await inboxOf(1);
    const titles = [];

    for (const language of ['en', 'ar', 'ckb'] as const) {
      await me.call(setLanguage, { body: { language } });
      titles.push((await me.call(listNotifications)).notifications[0].title);
    }

    expect(titles).toEqual([
      'Your payslip is ready',
      'قسيمة راتبك جاهزة',
      'پسوولەی مووچەکەت ئامادەیە',
    ]);
  });
});
