import type { Deps } from '../deps';

/** Work that one of the servers does on a schedule. */
export interface Job {
  name: string;
  /** In UTC. */
  cron: string;
  run(deps: Deps): Promise<void>;
}
