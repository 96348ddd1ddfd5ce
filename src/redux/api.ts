import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import type { Answer, Endpoint } from '@lerem/core/api/endpoint';
import type { Account } from '../services/account';
import type { Call } from '../services/api/transport';
import { toFailure } from '../services/failure';
import type { Services } from '../services/services';
import type { Failure } from '../types/failure';

const TAGS = [
  'Profile',
  'Today',
  'History',
  'Calendar',
  'Sharing',
  'Balances',
  'Leave',
  'Requests',
  'Approvals',
  'Payslips',
  'Documents',
  'Notifications',
  'Team',
  'Passkeys',
] as const;
export type Tag = (typeof TAGS)[number];

/** Puts answers that were kept on the phone back in the store, by cache key. */
export const answersRestored =
  createAction<Record<string, object>>('answersRestored');

export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: action =>
    answersRestored.match(action)
      ? ({
          queries: action.payload,
          mutations: {},
          provided: { tags: {}, keys: {} },
        } as never)
      : undefined,
  endpoints: () => ({}),
});

/**
 * Spread into a query to keep its answer on the phone. Only for the
 * employee's own data, and never for photos.
 */
export const keptOffline = {
  keepUnusedDataFor: Infinity,
  extraOptions: { keptOffline: true },
};

/**
 * What a mutation makes stale. After a time-out nothing is asked again: those
 * calls would hang too, and hold up the refresh that follows a resend.
 */
export function changes(...tags: Tag[]) {
  return (_result: unknown, failure?: Failure) =>
    failure?.code === 'timeout' ? [] : tags;
}

/** The services, from a thunk's extra argument. */
export function servicesIn(extra: unknown): Services {
  return (extra as () => Services)();
}

type QueryFn<Arg, Result> = (
  arg: Arg,
  queryApi: BaseQueryApi,
  options: object,
) => Promise<{ data: Result; meta: object } | { error: Failure }>;

/** A `queryFn` that does any work as the signed-in employee. */
export function runs<Result>(
  work: (account: Account) => Promise<Result>,
): QueryFn<void, Result>;
export function runs<Result, Arg>(
  work: (account: Account, arg: Arg) => Promise<Result>,
): QueryFn<Arg, Result>;
export function runs<Result, Arg>(
  work: (account: Account, arg: Arg) => Promise<Result>,
): QueryFn<Arg, Result> {
  return async (arg, { extra }, options) => {
    const services = servicesIn(extra);
    try {
      return { data: await work(services.signedIn(), arg), meta: options };
    } catch (error) {
      services.report(error);
      return { error: toFailure(error) };
    }
  };
}

/** A `queryFn` that makes one API call, built from the hook's argument. */
export function calls<E extends Endpoint>(
  endpoint: E,
  toCall: () => Call<E>,
): QueryFn<void, Answer<E>>;
export function calls<E extends Endpoint, Arg>(
  endpoint: E,
  toCall: (arg: Arg) => Call<E>,
): QueryFn<Arg, Answer<E>>;
export function calls<E extends Endpoint, Arg>(
  endpoint: E,
  toCall: (arg: Arg) => Call<E>,
): QueryFn<Arg, Answer<E>> {
  return runs(({ client }: Account, arg: Arg) =>
    client.call(endpoint, toCall(arg)),
  );
}
