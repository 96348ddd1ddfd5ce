import { createContext, useContext } from 'react';
import type { Runtime } from '../redux/runtime';
import type { Device } from '../types/device';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime needs a RuntimeContext above it');
  }
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}
