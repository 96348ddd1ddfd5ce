import type { PunchResult } from '@lerem/core/api/attendance';
import type { FaceStatus, Punch } from '@lerem/core/attendance/model';
import type { SentPunch } from '@lerem/core/attendance/sent';
import { toMs } from '@lerem/core/time/units';
import type { KeyValueStore } from '../../types/device';
import type { FailedPunch } from '../../types/sync';
import { FailureError } from '../failure';
import { readAll, slot } from '../storage/slot';
import { watched } from '../watched';
import { outboxPrefix } from './outbox-keys';

export interface WaitingPunch {
  sent: SentPunch;
  /** How the phone shows it meanwhile. */
  punch: Punch;
}

/** The server's verdict, kept until the cached days show it. */
export interface Receipt {
  punch: Punch;
  /** False if the server could not keep the punch at all. */
  stored: boolean;
  /** Why it failed, until the employee dismisses that. */
  reason: FailedPunch['reason'] | null;
}

export type PunchQueue = ReturnType<typeof openPunchQueue>;

/** One employee's punches, from the tap to the verdict, each under its own key. */
export function openPunchQueue(storage: KeyValueStore, employeeId: string) {
  const waitingPrefix = outboxPrefix(employeeId, 'punch');
  const receiptPrefix = outboxPrefix(employeeId, 'receipt');
  const waitingSlot = (id: string) =>
    slot<WaitingPunch>(storage, waitingPrefix + id);
  const receiptSlot = (id: string) =>
    slot<Receipt>(storage, receiptPrefix + id);
  const waiting = readAll<WaitingPunch>(storage, waitingPrefix);
  const receipts = readAll<Receipt>(storage, receiptPrefix);

  const snapshot = () => ({
    waiting: oldestFirst(waiting),
    receipts: oldestFirst(receipts),
  });
  const contents = watched(snapshot());

  function forget(id: string) {
    receiptSlot(id).clear();
    receipts.delete(id);
  }

  return {
    get: contents.get,
    subscribe: contents.subscribe,

    /** When this returns, the punch is on disk. */
    add(item: WaitingPunch): void {
      if (!waitingSlot(item.sent.id).write(item)) {
        throw new FailureError('storage_full');
      }
      waiting.set(item.sent.id, item);
      contents.set(snapshot());
    },

    /** Remembers the face verdict, so that the photo is uploaded only once. */
    noteFace({ sent, punch }: WaitingPunch, faceStatus: FaceStatus): void {
      const item = { sent, punch: { ...punch, faceStatus } };
      waitingSlot(sent.id).write(item);
      waiting.set(sent.id, item);
      contents.set(snapshot());
    },

    settle(verdicts: readonly [Punch, PunchResult][]): void {
      for (const [punch, result] of verdicts) {
        const receipt = toReceipt(punch, result);
        // With no room for the receipt, the next launch sends the punch again.
        if (receiptSlot(punch.id).write(receipt)) {
          waitingSlot(punch.id).clear();
        }
        waiting.delete(punch.id);
        receipts.set(punch.id, receipt);
      }
      contents.set(snapshot());
    },

    dismiss(id: string): void {
      const receipt = receipts.get(id);
      if (receipt?.stored) {
        const seen = { ...receipt, reason: null };
        receiptSlot(id).write(seen);
        receipts.set(id, seen);
      } else {
        forget(id);
      }
      contents.set(snapshot());
    },

    /** Drops the receipts that have nothing left to show. */
    prune(isShownElsewhere: (punch: Punch) => boolean): void {
      const spent = contents
        .get()
        .receipts.filter(
          ({ punch, reason }) => !reason && isShownElsewhere(punch),
        );
      if (spent.length > 0) {
        spent.forEach(({ punch }) => forget(punch.id));
        contents.set(snapshot());
      }
    },
  };
}

function toReceipt(
  punch: Punch,
  { status, faceStatus, code }: PunchResult,
): Receipt {
  if (status === 'done') {
    return {
      punch: { ...punch, faceStatus, syncStatus: 'synced' },
      stored: true,
      reason: faceStatus === 'rejected' ? 'face_mismatch' : null,
    };
  }
  const placeFault =
    code === 'outside_site' || code === 'location_imprecise' ? code : null;
  return {
    punch: { ...punch, faceStatus, syncStatus: 'failed', placeFault },
    stored: placeFault !== null,
    reason: code ?? 'invalid_input',
  };
}

function oldestFirst<T extends { punch: Punch }>(items: Map<string, T>): T[] {
  return Array.from(items.values()).sort(
    (a, b) => toMs(a.punch.deviceTime) - toMs(b.punch.deviceTime),
  );
}
