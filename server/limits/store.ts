export interface Usage {
  used: number;
  resetsAt: string;
}

export interface LimitStore {
  /** Counts one use. A count that has run out starts again, until `resetsAt`. */
  use(key: string, now: string, resetsAt: string): Promise<Usage>;
  giveBack(keys: string[]): Promise<void>;
  clear(keys: string[]): Promise<void>;
  deleteExpired(now: string): Promise<void>;
}
