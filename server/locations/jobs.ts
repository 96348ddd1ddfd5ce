import { toIso } from '@lerem/core/time/units';
import type { Job } from '../jobs/job';
import { oldestKept } from './retention';

export const locationJobs: Job[] = [
  {
    name: 'delete-old-points',
    // Hourly, so that each run is small; and off the hour, when shifts begin.
    cron: '23 * * * *',
    async run({ db, now }) {
      const cutoff = toIso(oldestKept(now()));
      let cursor: string | null = null;
      do {
        cursor = await db.locations.deleteBefore(cutoff, cursor);
      } while (cursor);
    },
  },
];
