import { useTranslation } from 'react-i18next';
import { Unloaded } from '../../components/feedback/Unloaded';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { useDayToCorrect } from '../../hooks/useDayToCorrect';
import type { ScreenProps } from '../../types/navigation';
import { CorrectionForm } from './CorrectionForm';

export function CorrectionScreen({ route }: ScreenProps<'Correction'>) {
  const { t } = useTranslation();
  const remote = useDayToCorrect(route.params);
  return remote.data ? (
    <CorrectionForm subject={remote.data} />
  ) : (
    <Screen title={t('correction.title')} exit="close">
      <Page>
        <Unloaded remote={remote} />
      </Page>
    </Screen>
  );
}
