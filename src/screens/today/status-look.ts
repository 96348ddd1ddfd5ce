import type { Tone } from '../../themes/themes';
import type { TodayView } from '../../types/attendance';

const TONES = { off: 'muted', on_shift: 'good', on_break: 'waiting' } as const;

/** The clock-in was asked for, so the shift earns no minutes yet. */
export function awaitsApproval({ status }: TodayView): boolean {
  return status.state !== 'off' && status.in.proposal?.status === 'pending';
}

export function toneOf(today: TodayView): Tone {
  return today.overdue || awaitsApproval(today)
    ? 'waiting'
    : TONES[today.status.state];
}
