import { StyleSheet, View } from 'react-native';
import type { Decidable } from '@lerem/core/api/decisions';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useRuntime';
import { GAP } from '../../themes/metrics';
import { Avatar } from '../badges/Avatar';
import { Text } from '../text/Text';

/** Who asked, and how long ago. */
export function Requester({ request }: { request: Decidable }) {
  const format = useFormat();
  const { clock } = useDevice();
  return (
    <View style={styles.row}>
      <Avatar name={request.employeeName} size={36} />
      <View style={styles.words}>
        <Text variant="heading">{format.isolate(request.employeeName)}</Text>
        <Text variant="caption" tone="muted">
          {format.age(request.createdAt, clock.now())}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1 },
});
