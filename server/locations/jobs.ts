import type { Job } from '../jobs/job';
import { deleteOldPoints } from './retention';

export const locationJobs: Job[] = [
  {
    name: 'delete-old-points',
    // Hourly, so that each run is small; and not on the hour, when shifts begin.
    cron: '23 * * * *',
    run: deps => deleteOldPoints(deps.db, deps.now()),
  },
];
