import type { BoardMember } from '@lerem/core/api/team';
import type { Format } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../themes/themes';

const TONES: Partial<Record<BoardMember['situation'], Tone>> = {
  no_punch: 'bad',
  away: 'waiting',
  not_seen: 'waiting',
  late: 'waiting',
  on_site: 'good',
};

export function presenceOf({ situation }: BoardMember): Tone {
  return TONES[situation] ?? 'muted';
}

/** Where a report stands, in a few words. Times are in their own zone. */
export function wordSituation(
  member: BoardMember,
  format: Format,
  now: number,
): string {
  const { situation, lateMinutes, point, siteName, timezone } = member;
  const site = format.isolate(siteName ?? '');
  const at = (instant: string | null) => ({
    time: format.recentTime(instant ?? now, now, timezone),
  });

  switch (situation) {
    case 'no_punch':
    case 'due_later':
      return i18n.t(`team.situation.${situation}`, at(member.dueAt));
    case 'on_break':
    case 'finished':
      return i18n.t(`team.situation.${situation}`, at(member.since));
    case 'away':
      return i18n.t('team.situation.away', {
        distance: format.distance(member.metresAway ?? 0),
        site,
      });
    case 'not_seen':
      return point
        ? i18n.t('team.situation.not_seen', {
            age: format.age(point.recordedAt, now),
          })
        : i18n.t('team.neverSeen', at(member.since));
    case 'late':
      return i18n.t('team.situation.late', {
        // Beside distances, "24 m" would read as metres.
        duration:
          lateMinutes < 60
            ? i18n.t('team.minutes', { number: String(lateMinutes) })
            : format.shortDuration(lateMinutes),
      });
    case 'on_site':
      return siteName
        ? i18n.t('team.situation.on_site', { site })
        : i18n.t('shiftState.on_shift');
    case 'on_leave':
      return i18n.t('today.onLeave');
    case 'off':
      return i18n.t('shiftState.off');
  }
}
