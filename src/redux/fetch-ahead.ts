import { monthsIn, offlineRange } from '@lerem/core/sync/offline-range';
import { addDays, monthOf } from '@lerem/core/time/dates';
import { DAY, HOUR, MINUTE } from '@lerem/core/time/units';
import type { Account } from '../services/account';
import { every } from '../services/timing';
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
const PAST_MS = 7 * DAY;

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
  const { ledger, foreground, online } = account;
  const { clock } = account.device;
  let held: ReturnType<typeof subscribe> = [];

  const answerTo = (query: HeldQuery) =>
    store.getState().api.queries[query.queryCacheKey];
  const release = () => held.forEach(({ query }) => query.unsubscribe());

  function retryFailed() {
    for (const { query } of held) {
      if (answerTo(query)?.status === 'rejected') {
        query.refetch();
      }
    }
  }

  function update() {
    const wanted = subscribe(store, ledger.date.get());
    release();
    held = wanted;
    keeper.pin(held.map(({ query }) => query.queryCacheKey));
    retryFailed();
    for (const { query, maxAgeMs } of held) {
      const answer = answerTo(query);
      if (
        answer?.status === 'fulfilled' &&
        Math.abs(clock.now() - answer.fulfilledTimeStamp) >= maxAgeMs
      ) {
        query.refetch();
      }
    }
  }

  update();
  return stopAll([
    whenOn(foreground, update),
    whenOn(online, () => foreground.get() && update()),
    ledger.date.subscribe(() => foreground.get() && update()),
    every(
      clock,
      MINUTE,
      () => foreground.get() && online.get() && retryFailed(),
    ),
    release,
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
  const range = offlineRange(date);
  const near = monthsIn({ from: date, to: addDays(date, 1) });

  // A week-old copy of a month that has just ended would lack its last days.
  const firstLive = monthOf(addDays(date, -PAST_MS / DAY - 3));
  const usualAge = (month: string) =>
    month < firstLive ? PAST_MS : SETTLED_MS;
  return [
    ...hold(ALWAYS, [
      dispatch(today.initiate(undefined, BY_AGE_ONLY)),
      dispatch(profile.initiate(undefined, BY_AGE_ONLY)),
    ]),
    ...monthsIn(range).flatMap(month => [
      ...hold(near.includes(month) ? RECENT_MS : usualAge(month), [
        dispatch(calendar.initiate(month, BY_AGE_ONLY)),
      ]),
      // Today's answer keeps the latest days of history fresh. The coming
      // month is still empty, but it may begin while the phone has no signal.
      ...hold(usualAge(month), [
        dispatch(history.initiate(month, BY_AGE_ONLY)),
      ]),
    ]),
    ...hold(SETTLED_MS, [
      dispatch(balances.initiate(undefined, BY_AGE_ONLY)),
      dispatch(payslips.initiate(undefined, BY_AGE_ONLY)),
      dispatch(leaveList.initiate(undefined, BY_AGE_ONLY)),
      dispatch(requestList.initiate(undefined, BY_AGE_ONLY)),
    ]),
  ];
}
