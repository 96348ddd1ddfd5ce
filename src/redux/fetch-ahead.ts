import { monthsIn, offlineRange } from '@lerem/core/sync/offline-range';
import { monthOf } from '@lerem/core/time/dates';
import { HOUR, MINUTE } from '@lerem/core/time/units';
import type { Account } from '../services/account';
import { stopAll, whenOn } from '../services/watched';
import type { Unsubscribe } from '../types/device';
import { attendanceApi } from './endpoints/attendance';
import { calendarApi } from './endpoints/calendar';
import { leaveApi } from './endpoints/leave';
import { payslipsApi } from './endpoints/payslips';
import { profileApi } from './endpoints/profile';
import { requestsApi } from './endpoints/requests';
import type { AnswerKeeper } from './kept-answers';
import type { Store } from './store';

// How old an answer that no screen shows may get. A whole site opens the app
// at 08:00, and should not ask for two months of history each time.
const ALWAYS = 0;
const RECENT_MS = 15 * MINUTE;
const SETTLED_MS = 12 * HOUR;

const BY_AGE_ONLY = {
  forceRefetch: false,
  subscriptionOptions: { refetchOnFocus: false, refetchOnReconnect: false },
};

interface HeldQuery {
  queryCacheKey: string;
  refetch(): unknown;
  unsubscribe(): void;
}

/** Keeps on the phone what must be readable offline, opened or not. */
export function fetchAhead(
  store: Store,
  account: Account,
  keeper: AnswerKeeper,
): Unsubscribe {
  const { ledger, device } = account;
  let release: Unsubscribe | undefined;

  function update() {
    const held = subscribe(store, ledger.date.get());
    release?.();
    release = stopAll(held.map(({ query }) => query.unsubscribe));
    keeper.pin(held.map(({ query }) => query.queryCacheKey));

    for (const { query, maxAgeMs } of held) {
      const answer = store.getState().api.queries[query.queryCacheKey];
      const age = Math.abs(
        device.clock.now() - (answer?.fulfilledTimeStamp ?? 0),
      );
      if (
        answer?.status === 'rejected' ||
        (answer?.status === 'fulfilled' && age >= maxAgeMs)
      ) {
        query.refetch();
      }
    }
  }

  update();
  return stopAll([
    whenOn(account.foreground, update),
    whenOn(account.online, () => account.foreground.get() && update()),
    ledger.date.subscribe(() => account.foreground.get() && update()),
    () => release?.(),
  ]);
}

function subscribe({ dispatch }: Store, date: string) {
  const { today, history } = attendanceApi.endpoints;
  const { calendar } = calendarApi.endpoints;
  const { balances, leaveList } = leaveApi.endpoints;
  const { payslips } = payslipsApi.endpoints;
  const { profile } = profileApi.endpoints;
  const { requestList } = requestsApi.endpoints;

  const hold = (maxAgeMs: number, queries: HeldQuery[]) =>
    queries.map(query => ({ query, maxAgeMs }));
  const holdMonth = (month: string) =>
    hold(month < monthOf(date) ? SETTLED_MS : RECENT_MS, [
      dispatch(calendar.initiate(month, BY_AGE_ONLY)),
      ...(month > monthOf(date)
        ? []
        : [dispatch(history.initiate(month, BY_AGE_ONLY))]),
    ]);

  return [
    ...hold(ALWAYS, [
      dispatch(today.initiate(undefined, BY_AGE_ONLY)),
      dispatch(profile.initiate(undefined, BY_AGE_ONLY)),
    ]),
    ...monthsIn(offlineRange(date)).reverse().flatMap(holdMonth),
    ...hold(RECENT_MS, [dispatch(balances.initiate(undefined, BY_AGE_ONLY))]),
    ...hold(SETTLED_MS, [
      dispatch(payslips.initiate(undefined, BY_AGE_ONLY)),
      dispatch(leaveList.initiate(undefined, BY_AGE_ONLY)),
      dispatch(requestList.initiate(undefined, BY_AGE_ONLY)),
    ]),
  ];
}
