import { Fragment, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Marker,
  Polyline,
  type MapMarkerProps,
  type Region,
} from 'react-native-maps';
import {
  DOT_SIZE,
  LABEL_HEIGHT,
  LABEL_PADDING,
  placeLabels,
  WIDEST_LABEL,
  type Size,
} from '../components/map/place-labels';
import { Text } from '../components/text/Text';
import type { MapPin } from '../types/device';
import { clock } from './clock';
import { projection } from './map-region';

const DRAWING_MS = 2000;
const CENTRE = { x: 0.5, y: 0.5 };

interface Props {
  pins: MapPin[];
  /** What the map shows now. */
  region: Region;
  size: Size;
  onPress(id: string): void;
}

/**
 * A dot for each pin, and a line to its label. They are separate markers, since
 * a marker takes the taps on its whole rectangle.
 */
export function TeamPins({ pins, region, size, onPress }: Props) {
  const { toPoint, toPlace } = projection(region, size);
  const dots = pins.map(pin => ({ pin, ...toPoint(pin) }));

  return placeLabels(dots, size).map(({ pin, x, label }) => {
    const place = { latitude: pin.lat, longitude: pin.lng };
    const fill = { backgroundColor: pin.color };
    const press = () => onPress(pin.id);
    return (
      <Fragment key={pin.id}>
        <StillMarker
          look={pin.color}
          coordinate={place}
          accessibilityLabel={label ? undefined : pin.label}
          zIndex={pin.onTop ? 1 : 0}
          onPress={press}
        >
          <View collapsable={false} style={[styles.dot, fill]} />
        </StillMarker>
        {label && (
          <>
            <Polyline
              // Android redraws a line where it first was, on each return to the map.
              key={JSON.stringify([place, toPlace(label), pin.color])}
              coordinates={[place, toPlace({ x, y: label.y })]}
              strokeColor={pin.color}
            />
            <StillMarker
              look={pin.color + pin.label}
              coordinate={toPlace(label)}
              accessibilityLabel={pin.label}
              zIndex={2}
              onPress={press}
            >
              <View collapsable={false} style={[styles.label, fill]}>
                <Text
                  variant="caption"
                  weight="medium"
                  tone="onFill"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                >
                  {pin.label}
                </Text>
              </View>
            </StillMarker>
          </>
        )}
      </Fragment>
    );
  });
}

/** A marker is a snapshot of its view, retaken on every frame while tracked. */
function StillMarker({ look, ...marker }: MapMarkerProps & { look: string }) {
  const [drawnLook, setDrawnLook] = useState<string>();
  useEffect(() => clock.after(DRAWING_MS, () => setDrawnLook(look)), [look]);
  return (
    <Marker
      {...marker}
      anchor={CENTRE}
      tracksViewChanges={drawnLook !== look}
    />
  );
}

const styles = StyleSheet.create({
  label: {
    height: LABEL_HEIGHT,
    maxWidth: WIDEST_LABEL,
    justifyContent: 'center',
    borderRadius: LABEL_HEIGHT / 2,
    paddingHorizontal: LABEL_PADDING,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
