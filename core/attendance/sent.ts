import type { CheckedPunch, ProposedPunch } from '../api/attendance';
import { locate, placeFault, type Site } from '../geo/geofence';
import { toIso } from '../time/units';
import { dateInZone } from '../time/zones';
import type { Punch } from './model';

export type SentPunch = CheckedPunch | ProposedPunch;

export function isProposed(sent: SentPunch): sent is ProposedPunch {
  return 'proposal' in sent;
}

/** A sent punch as it stands before the server's verdict: queued, face pending. */
export function queuedPunch(
  sent: SentPunch,
  timezone: string,
  sites: readonly Site[] = [],
): Punch {
  const fence = isProposed(sent) ? null : locate(sent, sites);
  return {
    id: sent.id,
    kind: sent.kind,
    deviceTime: toIso(sent.deviceTime),
    timezone,
    date: dateInZone(sent.deviceTime, timezone),
    siteId: fence?.inside ? fence.site.id : null,
    faceStatus: 'pending',
    syncStatus: 'queued',
    placeFault: null,
    createdOffline: sent.createdOffline,
    receivedAt: null,
    flags: [],
    proposal: isProposed(sent)
      ? {
          requestId: sent.id,
          proposedAt: toIso(sent.proposal.proposedAt),
          status: 'pending',
        }
      : null,
    review: null,
    withdrawn: false,
  };
}

/** The server's verdict on where a punch was made. */
export function placeVerdict(
  sent: CheckedPunch,
  sites: readonly Site[],
): Pick<Punch, 'placeFault' | 'syncStatus'> {
  const fault = placeFault(sent.kind, sent, locate(sent, sites));
  return { placeFault: fault, syncStatus: fault ? 'failed' : 'synced' };
}
