import type { DatePickerProps } from '../types/device';

// The system's picker deals in instants on the phone's own clock, whatever the
// employee's zone, so only a Date's local fields mean anything here.

export function pickerValues({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DatePickerProps) {
  if (mode === 'time') {
    // A day with no clock change, so that every time exists.
    return { mode, value: new Date(`2001-01-10T${value}:00`) };
  }
  return {
    mode,
    value: new Date(`${clamp(value, minimumDate, maximumDate)}T12:00:00`),
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59`) : undefined,
  };
}

export function pickedValue(mode: DatePickerProps['mode'], date: Date) {
  return mode === 'time'
    ? `${pad(date.getHours())}:${pad(date.getMinutes())}`
    : `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** The wheel would show the nearest allowed date without reporting it. */
function clamp(date: string, first?: string, last?: string) {
  if (first && date < first) {
    return first;
  }
  return last && date > last ? last : date;
}

const pad = (part: number) => String(part).padStart(2, '0');
