import { setTimeout as pause } from 'node:timers/promises';
import { PHOTO_RETENTION_DAYS } from '@lerem/core/retention';
import { DAY, toIso } from '@lerem/core/time/units';
import type { Job } from '../jobs/job';
import type { FaceDeps } from './reference';
import { findSharedFaces } from './shared-faces';

const BATCH_SIZE = 200;
const PAUSE_MS = 50;

export async function deleteOldPhotos({ db, now }: FaceDeps): Promise<void> {
  const before = toIso(now() - PHOTO_RETENTION_DAYS * DAY);
  while (
    (await db.faces.deletePhotosBefore(before, BATCH_SIZE)) === BATCH_SIZE
  ) {
    await pause(PAUSE_MS);
  }
}

export const faceJobs: Job[] = [
  { name: 'find-shared-faces', cron: '* * * * *', run: findSharedFaces },
  { name: 'delete-old-photos', cron: '41 * * * *', run: deleteOldPhotos },
];
