import { useState } from 'react';
import type { Account } from '../services/account';
import { useRuntime } from './useRuntime';
import { useWatched } from './useWatched';

/** The signed-in employee's services. A screen that is sliding away keeps the last. */
export function useAccount(): Account {
  const current = useWatched(useRuntime().services.account);
  const [last, setLast] = useState(current);
  if (current && current !== last) {
    setLast(current);
  }
  const account = current ?? last;
  if (!account) {
    throw new Error('Nobody is signed in');
  }
  return account;
}
