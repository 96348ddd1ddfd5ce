import type { KeyValueStore } from '../../types/device';

export function outboxPrefix(
  employeeId: string,
  entity: 'punch' | 'receipt' | 'point',
): string {
  return `outbox/${employeeId}/${entity}/`;
}

/** The ids of the punches that wait on this phone, whoever made them. */
export function waitingPunchIds(storage: KeyValueStore): string[] {
  return storage
    .keys()
    .flatMap(key => /^outbox\/[^/]+\/punch\/(.+)/.exec(key)?.[1] ?? []);
}
