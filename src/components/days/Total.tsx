import { StyleSheet, View } from 'react-native';
import { Text } from '../text/Text';

/** The large figure at the head of a card, with what it is measured against. */
export function Total({ value, note }: { value: string; note?: string }) {
  return (
    <View accessible style={styles.line}>
      <Text variant="title" style={styles.words}>
        {value}
      </Text>
      {note ? (
        <Text variant="small" tone="muted" style={styles.words}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  words: { flexShrink: 1 },
});
