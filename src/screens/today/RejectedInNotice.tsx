import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import type { Punch } from '@lerem/core/attendance/model';
import { refusalOf } from '@lerem/core/history/findings';
import { Notice } from '../../components/feedback/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useRuntime';
import { whyRefused } from './why-refused';

/** Tells someone who clocked in why they are off shift all the same. */
export function RejectedInNotice({ punch }: { punch: Punch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { clock } = useDevice();
  const reason = whyRefused(refusalOf(punch));
  return (
    <Notice
      icon={CircleX}
      tone="bad"
      title={t('today.rejectedTitle', {
        time: format.recentTime(punch.deviceTime, clock.now()),
      })}
      body={t('today.rejectedBody', { reason })}
      action={{
        label: t('today.correct'),
        onPress: () =>
          navigation.navigate('Correction', {
            date: punch.date,
            punchId: punch.id,
          }),
      }}
    />
  );
}
