import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { useLargeText } from '../text/useLargeText';

export function FieldError({ message }: { message: string | undefined }) {
  const largeText = useLargeText();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.line}>
      {!largeText && <Icon icon={CircleAlert} tone="bad" size={16} />}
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
