import type { Correction } from '../api/corrections';
import type { RequestStatus } from '../api/decisions';
import type { Punch } from './model';
import { queuedPunch } from './sent';

type Proposal = NonNullable<Punch['proposal']>;

export function proposalStatus(status: RequestStatus): Proposal['status'] {
  return status === 'rejected' || status === 'cancelled' ? 'declined' : status;
}

/** Whether a correction stands against a punch's face verdict. */
export function disputes({ add, setAside }: Correction, punch: Punch): boolean {
  return (
    punch.faceStatus === 'rejected' &&
    (setAside.includes(punch.id) || add.some(({ kind }) => kind === punch.kind))
  );
}

/** The punches that a correction adds. Their ids serve only for a preview. */
export function proposedPunches(
  correction: Correction,
  proposal: Proposal,
  timezone: string,
): Punch[] {
  return correction.add.map(({ kind, time }, index) => ({
    ...queuedPunch(
      {
        id: `${proposal.requestId}/${index}`,
        kind,
        deviceTime: time,
        createdOffline: false,
        proposal: { proposedAt: proposal.proposedAt, note: '' },
      },
      timezone,
    ),
    syncStatus: 'synced',
    receivedAt: proposal.proposedAt,
    proposal,
  }));
}

/** The punches as they would be with a correction that is not stored yet. */
export function applyCorrection(
  punches: readonly Punch[],
  correction: Correction,
  proposal: Proposal,
  timezone: string,
): Punch[] {
  const all = [...punches, ...proposedPunches(correction, proposal, timezone)];
  return proposal.status === 'approved'
    ? asApproved(all, proposal.requestId, correction)
    : all;
}

/** The punches as they would be with a stored correction approved. */
export function asApproved(
  punches: readonly Punch[],
  requestId: string,
  { setAside }: Correction,
): Punch[] {
  return withProposalStatus(punches, requestId, 'approved').map(punch =>
    setAside.includes(punch.id) ? { ...punch, withdrawn: true } : punch,
  );
}

export function withProposalStatus(
  punches: readonly Punch[],
  requestId: string,
  status: Proposal['status'],
): Punch[] {
  return punches.map(punch =>
    punch.proposal?.requestId === requestId
      ? { ...punch, proposal: { ...punch.proposal, status } }
      : punch,
  );
}

/** The punches as they would be had a stored correction never been made. */
export function withoutCorrection(
  punches: readonly Punch[],
  requestId: string,
  withdrawnByIt: readonly string[],
): Punch[] {
  return punches
    .filter(punch => punch.proposal?.requestId !== requestId)
    .map(punch =>
      withdrawnByIt.includes(punch.id) ? { ...punch, withdrawn: false } : punch,
    );
}
