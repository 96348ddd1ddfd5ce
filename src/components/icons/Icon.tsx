import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useTheme } from '../../hooks/useTheme';
import type { Ink } from '../../themes/themes';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  tone?: Ink;
  size?: number;
  /** The icon points along the line of reading, so it turns round with it. */
  directional?: boolean;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  icon: Drawing,
  tone = 'text',
  size = 20,
  directional,
}: Props) {
  const { colors } = useTheme();
  const rightToLeft = useRightToLeft();
  return (
    <View aria-hidden style={directional && rightToLeft && styles.mirrored}>
      <Drawing color={colors[tone]} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
