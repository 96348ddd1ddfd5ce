import { DAY, toIso } from '@lerem/core/time/units';
import type { Job } from '../jobs/job';

export const attachmentJobs: Job[] = [
  {
    name: 'delete-unclaimed-attachments',
    cron: '40 * * * *',
    run: ({ db, now }) => db.attachments.deleteUnclaimed(toIso(now() - DAY)),
  },
];
