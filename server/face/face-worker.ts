import type { ErrorCode } from '@lerem/core/api/errors';
import { workerData } from 'piscina';
import { ApiError } from '../http/api-error';
import { loadModels } from './models';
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

const models = await loadModels((workerData as { modelDir: string }).modelDir);

export const ready = () => true;
export const enrollment = (photo: Uint8Array) =>
  outcomeOf(readEnrollment(models, photo));
export const punch = (photo: Uint8Array) => outcomeOf(readPunch(models, photo));
