import type { Calendar } from '@lerem/core/api/calendar';
import type { Language } from '@lerem/core/api/fields';
import type { Day, Segment } from '@lerem/core/attendance/model';
import type { DayNote } from '@lerem/core/history/note';
import { endsNextDay } from '@lerem/core/schedule/shifts';
import { shiftsToWork } from '@lerem/core/schedule/turnout';
import type { Format } from './format';
import { i18n } from './i18n';

export type DayWording = ReturnType<typeof createDayWording>;

/** Words for a day and its plan, the same on screens and in a shared file. */
export function createDayWording(language: Language, format: Format) {
  const t = i18n.getFixedT(language);

  const span = (
    { start, end }: Pick<Segment, 'start' | 'end'>,
    timezone: string,
    runsToNow = false,
  ) =>
    format.range(
      format.time(start, timezone),
      end
        ? format.time(end, timezone)
        : t(runsToNow ? 'today.now' : 'history.open'),
    );

  return {
    /** 13:00–open */
    span,
    /** 08:00–12:00, 13:00–open */
    spans: (day: Day) =>
      format.list(day.segments.map(each => span(each, day.timezone))),

    /** The holidays and leave of one date. */
    timeOff: ({ holidays, leave }: Calendar) => [
      ...holidays.map(({ name }) => ({
        name: format.localName(name),
        kind: t('today.holiday'),
        isHoliday: true,
      })),
      ...leave.map(({ typeName, halfDay }) => ({
        name: format.localName(typeName),
        kind: t(halfDay ? 'today.halfDayLeave' : 'today.onLeave'),
        isHoliday: false,
      })),
    ],

    /** Each site of one date, with the hours to work there. */
    sites(plan: Calendar) {
      const shifts = shiftsToWork(plan);
      return [...new Set(shifts.map(shift => shift.siteName))].map(name => {
        const there = shifts.filter(shift => shift.siteName === name);
        return {
          name: format.isolate(name),
          hours: format.list(
            there.map(shift => format.range(shift.startTime, shift.endTime)),
          ),
          overnight: there.some(endsNextDay),
        };
      });
    },

    note(note: DayNote, timezone: string): string {
      switch (note.kind) {
        case 'refused':
          return t('history.note.refused', {
            reason: t(`refusal.${note.reason}.title`),
            time: format.time(note.time, timezone),
          });
        case 'flagged':
          return t(`trustFlag.${note.flag}`);
        case 'missed':
        case 'overdue':
          return t(`history.note.${note.kind}`, { time: note.startTime });
        case 'late':
        case 'breaks':
          return t(`history.note.${note.kind}`, {
            duration: format.shortDuration(note.minutes),
          });
        case 'on_shift':
        case 'on_break':
          return t(`shiftState.${note.kind}`);
        default:
          return t(`history.note.${note.kind}`);
      }
    },
  };
}
