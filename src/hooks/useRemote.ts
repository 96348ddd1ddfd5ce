import type { SerializedError } from '@reduxjs/toolkit';
import { useCallback, useMemo, useState } from 'react';
import { isUnreached } from '../services/failure';
import type { Failure, Outcome } from '../types/failure';
import type { Remote } from '../types/remote';
import { useOnline } from './useOnline';

/** The part of a query hook's result that a `Remote` is made from. */
interface QueryResult<T> {
  currentData?: T;
  error?: Failure | SerializedError;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch(): PromiseLike<unknown>;
}

const BUG: Failure = { code: 'internal' };

export function useRemote<T>(query: QueryResult<T>): Remote<T> {
  const { currentData: data, error, isUninitialized, refetch } = query;
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    if (!isUninitialized) {
      setRefreshing(true);
      await refetch();
      setRefreshing(false);
    }
  }, [isUninitialized, refetch]);

  const loading = data === undefined && (query.isFetching || !error);
  const failure = error && !loading ? asFailure(error) : null;
  const updatedAt =
    data === undefined ? null : (query.fulfilledTimeStamp ?? null);
  const offline = !online || isUnreached(failure);

  return useMemo(
    () => ({ data, refreshing, failure, offline, updatedAt, refresh }),
    [data, refreshing, failure, offline, updatedAt, refresh],
  );
}

/** Data made from two queries. It is as old as the older of them. */
export function useRemoteOfBoth<T>(
  data: T | undefined,
  first: QueryResult<unknown>,
  second: QueryResult<unknown>,
): Remote<T> {
  return useRemote({
    currentData: data,
    error: first.error ?? second.error,
    isFetching: first.isFetching || second.isFetching,
    isUninitialized: first.isUninitialized || second.isUninitialized,
    fulfilledTimeStamp: Math.min(
      first.fulfilledTimeStamp ?? 0,
      second.fulfilledTimeStamp ?? 0,
    ),
    refetch: useRefetchAll(first, second),
  });
}

export function useRefetchAll(
  { refetch: first }: QueryResult<unknown>,
  { refetch: second }: QueryResult<unknown>,
): () => Promise<unknown> {
  return useCallback(() => Promise.all([first(), second()]), [first, second]);
}

export async function outcomeOf(
  mutation: PromiseLike<{ error?: Failure | SerializedError }>,
): Outcome {
  const { error } = await mutation;
  return error ? asFailure(error) : null;
}

/** The `error` of a query or a mutation, as a failure that the app can word. */
export function asFailure(error: Failure | SerializedError): Failure {
  return 'message' in error || !error.code ? BUG : (error as Failure);
}
