import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import type { Size } from '../components/map/place-labels';
import { useTheme } from '../hooks/useTheme';
import type { TeamMapProps } from '../types/device';
import { regionAround } from './map-region';
import { TeamPins } from './TeamPins';

export function TeamMap({ sites, pins, dark, onPinPress }: TeamMapProps) {
  const { colors } = useTheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [size, setSize] = useState<Size>();
  const [movedTo, setMovedTo] = useState<Region>();
  const places = [...sites, ...pins];
  const region = regionAround(places);
  const inView = movedTo ?? region;

  // Only when someone comes or goes: a moving pin must not undo a pan or zoom.
  const placeIds = places
    .map(place => place.id)
    .sort()
    .join();
  const frame = useEffectEvent(
    () => region && map.current?.animateToRegion(region),
  );
  useEffect(() => {
    if (ready) {
      frame();
    }
  }, [ready, placeIds]);

  return (
    <MapView
      // Android reads the style only as the map mounts.
      key={String(dark)}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onMapReady={() => setReady(true)}
      onLayout={event => setSize(event.nativeEvent.layout)}
      onRegionChangeComplete={moved => setMovedTo(moved)}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {sites.map(site => (
        <Circle
          key={site.id}
          center={{ latitude: site.lat, longitude: site.lng }}
          radius={site.radiusM}
          strokeColor={colors.good}
          fillColor={`${colors.primary}26`}
        />
      ))}
      {inView && size && (
        <TeamPins
          pins={pins}
          region={inView}
          size={size}
          onPress={onPinPress}
        />
      )}
    </MapView>
  );
}
