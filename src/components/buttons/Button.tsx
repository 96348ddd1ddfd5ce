import { memo, useState } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Ripple from 'react-native-material-ripple';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_HEIGHT } from '../../themes/metrics';
import { Icon, type Glyph } from '../icons/Icon';
import { Text } from '../text/Text';
import { useLargeText } from '../text/useLargeText';

const VARIANTS = {
  primary: { fill: 'primary', edge: 'primary', tone: 'onFill' },
  neutral: { fill: 'text', edge: 'text', tone: 'background' },
  outline: { fill: null, edge: 'muted', tone: 'text' },
  danger: { fill: null, edge: 'bad', tone: 'bad' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function ThemedButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
}: Props) {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const largeText = useLargeText();
  const [pressed, setPressed] = useState(false);
  const { fill, edge, tone } = VARIANTS[variant];
  return (
    <Ripple
      role="button"
      aria-busy={busy}
      accessibilityLabel={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      rippleCentered
      rippleColor={colors[tone]}
      rippleOpacity={reducedMotion ? 0 : 0.2}
      rippleContainerBorderRadius={CONTROL_HEIGHT / 2}
      style={[
        styles.pill,
        fill && { backgroundColor: colors[fill] },
        { borderColor: colors[edge] },
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && !largeText && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text variant="heading" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Ripple>
  );
}

export const Button = memo(ThemedButton);

const styles = StyleSheet.create({
  pill: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.4 },
});
