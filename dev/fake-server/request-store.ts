import type { GeneralRequest } from '@lerem/core/api/requests';
import type { RequestStore } from '@lerem/server/requests/store';
import { memoryDecidables } from './decidable-store';
import type { Memory } from './memory';

export function memoryRequestStore(memory: Memory): RequestStore {
  return memoryDecidables<GeneralRequest>(memory).store;
}
