import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CARD_PADDING, CARD_RADIUS } from '../../themes/metrics';
import { Touchable } from '../buttons/Touchable';

export interface CardProps {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const look = [styles.card, { backgroundColor: colors.card }, style];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: CARD_RADIUS,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
});
