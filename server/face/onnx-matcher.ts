import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
// sharp's libraries must be loaded by the main thread, so that they outlive
// the workers.
import 'sharp';
import { ApiError } from '../http/api-error';
import { createGate } from '../http/gate';
import type { Outcome } from './face-worker';
import type { FaceMatcher } from './matcher';
import { DEFAULT_MODEL_DIR, hashModels } from './model-files';

/** Each worker holds its own copy of the models, so more is a choice. */
const DEFAULT_WORKERS = Math.min(2, availableParallelism());

/** About a second of work. Past that, a phone is better off trying later. */
const MAX_PHOTOS_PER_WORKER = 32;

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
    stricterFIFO: true,
    // An idle worker's event loop must run, to free the last photo's memory.
    atomics: 'disabled',
    // Frequent small collections keep few dead photos in memory.
    resourceLimits: { maxYoungGenerationSizeMb: 2 },
  });

  /** Ending a worker while it is inside a model aborts the process. */
  async function stopAfter(tasks: Iterable<Promise<unknown>>) {
    await Promise.allSettled(tasks);
    await pool.destroy();
  }

  const starts = Array.from({ length: workers }, () =>
    pool.run(null, { name: 'ready' }),
  );
  try {
    await Promise.all(starts);
  } catch (error) {
    await stopAfter(starts);
    throw error;
  }

  const gate = createGate(workers * MAX_PHOTOS_PER_WORKER);
  const accepted = new Set<Promise<unknown>>();
  let closing = false;

  async function run<T>(name: string, photo: Uint8Array): Promise<T> {
    if (closing) {
      throw new ApiError('unavailable', 'The server is stopping.');
    }
    const task = gate<Outcome<T>>(() => pool.run(photo, { name }));
    accepted.add(task);
    const outcome = await task.finally(() => accepted.delete(task));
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
      await stopAfter(accepted);
    },
  };
}
