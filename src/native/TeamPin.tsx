import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { Text } from '../components/text/Text';
import type { MapPin } from '../types/device';
import { clock } from './clock';

const DRAWING_MS = 2000;

export function TeamPin({ pin, onPress }: { pin: MapPin; onPress(): void }) {
  // A marker is a snapshot of its view, retaken on every frame while tracked.
  const look = pin.color + pin.label;
  const [drawnLook, setDrawnLook] = useState<string>();
  useEffect(() => clock.after(DRAWING_MS, () => setDrawnLook(look)), [look]);

  const fill = { backgroundColor: pin.color };
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      accessibilityLabel={pin.label}
      zIndex={pin.onTop ? 1 : 0}
      tracksViewChanges={drawnLook !== look}
      onPress={onPress}
    >
      <View collapsable={false} style={styles.pin}>
        <View style={[styles.label, fill]}>
          <Text variant="small" weight="medium" tone="onFill" numberOfLines={1}>
            {pin.label}
          </Text>
        </View>
        <View style={[styles.dot, fill]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', gap: 4 },
  label: {
    maxWidth: 220,
    borderRadius: 16,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
});
