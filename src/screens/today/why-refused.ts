import { i18n } from '../../i18n/i18n';
import type { FailedPunch } from '../../types/sync';

/** Why a punch that the phone saved earns nothing. */
export function whyRefused(reason: FailedPunch['reason'] | null): string {
  switch (reason) {
    case 'face_mismatch':
    case 'outside_site':
    case 'location_imprecise':
      return i18n.t(`sync.reasons.${reason}`);
    case 'correction_in_future':
      return i18n.t('errors.correction_in_future');
    default:
      return i18n.t('sync.reasons.other');
  }
}
