import type { SignedIn } from '../session/signed-in';
import { cacheKey } from '../storage/cache';
import { slot } from '../storage/slot';

/** How far an employee has come through the pages before enrollment. */
export function openIntroduction({ storage, employeeId }: SignedIn) {
  const stage = slot<'begun' | 'finished'>(
    storage,
    cacheKey(employeeId, 'introduction'),
  );
  return {
    hasBegun: () => stage.read() !== undefined,
    isFinished: () => stage.read() === 'finished',
    begin(): void {
      stage.write(stage.read() ?? 'begun');
    },
    finish(): void {
      stage.write('finished');
    },
  };
}
