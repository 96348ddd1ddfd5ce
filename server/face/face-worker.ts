import type { ErrorCode } from '@lerem/core/api/errors';
import { workerData } from 'piscina';
import { ApiError } from '../http/api-error';
import { loadModels, type Models } from './models';
import { readEnrollment, readPunch } from './pipeline';

/** An error loses its class between threads, so a refusal travels as data. */
export type Outcome<T> =
  { value: T } | { refusal: { code: ErrorCode; message: string } };

async function outcomeOf<T>(work: Promise<T>): Promise<Outcome<T>> {
  try {
    return { value: await work };
  } catch (error) {
    if (error instanceof ApiError) {
      return { refusal: { code: error.code, message: error.message } };
    }
    throw error;
  }
}

const { modelDir } = workerData as { modelDir: string };
let loaded: Promise<Models> | undefined;

// Loaded inside a task, so that bad weights fail that task and not the thread.
const models = () => (loaded ??= loadModels(modelDir));

export async function ready(): Promise<void> {
  await models();
}

export async function enrollment(photo: Uint8Array) {
  return outcomeOf(readEnrollment(await models(), photo));
}

export async function punch(photo: Uint8Array) {
  return outcomeOf(readPunch(await models(), photo));
}
