import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../themes/themes';
import { Icon, type Glyph } from '../icons/Icon';
import { Text } from '../text/Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

/** A status in a small pill, for use on a card. */
export function Chip({ label, tone = 'muted', icon }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.background }]}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="caption" weight="medium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 13,
  },
  label: { flexShrink: 1 },
});
