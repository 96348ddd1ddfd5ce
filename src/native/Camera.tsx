import { useImperativeHandle, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraProps } from '../types/device';
import { lifecycle } from './lifecycle';
import { savePhoto } from './photos';

/** A face needs few pixels; a receipt has to stay readable. */
const RESOLUTIONS = {
  front: CommonResolutions.HD_4_3,
  back: CommonResolutions.FHD_4_3,
};

export function Camera({ ref, facing, onReady, onError }: CameraProps) {
  const foreground = useSyncExternalStore(
    lifecycle.onChange,
    lifecycle.isForeground,
  );
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: RESOLUTIONS[facing],
  });

  useImperativeHandle(
    ref,
    () => ({
      async capture(name, limits) {
        const photo = await output.capturePhoto({}, {});
        const image = await photo.toImageAsync().finally(() => photo.dispose());
        await savePhoto(image, name, limits).finally(() => image.dispose());
      },
    }),
    [output],
  );

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={facing}
      isActive={foreground}
      outputs={[output]}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default surface ignores clipping and screen transitions.
      implementationMode="compatible"
      onStarted={onReady}
      onError={onError}
    />
  );
}
