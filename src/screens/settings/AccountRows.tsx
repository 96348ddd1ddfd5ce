import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useProfile } from '../../hooks/useProfile';

export function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { faceEnrolled, canReenroll } = useProfile();
  return (
    <RowGroup>
      {faceEnrolled ? (
        <Row
          icon={ScanFace}
          title={t('settings.reenroll')}
          detail={t(
            canReenroll ? 'settings.reenrollApproved' : 'settings.reenrollHelp',
          )}
          detailTone={canReenroll ? 'good' : 'muted'}
          onPress={() =>
            canReenroll
              ? navigation.navigate('Enrollment')
              : navigation.navigate('NewRequest', { type: 'face_reenroll' })
          }
        />
      ) : (
        <Row
          icon={ScanFace}
          title={t('today.enroll')}
          onPress={() => navigation.navigate('Privacy')}
        />
      )}
      <Row
        icon={KeyRound}
        title={t('passkeys.title')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <Row
        icon={ShieldCheck}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
