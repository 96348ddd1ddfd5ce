import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { RequestStatus } from '@lerem/core/api/decisions';
import type { Tone } from '../../themes/themes';
import type { Glyph } from '../icons/Icon';

export const STATUS_LOOK: Record<RequestStatus, { tone: Tone; icon: Glyph }> = {
  pending: { tone: 'waiting', icon: Clock },
  approved: { tone: 'good', icon: Check },
  rejected: { tone: 'bad', icon: X },
  cancelled: { tone: 'muted', icon: Ban },
};
