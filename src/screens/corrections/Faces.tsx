import { Image, StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Text } from '../../components/text/Text';
import { CARD_PADDING, CARD_RADIUS, GAP } from '../../themes/metrics';

/** Photos side by side, for a person to compare. */
export function Faces({
  faces,
}: {
  faces: { uri: string; caption: string }[];
}) {
  return (
    <Card style={styles.card}>
      {faces.map(({ uri, caption }) => (
        <View key={caption} style={styles.face}>
          <Image
            accessible
            aria-label={caption}
            source={{ uri }}
            style={styles.photo}
          />
          <Text aria-hidden variant="small" tone="muted" centered>
            {caption}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: GAP,
    paddingTop: CARD_PADDING,
  },
  face: { flex: 1, maxWidth: 200, gap: 6 },
  photo: { width: '100%', aspectRatio: 3 / 4, borderRadius: CARD_RADIUS },
});
