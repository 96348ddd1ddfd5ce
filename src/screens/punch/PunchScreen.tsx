import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FaceCamera } from '../../components/camera/FaceCamera';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { usePunch } from '../../hooks/usePunch';
import type { ScreenProps } from '../../types/navigation';
import { PunchChecks } from './PunchChecks';
import { PunchConfirmation } from './PunchConfirmation';
import { RefusalSheet } from './RefusalSheet';

export function PunchScreen({ navigation, route }: ScreenProps<'Punch'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { state, camera, canCapture, canPropose, capture, retry } = usePunch(
    kind,
    navigation.goBack,
  );
  const checking = state.step === 'checking';
  const title = t(`punchKind.${kind}`);

  if (state.step === 'done') {
    return (
      <Screen
        title={title}
        exit="close"
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <Page>
          <PunchConfirmation punch={state.punch} place={state.place} />
        </Page>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      exit="close"
      footer={
        <Button
          icon={Camera}
          label={t('camera.takePhoto')}
          busy={checking}
          disabled={!canCapture && !checking}
          onPress={capture}
        />
      }
    >
      {state.step === 'refused' ? (
        <RefusalSheet
          kind={kind}
          refusal={state.refusal}
          canPropose={canPropose}
          onRetry={retry}
        />
      ) : (
        <Page>
          <FaceCamera camera={camera} />
          <PunchChecks state={state} />
        </Page>
      )}
    </Screen>
  );
}
