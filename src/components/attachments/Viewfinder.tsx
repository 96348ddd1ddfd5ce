import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBackCamera } from '../../hooks/useBackCamera';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { failureMessage } from '../../i18n/messages';
import { CARD_RADIUS } from '../../themes/metrics';
import type { CameraHandle } from '../../types/device';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { useLargeText } from '../text/useLargeText';

interface Props {
  onCapture(camera: CameraHandle): Promise<void>;
}

/** The back camera with its shutter, or the reason that it cannot be shown. */
export function Viewfinder({ onCapture }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Camera } = useDevice();
  // The shutter must stay in view.
  const height = useWindowDimensions().height / (useLargeText() ? 3 : 2);
  const { camera, ready, refused, busy, failure, ...actions } =
    useBackCamera(onCapture);

  if (refused) {
    return (
      <>
        <Notice
          icon={CameraOff}
          tone="waiting"
          body={t('attachment.cameraNeeded')}
        />
        <Button
          label={t('common.openSettings')}
          onPress={actions.openSettings}
        />
      </>
    );
  }
  if (failure) {
    return (
      <>
        <Notice icon={CameraOff} tone="bad" body={failureMessage(failure)} />
        <Button label={t('common.retry')} onPress={actions.retry} />
      </>
    );
  }
  return (
    <>
      <View style={[styles.frame, { height, backgroundColor: colors.raised }]}>
        {camera && <Camera {...camera} />}
      </View>
      <Button
        icon={CameraIcon}
        label={t('camera.takePhoto')}
        disabled={!ready}
        busy={busy}
        onPress={actions.capture}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The shape of the photo, so that nothing outside the frame is sent.
  frame: {
    aspectRatio: 3 / 4,
    alignSelf: 'center',
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
});
