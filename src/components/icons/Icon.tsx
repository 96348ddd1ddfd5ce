import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useTheme } from '../../hooks/useTheme';
import type { Ink } from '../../themes/themes';

export type Glyph = LucideIcon;

/** Less than text, which needs the width more. */
const MOST_SCALE = 1.5;

interface Props {
  icon: Glyph;
  tone?: Ink;
  size?: number;
  /** The most that it grows with the phone's text size. */
  maxScale?: number;
  /** The icon points along the line of reading, so it turns round with it. */
  directional?: boolean;
}

/** How large an icon of this size is drawn at the phone's text size. */
export function useIconSize(size: number, maxScale = MOST_SCALE): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(size * Math.min(Math.max(fontScale, 1), maxScale));
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  icon: Drawing,
  tone = 'text',
  size = 20,
  maxScale,
  directional,
}: Props) {
  const { colors } = useTheme();
  const rightToLeft = useRightToLeft();
  return (
    <View aria-hidden style={directional && rightToLeft && styles.mirrored}>
      <Drawing color={colors[tone]} size={useIconSize(size, maxScale)} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
