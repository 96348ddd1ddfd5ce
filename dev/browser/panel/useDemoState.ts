import { useEffect, useState } from 'react';
import { DEMO_EVENT, type DemoState } from './demo-state';

export function useDemoState(): DemoState | null {
  const [state, setState] = useState<DemoState | null>(null);
  useEffect(() => {
    import.meta.hot?.on(DEMO_EVENT, setState);
    import.meta.hot?.send(DEMO_EVENT);
    return () => import.meta.hot?.off(DEMO_EVENT, setState);
  }, []);
  return state;
}
