import type { News } from '@lerem/core/api/notifications';
import { calendarWithin } from '@lerem/core/sync/merge';
import { monthsIn, offlineRange } from '@lerem/core/sync/offline-range';
import { addDays } from '@lerem/core/time/dates';
import type { Account } from '../services/account';
import { setIfDifferent, stopAll } from '../services/watched';
import type { Unsubscribe } from '../types/device';
import { api, type Tag } from './api';
import { attendanceApi } from './endpoints/attendance';
import { calendarApi } from './endpoints/calendar';
import { fetchAhead } from './fetch-ahead';
import type { AnswerKeeper } from './kept-answers';
import type { Store } from './store';

const OUTDATED_BY: Record<News['kind'], Tag[]> = {
  leave_decided: ['Leave', 'Balances', 'Calendar'],
  request_decided: ['Requests', 'Profile', 'Today', 'History', 'Sharing'],
  payslip_published: ['Payslips'],
  new_request_to_approve: ['Approvals'],
  punch_rejected: ['Today', 'History'],
};

/** Ties the cache to one employee's services, and empties it afterwards. */
export function followAccount(
  store: Store,
  account: Account,
  keeper: AnswerKeeper,
): Unsubscribe {
  const reset = () => store.dispatch(api.util.resetApiState());
  const feed = () => feedLedger(store, account, keeper);
  reset();
  keeper.open(store, account.employeeId);
  feed();

  return stopAll([
    keeper.revision.subscribe(feed),
    account.ledger.date.subscribe(feed),
    refetchAfterVerdicts(store, account),
    // A phone in a pocket has no other sign that the shift was ended elsewhere.
    account.outbox.points.discarded.subscribe(() =>
      store.dispatch(api.util.invalidateTags(['Today'])),
    ),
    account.latestNews.subscribe(() => {
      const kind = account.latestNews.get()?.kind;
      store.dispatch(
        api.util.invalidateTags([
          'Notifications',
          ...(kind ? OUTDATED_BY[kind] : []),
        ]),
      );
    }),
    fetchAhead(store, account, keeper),
    keeper.close,
    reset,
  ]);
}

function feedLedger(store: Store, { ledger }: Account, keeper: AnswerKeeper) {
  const state = store.getState();
  const { today, history } = attendanceApi.endpoints;
  const range = offlineRange(ledger.date.get());
  const months = monthsIn(range);

  const calendars = months.flatMap(
    month => calendarApi.endpoints.calendar.select(month)(state).data ?? [],
  );
  setIfDifferent(ledger.calendar, calendarWithin(calendars, range));
  ledger.serverDays.set(today.select()(state).data?.days ?? null);
  if (keeper.isAllOnDisk()) {
    ledger.releaseReceipts(
      months.flatMap(month => history.select(month)(state).data?.days ?? []),
    );
  }
}

function refetchAfterVerdicts(
  store: Store,
  { outbox, ledger }: Account,
): Unsubscribe {
  let before = outbox.punches.get().waiting;
  return outbox.punches.subscribe(() => {
    const { waiting } = outbox.punches.get();
    const stillWaiting = new Set(waiting.map(({ punch }) => punch.id));
    const settled = before
      .map(({ punch }) => punch)
      .filter(({ id }) => !stillWaiting.has(id));
    before = waiting;
    if (!settled[0]) {
      return;
    }
    // Today's answer covers a punch made today, even one that ends a night shift.
    const today = ledger.date.get();
    const months =
      settled[0].date < today
        ? monthsIn({ from: addDays(settled[0].date, -1), to: today })
        : [];
    store.dispatch(
      api.util.invalidateTags([
        'Today',
        'Sharing',
        ...months.map(id => ({ type: 'History' as const, id })),
        ...(settled.some(punch => punch.proposal)
          ? (['Requests', 'History'] as const)
          : []),
      ]),
    );
  });
}
