import type { SyncView } from '../../types/sync';
import { setIfDifferent, watched, type Watched } from '../watched';
import type { Outbox } from './drain';
import type { Sync } from './sync';

/** What the badge and its sheet show. */
export function watchSync(
  { punches, points }: Outbox,
  { progress }: Sync,
): Watched<SyncView> {
  function read(): SyncView {
    const { waiting, receipts } = punches.get();
    const { syncing, failure, nextTryAt } = progress.get();
    // A point on its way is not waiting, or the badge would blink every minute.
    const waitingPoints =
      points.count.get() === 1 && !failure ? 0 : points.count.get();
    const pendingCount = waiting.length + waitingPoints;
    return {
      pendingCount,
      waitingPunches: waiting.map(({ punch }) => punch),
      waitingPoints,
      failed: receipts.flatMap(({ punch, reason }) =>
        reason ? { punch, reason } : [],
      ),
      syncing: syncing && pendingCount > 0,
      failure,
      nextTryAt,
    };
  }

  const view = watched(read());
  for (const source of [punches, points.count, progress]) {
    source.subscribe(() => setIfDifferent(view, read()));
  }
  return view;
}
