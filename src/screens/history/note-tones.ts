import type { DayNote } from '@lerem/core/history/note';
import type { Tone } from '../../themes/themes';

export const NOTE_TONES: Record<DayNote['kind'], Tone> = {
  refused: 'bad',
  not_counted: 'bad',
  missed: 'bad',
  overdue: 'waiting',
  awaiting_approval: 'waiting',
  no_clock_out: 'waiting',
  unpaired: 'waiting',
  unsynced: 'waiting',
  flagged: 'waiting',
  held: 'waiting',
  on_shift: 'good',
  on_break: 'good',
  corrected: 'good',
  late: 'good',
  breaks: 'good',
  no_breaks: 'good',
};
