import { useRef, useState } from 'react';

/** Runs an action, and ignores further calls until it has ended. */
export function useBusy<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [run, busy] as const;
}
