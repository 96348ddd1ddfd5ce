import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/themes';
import { TextButton } from '../buttons/TextButton';
import { StatusCard } from '../cards/StatusCard';
import { Icon, type Glyph } from '../icons/Icon';
import { Text } from '../text/Text';

interface Props {
  icon: Glyph;
  tone: Tone;
  title?: string;
  body: string;
  action?: { label: string; onPress(): void };
}

/** Something to know, among a page's other cards. */
export function Notice({ icon, tone, title, body, action }: Props) {
  return (
    <StatusCard tone={tone} style={styles.card}>
      <Icon icon={icon} tone={tone} />
      <View style={styles.words}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="small" tone={title ? 'muted' : 'text'}>
          {body}
        </Text>
        {action && <TextButton inline {...action} />}
      </View>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
});
