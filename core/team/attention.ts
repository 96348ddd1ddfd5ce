import type { BoardMember } from '../api/team';
import { LONG_SEGMENT_MS } from '../attendance/days';
import { MINUTE } from '../time/units';

const WORRYING: BoardMember['situation'][] = [
  'no_punch',
  'away',
  'not_seen',
  'late',
];

export function isWorrying({ situation }: BoardMember): boolean {
  return WORRYING.includes(situation);
}

export function forgotToClockOut({
  state,
  totalMinutes,
}: BoardMember): boolean {
  return state !== 'off' && totalMinutes * MINUTE > LONG_SEGMENT_MS;
}

/** Lifts those with a flag to just under those whose situation needs attention. */
export function attentionFirst(board: readonly BoardMember[]): BoardMember[] {
  const needsAttention = (member: BoardMember) =>
    isWorrying(member) ||
    forgotToClockOut(member) ||
    member.flags.length > 0 ||
    member.sharedFace;
  return [
    ...board.filter(needsAttention),
    ...board.filter(member => !needsAttention(member)),
  ];
}
