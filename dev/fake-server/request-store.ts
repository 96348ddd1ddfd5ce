import type { GeneralRequest } from '@lerem/core/api/requests';
import type { RequestStore } from '@lerem/server/requests/store';
import { memoryDecidables } from './decidable-store';
import type { Memory } from './memory';

export function memoryRequestStore(memory: Memory): RequestStore {
  const { store, ofEmployee } = memoryDecidables<GeneralRequest>(memory);
  return {
    ...store,
    decidedByHr: async employeeId =>
      ofEmployee(employeeId).filter(
        ({ status, deciderId }) =>
          !deciderId && (status === 'approved' || status === 'rejected'),
      ),
  };
}
