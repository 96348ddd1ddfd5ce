import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A centred title with its explanation. */
export function Headline({ title, body }: { title: string; body?: string }) {
  return (
    <View style={styles.headline}>
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        centered
        maxFontSizeMultiplier={1.6}
      >
        {title}
      </Text>
      {body ? (
        <Text tone="muted" centered>
          {body}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: 4 } });
