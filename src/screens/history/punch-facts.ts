import type { Punch } from '@lerem/core/attendance/model';
import type { Format } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../themes/themes';

interface Fact {
  label: string;
  tone: Tone;
}

const TONES = {
  matched: 'good',
  approved: 'good',
  accepted: 'good',
  synced: 'muted',
  pending: 'waiting',
  queued: 'waiting',
  rejected: 'bad',
  declined: 'bad',
  failed: 'bad',
  set_aside: 'bad',
} as const;

/** A proposed punch has no photo: a person vouches for it instead. */
export function verificationOf({ proposal, faceStatus }: Punch): Fact {
  return proposal
    ? {
        label: i18n.t(`day.proposal.${proposal.status}`),
        tone: TONES[proposal.status],
      }
    : { label: i18n.t(`day.face.${faceStatus}`), tone: TONES[faceStatus] };
}

export function syncOf({ syncStatus }: Punch): Fact {
  return { label: i18n.t(`day.sync.${syncStatus}`), tone: TONES[syncStatus] };
}

/** Whatever sets a punch apart from an ordinary one. */
export function remarksOn(punch: Punch, format: Format): Fact[] {
  const { placeFault, receivedAt, review, withdrawn } = punch;
  const remarks: Fact[] = [];
  const add = (label: string, tone: Tone) => remarks.push({ label, tone });
  if (placeFault) {
    add(i18n.t(`refusal.${placeFault}.title`), 'bad');
  }
  if (punch.createdOffline) {
    add(
      receivedAt
        ? i18n.t('day.offlineArrived', {
            time: format.dateTime(receivedAt, punch.timezone),
          })
        : i18n.t('day.offline'),
      'muted',
    );
  }
  for (const flag of punch.flags) {
    add(i18n.t(`trustFlag.${flag}`), review || withdrawn ? 'muted' : 'waiting');
  }
  if (review) {
    add(i18n.t(`day.review.${review}`), TONES[review]);
  }
  if (withdrawn) {
    add(i18n.t('day.withdrawn'), 'muted');
  }
  return remarks;
}
