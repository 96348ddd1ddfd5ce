import Briefcase from 'lucide-react-native/icons/briefcase';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { PunchKind } from '@lerem/core/attendance/model';
import type { Glyph } from '../../components/icons/Icon';

export const PUNCH_ICONS: Record<PunchKind, Glyph> = {
  in: LogIn,
  out: LogOut,
  break_start: Coffee,
  break_end: Briefcase,
};
