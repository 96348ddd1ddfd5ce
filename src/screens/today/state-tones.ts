import type { ShiftState } from '@lerem/core/attendance/state-machine';
import type { Tone } from '../../themes/themes';

export const STATE_TONES: Record<ShiftState, Tone> = {
  off: 'muted',
  on_shift: 'good',
  on_break: 'waiting',
};
