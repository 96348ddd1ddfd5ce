import type { Punch } from './model';

/** Whether a punch earns time, may yet once approved, or never will as it is. */
type Standing = 'earning' | 'awaiting_approval' | 'void';

const PROPOSAL_STANDING = {
  approved: 'earning',
  pending: 'awaiting_approval',
  declined: 'void',
} as const;

/** A punch whose face check is still pending earns until it is rejected. */
export function standingOf(punch: Punch): Standing {
  if (punch.withdrawn || punch.review === 'set_aside') {
    return 'void';
  }
  if (punch.proposal) {
    return PROPOSAL_STANDING[punch.proposal.status];
  }
  const refused =
    punch.faceStatus === 'rejected' || punch.syncStatus === 'failed';
  return refused && punch.review !== 'accepted' ? 'void' : 'earning';
}

export function isUnapproved(punch: Punch): boolean {
  return punch.proposal !== null && punch.proposal.status !== 'approved';
}

export function hasOpenFlag(punch: Punch): boolean {
  return punch.flags.length > 0 && punch.review === null && !punch.withdrawn;
}
