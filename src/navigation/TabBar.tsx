import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useApprovalCount } from '../hooks/useApprovalCount';
import { useTheme } from '../hooks/useTheme';
import { TAB_BAR_OVERHANG } from '../themes/metrics';
import type { TabParams } from '../types/navigation';
import { RoundPunchButton } from './RoundPunchButton';
import { TabButton } from './TabButton';

const ROW_HEIGHT = 62;
const NOTCH_WIDTH = 72;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { width } = useSafeAreaFrame();
  const approvals = useApprovalCount();
  const height = ROW_HEIGHT + insets.bottom;
  return (
    <View style={[styles.bar, { height: height + TAB_BAR_OVERHANG }]}>
      <View aria-hidden style={styles.outline}>
        <Svg width={width} height={height}>
          <Path
            d={notchedOutline(width, height)}
            fill={colors.tabBar}
            stroke={colors.border}
          />
        </Svg>
      </View>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <View
            key={route.key}
            style={[styles.tab, index === 2 && styles.afterNotch]}
          >
            <TabButton
              name={route.name as keyof TabParams}
              selected={index === state.index}
              waiting={route.name === 'Team' ? approvals : 0}
              onPress={() => navigation.navigate(route.name)}
            />
          </View>
        ))}
      </View>
      <View style={styles.punch}>
        <RoundPunchButton />
      </View>
    </View>
  );
}

/** Runs past the sides and the foot, so that only the top edge is stroked. */
function notchedOutline(width: number, height: number): string {
  return `M-1 0.5H${width / 2 - 58}c22 0 14 41 58 41s36 -41 58 -41H${width + 1}V${height + 1}H-1Z`;
}

const styles = StyleSheet.create({
  bar: {
    marginTop: -TAB_BAR_OVERHANG,
    paddingTop: TAB_BAR_OVERHANG,
    pointerEvents: 'box-none',
  },
  outline: { position: 'absolute', top: TAB_BAR_OVERHANG },
  tabs: { flexDirection: 'row', height: ROW_HEIGHT },
  tab: { flex: 1 },
  afterNotch: { marginStart: NOTCH_WIDTH },
  punch: { position: 'absolute', top: 0, alignSelf: 'center' },
});
