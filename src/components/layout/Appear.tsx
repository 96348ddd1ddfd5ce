import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '../../themes/metrics';

/** Brings its content in briefly, or at once for those who ask for less motion. */
export function Appear({
  motion,
  style,
  ...props
}: ViewProps & { motion: keyof typeof motions }) {
  const reducedMotion = useReducedMotion();
  return (
    <Animated.View
      {...props}
      style={[style, !reducedMotion && motions[motion]]}
    />
  );
}

const timing = {
  animationDuration: MOTION_MS,
  animationTimingFunction: 'ease-out',
} as const;

const motions = css.create({
  fade: { ...timing, animationName: { from: { opacity: 0 } } },
  rise: {
    ...timing,
    animationName: { from: { transform: [{ translateY: 48 }] } },
  },
});
