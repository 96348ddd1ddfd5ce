import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TIGHT_TEXT_SCALE } from '../../themes/metrics';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.line}>
      <Icon
        icon={CircleAlert}
        tone="bad"
        size={16}
        maxScale={TIGHT_TEXT_SCALE}
      />
      <Text variant="small" tone="bad" style={styles.words}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
