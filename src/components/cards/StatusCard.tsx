import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../../themes/metrics';
import { fillOf, type Tone } from '../../themes/themes';
import { Card, type CardProps } from './Card';

const BAR_WIDTH = 5;

/** A card with a bar on its leading edge. Its content says the status in words too. */
export function StatusCard({
  tone,
  style,
  children,
  ...props
}: CardProps & { tone: Tone }) {
  return (
    <Card {...props} style={[styles.card, style]}>
      <View style={[styles.bar, { backgroundColor: fillOf(tone) }]} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingStart: CARD_PADDING + BAR_WIDTH },
  bar: { position: 'absolute', top: 0, bottom: 0, start: 0, width: BAR_WIDTH },
});
