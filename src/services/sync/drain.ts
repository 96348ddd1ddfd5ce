import {
  MAX_POINTS_PER_CALL,
  MAX_PUNCHES_PER_CALL,
  syncLocations,
  syncPunches,
  type LocationPoint,
  type PunchResult,
} from '@lerem/core/api/attendance';
import { isFaceMatch, verifyFace } from '@lerem/core/api/face';
import type { Punch } from '@lerem/core/attendance/model';
import { isProposed } from '@lerem/core/attendance/sent';
import { discardPhoto, punchPhotoName } from '../face/photos';
import { failedWith, FailureError, isRefusal } from '../failure';
import type { SignedIn } from '../session/signed-in';
import type { PointQueue } from './point-queue';
import type { PunchQueue, WaitingPunch } from './punch-queue';

export interface Outbox {
  punches: PunchQueue;
  points: PointQueue;
}

export function pendingCount({ punches, points }: Outbox): number {
  return punches.get().waiting.length + points.count.get();
}

/**
 * Sends the next batch, and rejects if it has to be tried later. Points go
 * last, since the server keeps only those that its punches put on shift.
 */
export function sendNextBatch(
  employee: SignedIn,
  { punches, points }: Outbox,
): Promise<void> {
  const batch = punches.get().waiting.slice(0, MAX_PUNCHES_PER_CALL);
  return batch.length > 0
    ? sendPunches(employee, punches, batch)
    : sendPoints(employee, points);
}

async function sendPunches(
  employee: SignedIn,
  queue: PunchQueue,
  batch: WaitingPunch[],
) {
  const checked: WaitingPunch[] = [];
  try {
    for (const item of batch) {
      await checkFace(employee, queue, item);
      checked.push(item);
    }
  } catch (error) {
    // A server too busy for one more face can still store the punches before it.
    if (checked.length > 0 && !failedWith(error, 'offline', 'timeout')) {
      await storePunches(employee, queue, checked);
    }
    throw error;
  }
  await storePunches(employee, queue, checked);
}

async function checkFace(
  { client }: SignedIn,
  queue: PunchQueue,
  item: WaitingPunch,
) {
  const { sent, punch } = item;
  if (isProposed(sent) || punch.faceStatus !== 'pending') {
    return;
  }
  try {
    const { score } = await client.call(verifyFace, {
      photoForm: { punchId: sent.id },
      photo: punchPhotoName(sent.id),
    });
    queue.noteFace(item, isFaceMatch(score) ? 'matched' : 'rejected');
  } catch (error) {
    // With its photo lost or refused the punch still goes, to be kept as rejected.
    if (!isRefusal(error)) {
      throw error;
    }
  }
}

function storePunches(
  employee: SignedIn,
  queue: PunchQueue,
  batch: WaitingPunch[],
) {
  async function settle(verdicts: [Punch, PunchResult][]) {
    queue.settle(verdicts);
    await Promise.all(
      verdicts
        .filter(([punch]) => !punch.proposal)
        .map(([punch]) => discardPhoto(employee, punchPhotoName(punch.id))),
    );
  }

  return sendApart(batch, {
    async send(items) {
      const { results } = await employee.client.call(syncPunches, {
        body: { punches: items.map(item => item.sent) },
      });
      await settle(
        items.map(({ punch }, index) => {
          const result = results[index];
          if (result?.id !== punch.id) {
            throw new FailureError('unavailable');
          }
          return [punch, result];
        }),
      );
    },
    refused: ({ punch }) =>
      settle([
        [
          punch,
          { id: punch.id, status: 'failed', faceStatus: punch.faceStatus },
        ],
      ]),
  });
}

function sendPoints({ client }: SignedIn, queue: PointQueue) {
  return sendApart<LocationPoint>(queue.oldest(MAX_POINTS_PER_CALL), {
    async send(points) {
      const { discarded } = await client.call(syncLocations, {
        body: { points },
      });
      queue.remove(points);
      queue.discarded.set(queue.discarded.get() + discarded);
    },
    refused: async point => queue.remove([point]),
  });
}

/** Halves a batch that is refused as a whole, until the item at fault is alone. */
async function sendApart<Item>(
  items: Item[],
  sender: {
    send(items: Item[]): Promise<void>;
    refused(item: Item): Promise<void>;
  },
): Promise<void> {
  try {
    await sender.send(items);
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    if (items.length === 1) {
      return sender.refused(items[0] as Item);
    }
    const half = Math.ceil(items.length / 2);
    await sendApart(items.slice(0, half), sender);
    await sendApart(items.slice(half), sender);
  }
}
