import type { Tone } from '../../themes/themes';
import type { TodayView } from '../../types/attendance';

const TONES = { off: 'muted', on_shift: 'good', on_break: 'waiting' } as const;

export function toneOf({ status, overdue }: TodayView): Tone {
  return overdue ? 'waiting' : TONES[status.state];
}
