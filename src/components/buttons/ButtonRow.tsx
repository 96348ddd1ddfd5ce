import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../themes/metrics';

/** Two buttons or pickers side by side, or stacked when their labels need the width. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: GAP,
    marginHorizontal: -GAP / 2,
  },
  cell: {
    flexGrow: 1,
    minWidth: '49.9%',
    maxWidth: '100%',
    paddingHorizontal: GAP / 2,
  },
});
