import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CARD_RADIUS } from '../../themes/metrics';

/** Rows on one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.card }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View
            key={row.key}
            style={index > 0 && [styles.ruled, { borderColor: colors.border }]}
          >
            {row}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: CARD_RADIUS },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
});
