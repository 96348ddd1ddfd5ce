import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
// sharp's libraries must be loaded by the main thread, so that they outlive
// the workers.
import 'sharp';
import { ApiError } from '../http/api-error';
import type { Outcome } from './face-worker';
import type { FaceMatcher } from './matcher';
import { DEFAULT_MODEL_DIR, hashModels } from './model-files';

/** Each worker holds its own copy of the models, so more is a choice. */
const DEFAULT_WORKERS = Math.min(2, availableParallelism());

/** About a second of work. Past that, a phone is better off trying later. */
const MAX_PHOTOS_PER_WORKER = 32;
const MAX_BYTES_PER_WORKER = 12 * 2 ** 20;

export async function createOnnxMatcher({
  workers = DEFAULT_WORKERS,
  modelDir = DEFAULT_MODEL_DIR,
}: { workers?: number; modelDir?: string } = {}): Promise<FaceMatcher> {
  const modelHash = await hashModels(modelDir);
  const pool = new Piscina({
    filename: new URL('face-worker.js', import.meta.url).href,
    workerData: { modelDir },
    minThreads: workers,
    maxThreads: workers,
  });
  try {
    await pool.run(null, { name: 'ready' });
  } catch (error) {
    await pool.destroy();
    throw error;
  }

  const accepted = new Set<Promise<unknown>>();
  let acceptedBytes = 0;
  let closing = false;

  async function run<T>(name: string, photo: Uint8Array): Promise<T> {
    if (
      closing ||
      accepted.size >= workers * MAX_PHOTOS_PER_WORKER ||
      acceptedBytes >= workers * MAX_BYTES_PER_WORKER
    ) {
      throw new ApiError(
        'unavailable',
        'Face checks are busy. Try again soon.',
      );
    }
    const task: Promise<Outcome<T>> = pool.run(photo, { name });
    accepted.add(task);
    acceptedBytes += photo.length;
    const outcome = await task.finally(() => {
      accepted.delete(task);
      acceptedBytes -= photo.length;
    });
    if ('refusal' in outcome) {
      throw new ApiError(outcome.refusal.code, outcome.refusal.message);
    }
    return outcome.value;
  }

  return {
    modelHash,
    readEnrollment: photo => run('enrollment', photo),
    readPunch: photo => run('punch', photo),
    async close() {
      closing = true;
      // Ending a worker in the middle of an inference aborts the process.
      await Promise.allSettled(accepted);
      await pool.destroy();
    },
  };
}
