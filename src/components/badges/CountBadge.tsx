import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { TIGHT_TEXT_SCALE } from '../../themes/metrics';
import { Text } from '../text/Text';

/** How many things wait. With none, it draws nothing. */
export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.notification }]}>
      <Text
        variant="caption"
        weight="bold"
        tone="onFill"
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.digits}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 19, paddingHorizontal: 6, borderRadius: 12 },
  // Digits need none of the leading that Arabic script does.
  digits: { lineHeight: 18 },
});
