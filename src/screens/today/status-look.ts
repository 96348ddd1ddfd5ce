import type { ShiftStatus } from '@lerem/core/attendance/status';
import type { Tone } from '../../themes/themes';

const TONES = { off: 'muted', on_shift: 'good', on_break: 'waiting' } as const;

export function isForgotten(status: ShiftStatus): boolean {
  return status.state !== 'off' && status.forgotten;
}

export function toneOf(status: ShiftStatus): Tone {
  return isForgotten(status) ? 'waiting' : TONES[status.state];
}
