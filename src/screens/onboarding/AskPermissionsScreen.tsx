import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAskPermissions } from '../../hooks/useAskPermissions';
import { useBusy } from '../../hooks/useBusy';
import type { ScreenProps } from '../../types/navigation';
import { Explainer } from './Explainer';

const PERMISSIONS = [
  ['camera', Camera],
  ['location', MapPin],
  ['backgroundLocation', Radio],
  ['notifications', Bell],
] as const;

/** Says why, before the system asks. */
export function AskPermissionsScreen({
  navigation,
  route,
}: ScreenProps<'Permissions'>) {
  const { t } = useTranslation();
  const askPermissions = useAskPermissions();

  const { introduction } = useAccount();
  const [ask, busy] = useBusy(async () => {
    await askPermissions();
    introduction.finish();
    if (route.params) {
      navigation.replace('Punch', { kind: route.params.punch });
    } else {
      navigation.replace('Enrollment');
    }
  });

  return (
    <Screen
      title={t('permissions.title')}
      footer={<Button label={t('common.continue')} busy={busy} onPress={ask} />}
    >
      <Explainer
        intro={t('permissions.intro')}
        points={PERMISSIONS.map(([name, icon]) => ({
          icon,
          title: t(`permissions.${name}.title`),
          detail: t(`permissions.${name}.body`),
        }))}
      />
    </Screen>
  );
}
