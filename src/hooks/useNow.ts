import { useEffect, useState } from 'react';
import { useDevice } from './useRuntime';

/** The time, renewed on each multiple of `everyMs` while the app is in view. */
export function useNow(everyMs: number): number {
  const { clock, lifecycle } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const wait = () => clock.after(everyMs - (clock.now() % everyMs), tick);
    let cancel = wait();
    function tick() {
      cancel();
      if (lifecycle.isForeground()) {
        setNow(clock.now());
        cancel = wait();
      }
    }
    const unsubscribe = lifecycle.onChange(tick);
    return () => {
      cancel();
      unsubscribe();
    };
  }, [clock, lifecycle, everyMs]);

  return now;
}
