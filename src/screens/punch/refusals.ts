import CameraOff from 'lucide-react-native/icons/camera-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { Glyph } from '../../components/icons/Icon';
import type { Format } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { PunchRefusal } from '../../types/punch';

interface RefusalLook {
  icon: Glyph;
  /** The page of the phone's settings that puts it right. */
  settings?: 'app' | 'location';
}

export const REFUSAL_LOOKS: Record<PunchRefusal['reason'], RefusalLook> = {
  camera_permission: { icon: CameraOff, settings: 'app' },
  location_permission: { icon: MapPinOff, settings: 'app' },
  location_approximate: { icon: LocateOff, settings: 'app' },
  location_off: { icon: MapPinOff, settings: 'location' },
  no_fix: { icon: LocateOff },
  location_imprecise: { icon: LocateOff },
  outside_site: { icon: MapPinOff },
  no_site: { icon: MapPinOff },
  clock_wrong: { icon: ClockAlert },
  camera_failed: { icon: CameraOff },
  no_clear_face: { icon: ScanFace },
  face_mismatch: { icon: ScanFace },
  not_enrolled: { icon: ScanFace },
  storage_full: { icon: HardDrive },
  state_unknown: { icon: CloudOff },
  wrong_state: { icon: RefreshCw },
};

export function explainRefusal(refusal: PunchRefusal, format: Format): string {
  switch (refusal.reason) {
    case 'outside_site':
      return i18n.t('refusal.outside_site.body', {
        distance: format.distance(refusal.metresOutside),
        site: format.isolate(refusal.siteName),
      });
    case 'location_imprecise':
      return i18n.t('refusal.location_imprecise.body', {
        distance: format.distance(refusal.accuracyM),
      });
    case 'clock_wrong':
      return i18n.t('refusal.clock_wrong.body', {
        minutes: format.number(Math.abs(Math.round(refusal.minutesOff))),
      });
    case 'wrong_state':
      return i18n.t('errors.wrong_state');
    default:
      return i18n.t(`refusal.${refusal.reason}.body`);
  }
}
