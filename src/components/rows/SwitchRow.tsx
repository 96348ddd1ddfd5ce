import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useTheme } from '../../hooks/useTheme';
import { MOTION_MS } from '../../themes/metrics';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 18;

interface Props extends Pick<
  RowProps,
  'title' | 'detail' | 'detailTone' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that its words are both label and target. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const { colors } = useTheme();
  const travel = useRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const transitionDuration = useReducedMotion() ? 0 : MOTION_MS;
  const thumb = {
    backgroundColor: value ? colors.onFill : colors.muted,
    transform: [{ translateX: value ? travel : 0 }],
    transitionProperty: 'transform' as const,
    transitionDuration,
  };
  return (
    <Row
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: value ? colors.primary : colors.border },
          ]}
        >
          <Animated.View style={[styles.thumb, thumb]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 28 + THUMB_TRAVEL, padding: 4, borderRadius: 14 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
