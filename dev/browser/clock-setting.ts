/** A clock as plain data, so that a server and a page can keep the same time. */
export interface ClockSetting {
  /** What the clock showed when the machine's own showed `setAt`. */
  time: number;
  setAt: number;
  /** 1 is real time. */
  rate: number;
}

export const REAL_TIME: ClockSetting = { time: 0, setAt: 0, rate: 1 };

export function readClock({ time, setAt, rate }: ClockSetting): number {
  return Math.round(time + (Date.now() - setAt) * rate);
}
