import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radio from 'lucide-react-native/icons/radio';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PHOTO_RETENTION_DAYS,
  POINT_RETENTION_DAYS,
} from '@lerem/core/retention';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../types/navigation';
import { Explainer } from './Explainer';

const TOPICS = [
  ['reference', ScanFace],
  ['photos', Camera],
  ['punches', Clock],
  ['location', Radio],
  ['ownTime', EyeOff],
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { faceEnrolled } = useProfile();
  const { introduction } = useAccount();
  useEffect(() => introduction.begin(), [introduction]);
  const periods = {
    photoDays: format.days(PHOTO_RETENTION_DAYS),
    pointDays: format.days(POINT_RETENTION_DAYS),
  };
  return (
    <Screen
      title={t('privacy.title')}
      exit={faceEnrolled ? 'back' : 'close'}
      footer={
        !faceEnrolled && (
          <Button
            label={t('common.continue')}
            onPress={() => navigation.navigate('Permissions')}
          />
        )
      }
    >
      <Explainer
        intro={t('privacy.intro')}
        points={TOPICS.map(([topic, icon]) => ({
          icon,
          title: t(`privacy.${topic}.title`),
          detail: t(`privacy.${topic}.body`, periods),
        }))}
      />
    </Screen>
  );
}
