import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../hooks/useTheme';
import { MOTION_MS } from '../../themes/metrics';
import { Appear } from '../layout/Appear';

const PULL_TO_CLOSE = 70;

interface Props {
  onPulledDown(): void;
  children: ReactNode;
}

/** A sheet's surface, which follows a finger on its handle. */
export function SheetPanel({ onPulledDown, children }: Props) {
  const { colors } = useTheme();
  const pulled = useSharedValue(0);
  const pull = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      pulled.set(Math.max(0, translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (pulled.get() > PULL_TO_CLOSE) {
        scheduleOnRN(onPulledDown);
      }
      pulled.set(withTiming(0, { duration: MOTION_MS }));
    },
  });
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: pulled.get() }],
  }));
  return (
    <Appear motion="rise" style={styles.frame}>
      <Animated.View
        style={[styles.panel, { backgroundColor: colors.sheet }, following]}
      >
        <GestureDetector gesture={pull}>
          <View collapsable={false} style={styles.grip}>
            <View style={[styles.handle, { backgroundColor: colors.muted }]} />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Appear>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  panel: { flexShrink: 1, borderTopStartRadius: 22, borderTopEndRadius: 22 },
  grip: { alignItems: 'center', paddingTop: 12, paddingBottom: 18 },
  handle: { width: 40, height: 4, borderRadius: 2, opacity: 0.5 },
});
