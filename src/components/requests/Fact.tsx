import { StyleSheet, View } from 'react-native';
import { GAP } from '../../themes/metrics';
import type { Tone } from '../../themes/themes';
import { Text } from '../text/Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label and its value on one line, or two when the words are large. */
export function Fact({ label, value, tone }: Props) {
  return (
    <View accessible style={styles.line}>
      <Text tone="muted" style={styles.words}>
        {label}
      </Text>
      <Text variant="heading" tone={tone} style={styles.words}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingVertical: 3,
  },
  words: { flexShrink: 1 },
});
