import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const animateToRegion = jest.fn();
export const Marker = Pressable;
export const Polyline = View;
export const Circle = (props: object) => <View testID="fence" {...props} />;

export default function MapView({ ref, onMapReady, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  useEffect(() => {
    onMapReady();
  }, [onMapReady]);
  return <View testID="map" {...props} />;
}
