import {
  isFulfilled,
  type Middleware,
  type MiddlewareAPI,
} from '@reduxjs/toolkit';
import { cacheKey } from '../services/storage/cache';
import { readAll, slot } from '../services/storage/slot';
import { watched } from '../services/watched';
import type { Clock, KeyValueStore } from '../types/device';
import { answersRestored } from './api';
import type { StoreState } from './store';

/** Beyond those fetched ahead; the longest unread make way. */
export const MAX_KEPT_ANSWERS = 40;

type Queries = StoreState['api']['queries'];
type Answer = NonNullable<Queries[string]>;

interface QueryMeta {
  arg: { queryCacheKey?: string };
  baseQueryMeta?: { keptOffline?: boolean };
}

export type AnswerKeeper = ReturnType<typeof createAnswerKeeper>;

/**
 * Mirrors the `keptOffline` queries to storage, one key each, so that a new
 * answer is on disk at once and costs one small write.
 */
export function createAnswerKeeper(storage: KeyValueStore, clock: Clock) {
  const revision = watched(0);
  const unsaved = new Set<string>();
  let prefix: string | null = null;
  let kept = new Map<string, Answer | undefined>();
  let pinned = new Set<string>();
  let seen: Queries | undefined;

  function mirror(store: MiddlewareAPI) {
    const { queries } = (store.getState() as StoreState).api;
    if (prefix === null || queries === seen) {
      return;
    }
    seen = queries;
    const dropped: Record<string, Answer> = {};
    let changed = false;
    for (const [key, answer] of Array.from(kept)) {
      const query = queries[key];
      if (!query && answer) {
        // RTK Query drops an outdated answer that no screen shows. Offline, it
        // is still better than none.
        dropped[key] = toStored(answer);
      } else if (query?.data !== undefined && !isSame(query, answer)) {
        save(key, query);
        changed = true;
      }
    }
    if (Object.keys(dropped).length > 0) {
      store.dispatch(answersRestored(dropped));
    }
    if (changed) {
      evict();
      revision.set(revision.get() + 1);
    }
  }

  function save(key: string, answer: Answer) {
    kept.set(key, answer);
    if (slot(storage, prefix + key).write(toStored(answer))) {
      unsaved.delete(key);
    } else {
      unsaved.add(key);
    }
  }

  function evict() {
    const surplus = Array.from(kept)
      .filter(([key]) => !pinned.has(key))
      .sort(
        ([, a], [, b]) =>
          (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
      )
      .slice(MAX_KEPT_ANSWERS);
    for (const [key] of surplus) {
      kept.delete(key);
      unsaved.delete(key);
      storage.remove(prefix + key);
    }
  }

  const middleware: Middleware = store => next => action => {
    let passed = action;
    if (isFulfilled(action)) {
      const { arg, baseQueryMeta } = action.meta as QueryMeta;
      if (baseQueryMeta?.keptOffline && arg.queryCacheKey) {
        kept.set(arg.queryCacheKey, kept.get(arg.queryCacheKey));
      }
      // "Last updated" is told by the same clock as every other time shown.
      passed = {
        ...action,
        meta: { ...action.meta, fulfilledTimeStamp: clock.now() },
      };
    }
    const result = next(passed);
    mirror(store);
    return result;
  };

  return {
    middleware,
    /** Rises whenever a kept answer changes. */
    revision,
    isAllOnDisk: () => unsaved.size === 0,

    /** These answers never make way. */
    pin(keys: readonly string[]): void {
      pinned = new Set(keys);
    },

    /** Puts an employee's answers in the store, and keeps their new ones. */
    open(store: MiddlewareAPI, employeeId: string): void {
      prefix = cacheKey(employeeId, 'answer/');
      kept = readAll<Answer>(storage, prefix);
      seen = undefined;
      mirror(store);
    },

    close(): void {
      prefix = null;
      kept.clear();
      unsaved.clear();
    },
  };
}

function isSame(query: Answer, saved: Answer | undefined): boolean {
  return (
    query.data === saved?.data &&
    query.fulfilledTimeStamp === saved?.fulfilledTimeStamp
  );
}

/** Of a paged list only the first page is kept, since lists grow without end. */
function toStored({
  endpointName,
  originalArgs,
  requestId,
  fulfilledTimeStamp,
  data,
}: Answer): Answer {
  const { pages, pageParams } = (data ?? {}) as {
    pages?: unknown[];
    pageParams?: unknown[];
  };
  return {
    status: 'fulfilled',
    endpointName,
    originalArgs,
    requestId,
    fulfilledTimeStamp,
    data:
      pages && pageParams
        ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
        : data,
  } as Answer;
}
