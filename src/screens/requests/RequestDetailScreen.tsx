import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { RequestScreen } from '../../components/requests/RequestScreen';
import { RequestStory } from '../../components/requests/RequestStory';
import { useProfile } from '../../hooks/useProfile';
import { useRequestDetail } from '../../hooks/useRequests';
import type { ScreenProps } from '../../types/navigation';
import { RequestEvidence } from '../corrections/RequestEvidence';

export function RequestDetailScreen({
  navigation,
  route,
}: ScreenProps<'RequestDetail'>) {
  const { t } = useTranslation();
  const profile = useProfile();
  const remote = useRequestDetail(route.params.id);
  const mayReenroll =
    profile.canReenroll &&
    remote.data?.type === 'face_reenroll' &&
    remote.data.status === 'approved' &&
    remote.data.employeeId === profile.id;

  return (
    <RequestScreen kind="request" title={t('requests.request')} remote={remote}>
      {request => (
        <RequestStory request={{ ...request, kind: 'request' }}>
          {mayReenroll && (
            <Button
              icon={ScanFace}
              label={t('requests.reenrollNow')}
              onPress={() => navigation.navigate('Enrollment')}
            />
          )}
          {(request.correction || request.type === 'face_reenroll') && (
            <RequestEvidence request={request} />
          )}
        </RequestStory>
      )}
    </RequestScreen>
  );
}
