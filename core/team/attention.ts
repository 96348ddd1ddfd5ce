import type { BoardMember } from '../api/team';

const WORRYING: BoardMember['situation'][] = [
  'no_punch',
  'away',
  'not_seen',
  'late',
];

export function isWorrying({ situation }: BoardMember): boolean {
  return WORRYING.includes(situation);
}

/** On shift, and not known to be at a site. */
export function isOutOfPlace({ situation }: BoardMember): boolean {
  return situation === 'away' || situation === 'not_seen';
}

/** Lifts those with a flag to just under those whose situation needs attention. */
export function attentionFirst(board: readonly BoardMember[]): BoardMember[] {
  const needsAttention = (member: BoardMember) =>
    isWorrying(member) ||
    member.forgotten ||
    member.flags.length > 0 ||
    member.sharedFace;
  return [
    ...board.filter(needsAttention),
    ...board.filter(member => !needsAttention(member)),
  ];
}
