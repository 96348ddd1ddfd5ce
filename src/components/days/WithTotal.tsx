import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Weight } from '../../themes/typography';
import { Text } from '../text/Text';

const NARROWEST_WORDS = 115;

interface Props {
  total?: string;
  weight?: Weight;
  children: ReactNode;
}

/** Lines of words with a total at their end, or under them when it would squeeze them. */
export function WithTotal({ total, weight = 'medium', children }: Props) {
  const flexBasis = NARROWEST_WORDS * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.words, { flexBasis }]}>{children}</View>
      {total ? <Text weight={weight}>{total}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 8,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
