import {
  listNotifications,
  markAllRead,
  markRead,
} from '@lerem/core/api/notifications';
import { toIso } from '@lerem/core/time/units';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';
import { PAGE_LIMIT, pageOf } from '../http/page';
import { route } from '../http/route';
import { withTitle } from './titles';

export function notificationRoutes(app: FastifyInstance, deps: Deps): void {
  const store = deps.db.notifications;

  route(app, listNotifications, async ({ employee, query: { cursor } }) => {
    const [found, unreadCount] = await Promise.all([
      store.page(employee.id, { cursor, limit: PAGE_LIMIT }),
      store.unreadCount(employee.id),
    ]);
    const { rows, nextCursor } = pageOf(found);
    const notifications = rows.map(row => withTitle(row, employee.language));
    return { notifications, unreadCount, nextCursor };
  });

  route(app, markRead, async ({ employee, params }) => {
    if (!(await store.markRead(employee.id, params.id, toIso(deps.now())))) {
      throw new ApiError('not_found', 'There is no such notification.');
    }
    return {};
  });

  route(app, markAllRead, async ({ employee }) => {
    await store.markAllRead(employee.id, toIso(deps.now()));
    return {};
  });
}
