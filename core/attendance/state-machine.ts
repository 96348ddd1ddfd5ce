import type { PunchKind } from './model';

export type ShiftState = 'off' | 'on_shift' | 'on_break';

const MOVES: Record<ShiftState, Partial<Record<PunchKind, ShiftState>>> = {
  off: { in: 'on_shift' },
  on_shift: { break_start: 'on_break', out: 'off' },
  on_break: { break_end: 'on_shift', out: 'off' },
};

/** Null when the state refuses that kind of punch. */
export function nextState(
  state: ShiftState,
  kind: PunchKind,
): ShiftState | null {
  return MOVES[state][kind] ?? null;
}
