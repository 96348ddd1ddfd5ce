import type { Clock } from '../types/device';

declare const performance: { now(): number };

export const clock: Clock = {
  now: () => Date.now(),
  // React Native counts waking time since boot. A difference is a lower bound
  // across a relaunch and even a reboot, so all readings share one origin.
  monotonic: () => ({
    ms: Math.floor(performance.now()),
    origin: 'boot',
    countsSleep: false,
  }),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
