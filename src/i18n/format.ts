import type { Language, LocalName } from '@lerem/core/api/fields';
import {
  addDays,
  daysBetween,
  monthOf,
  weekdayOf,
  yearOf,
} from '@lerem/core/time/dates';
import { DAY, HOUR, MINUTE, toMs, type Instant } from '@lerem/core/time/units';
import { dateInZone, timeInZone } from '@lerem/core/time/zones';
import { isolate, joinInOrder } from './bidi';
import { i18n } from './i18n';
import { isRightToLeft } from './languages';

/** No line ends at either of these. */
const DASH = '–\u2060';
const SPACED_DASH = `\u00a0${DASH}\u00a0`;

// prettier-ignore
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'] as const;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export type Format = ReturnType<typeof createFormat>;

/**
 * Writes values for one reader. It avoids Intl, which on a phone follows the
 * phone's digits and has no Iraqi month names. Dates are `YYYY-MM-DD`.
 */
export function createFormat(language: Language, timezone: string) {
  const t = i18n.getFixedT(language);
  const rightToLeft = isRightToLeft(language);

  const time = (instant: Instant, zone = timezone) => timeInZone(instant, zone);
  const dateOf = (instant: Instant, zone = timezone) =>
    dateInZone(instant, zone);
  const weekday = (date: string) =>
    t(`format.weekdays.${nameAt(WEEKDAYS, weekdayOf(date))}`);
  const dayMonth = (date: string) =>
    t('format.dayMonth', {
      day: dayOf(date),
      month: t(`format.monthsShort.${monthKey(date)}`),
    });
  const fullDate = (date: string) => `${dayMonth(date)} ${yearOf(date)}`;
  const range = (start: string, end: string) =>
    joinInOrder([start, end], rightToLeft ? SPACED_DASH : DASH, rightToLeft);
  const list = (parts: readonly string[]) =>
    joinInOrder(parts, `${t('format.comma')} `, rightToLeft);
  const dateTime = (instant: Instant, zone = timezone) =>
    list([dayMonth(dateOf(instant, zone)), time(instant, zone)]);
  const duration = (minutes: number) =>
    t('format.duration', {
      hours: String(Math.floor(minutes / 60)),
      minutes: String(minutes % 60).padStart(2, '0'),
    });

  return {
    /** 13:05 */
    time,
    /** The date, `YYYY-MM-DD`, that an instant falls on. */
    dateOf,
    /** Thu */
    weekday,
    /** 7 Jan */
    date: dayMonth,
    /** 7 Jan 2027 */
    fullDate,
    /** 08:00–12:00, with the start where reading starts. */
    range,
    /** Parts in reading order, with commas. */
    list,
    /** 7 h 05 m */
    duration,
    /** 1,250.5 */
    number,

    /** Thu 7 Jan */
    weekdayDate: (date: string) =>
      t('format.withWeekday', { weekday: weekday(date), date: dayMonth(date) }),

    /** 7 Jan, 13:05 */
    dateTime,

    /** 13:05, 13:05 yesterday or 13:05 on 7 Jan, to follow "at" or "since". */
    recentTime(instant: Instant, now: number, zone = timezone): string {
      const date = dateOf(instant, zone);
      const today = dateOf(now, zone);
      const words = { time: time(instant, zone), date: dayMonth(date) };
      if (date === today) {
        return words.time;
      }
      return date === addDays(today, -1)
        ? t('format.timeYesterday', words)
        : t('format.timeOnDate', words);
    },

    /** January 2027, from `YYYY-MM`. */
    month: (month: string) =>
      `${t(`format.months.${monthKey(month)}`)} ${yearOf(month)}`,

    /** 17–19 Jan, saying no more than it takes to tell the ends apart. */
    dateRange(from: string, to: string): string {
      if (from === to) {
        return dayMonth(from);
      }
      if (monthOf(from) === monthOf(to)) {
        return range(dayOf(from), dayMonth(to));
      }
      const write = yearOf(from) === yearOf(to) ? dayMonth : fullDate;
      return joinInOrder([write(from), write(to)], ' – ', rightToLeft);
    },

    /** 8 h, 15 m or 7 h 30 m */
    shortDuration(minutes: number): string {
      if (minutes % 60 === 0) {
        return t('format.hours', { hours: String(minutes / 60) });
      }
      return minutes < 60
        ? t('format.minutes', { minutes: String(minutes) })
        : duration(minutes);
    },

    /** 2.5 days */
    days: (count: number) => t('format.days', { count }),

    /** 18 min ago */
    age(instant: Instant, now: number): string {
      const ms = now - toMs(instant);
      if (ms < MINUTE) {
        return t('format.justNow');
      }
      if (ms < HOUR) {
        return t('format.minutesAgo', { count: Math.floor(ms / MINUTE) });
      }
      const days = daysBetween(dateOf(instant), dateOf(now));
      return ms < DAY || days === 0
        ? t('format.hoursAgo', { count: Math.floor(ms / HOUR) })
        : t('format.daysAgo', { count: days });
    },

    /** 400 m or 1.2 km */
    distance: (metres: number): string =>
      Math.round(metres) < 1000
        ? t('format.metres', { number: number(Math.round(metres)) })
        : t('format.kilometres', {
            number: number(Math.round(metres / 100) / 10),
          }),

    /** For any text that a person wrote, before it goes into a sentence. */
    isolate: (text: string) => isolate(text, rightToLeft),

    /** HR's name for something, in this language if HR gave one. */
    localName: (name: LocalName) =>
      isolate(
        name[language] || name.en || name.ar || name.ckb || '',
        rightToLeft,
      ),
  };
}

function number(value: number): string {
  return String(Math.round(value * 100) / 100).replace(
    /\B(?=(\d{3})+(?!\d))/g,
    ',',
  );
}

function dayOf(date: string): string {
  return String(Number(date.slice(8, 10)));
}

function monthKey(date: string) {
  return nameAt(MONTHS, Number(date.slice(5, 7)) - 1);
}

function nameAt<Name>(names: readonly Name[], index: number): Name {
  const name = names[index];
  if (name === undefined) {
    throw new RangeError('Expected a date as YYYY-MM-DD');
  }
  return name;
}
