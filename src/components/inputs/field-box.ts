import type { ViewStyle } from 'react-native';
import {
  CARD_PADDING,
  CARD_RADIUS,
  CONTROL_HEIGHT,
} from '../../themes/metrics';
import type { Colors } from '../../themes/themes';

/** The filled box that typed and picked values share. */
export function fieldBox(
  colors: Colors,
  state: { error?: string; focused?: boolean },
): ViewStyle {
  const calmEdge = state.focused ? colors.good : colors.border;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: state.error ? colors.bad : calmEdge,
    backgroundColor: colors.input,
  };
}
