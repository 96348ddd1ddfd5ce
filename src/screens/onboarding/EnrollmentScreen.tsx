import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { FaceCamera } from '../../components/camera/FaceCamera';
import { Message } from '../../components/feedback/Message';
import { FieldError } from '../../components/inputs/FieldError';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useEnrollment } from '../../hooks/useEnrollment';
import { useToast } from '../../hooks/useToast';
import { failureMessage } from '../../i18n/messages';
import type { ScreenProps } from '../../types/navigation';

export function EnrollmentScreen({ navigation }: ScreenProps<'Enrollment'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { permission, camera, canCapture, busy, failure, capture, retry } =
    useEnrollment();
  const refused =
    permission.status === 'denied' || permission.status === 'blocked';
  const toToday = () => navigation.popTo('Tabs', { screen: 'Today' });

  async function enroll() {
    if (!(await capture())) {
      toast.success(t('enrollment.done'));
      // On a slow network they may have moved on to another screen.
      if (navigation.isFocused()) {
        toToday();
      }
    }
  }

  function mainAction() {
    if (refused) {
      return (
        <Button
          label={t('common.openSettings')}
          onPress={permission.openSettings}
        />
      );
    }
    if (failure?.code === 'camera_failed') {
      return <Button label={t('common.retry')} onPress={retry} />;
    }
    return (
      <Button
        icon={Camera}
        label={t('camera.takePhoto')}
        busy={busy}
        disabled={!canCapture && !busy}
        onPress={enroll}
      />
    );
  }

  return (
    <Screen
      title={t('enrollment.title')}
      footer={
        <>
          {mainAction()}
          <TextButton
            tone="muted"
            label={t('common.notNow')}
            onPress={toToday}
          />
        </>
      }
    >
      <Page>
        {refused ? (
          <Message
            icon={CameraOff}
            tone="waiting"
            title={t('refusal.camera_permission.title')}
            body={t('enrollment.cameraNeeded')}
          >
            {permission.status === 'denied' && (
              <Button
                variant="outline"
                label={t('enrollment.allowCamera')}
                onPress={permission.request}
              />
            )}
          </Message>
        ) : (
          <>
            <FaceCamera camera={camera} />
            {failure ? (
              <FieldError message={failureMessage(failure)} />
            ) : (
              <Text variant="small" tone="muted" centered>
                {t('enrollment.advice')}
              </Text>
            )}
          </>
        )}
      </Page>
    </Screen>
  );
}
