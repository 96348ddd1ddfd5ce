import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

/** Lerem's mark: a map pin that holds a check. */
export function Mark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path
          fill={colors.primary}
          d="M48 2C27 2 10 19 10 40c0 22 21.5 41.2 35.4 53a4 4 0 0 0 5.2 0C64.5 81.2 86 62 86 40 86 19 69 2 48 2z"
        />
        <Path
          fill="none"
          stroke={colors.onFill}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
          d="M31 41l12 12 23-24"
        />
      </Svg>
    </View>
  );
}
