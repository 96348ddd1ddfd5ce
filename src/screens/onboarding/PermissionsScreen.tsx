import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { Text } from '../../components/text/Text';
import { useAskPermissions } from '../../hooks/useAskPermissions';
import { useBusy } from '../../hooks/useBusy';
import type { ScreenProps } from '../../types/navigation';

const PERMISSIONS = [
  ['camera', Camera],
  ['location', MapPin],
  ['backgroundLocation', Radio],
  ['notifications', Bell],
] as const;

/** Says why, before the system asks. */
export function PermissionsScreen({
  navigation,
  route,
}: ScreenProps<'Permissions'>) {
  const { t } = useTranslation();
  const askPermissions = useAskPermissions();

  const [ask, busy] = useBusy(async () => {
    await askPermissions();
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
      <Page>
        <Text tone="muted">{t('permissions.intro')}</Text>
        <RowGroup>
          {PERMISSIONS.map(([name, icon]) => (
            <Row
              key={name}
              icon={icon}
              iconTone="good"
              title={t(`permissions.${name}.title`)}
              detail={t(`permissions.${name}.body`)}
            />
          ))}
        </RowGroup>
      </Page>
    </Screen>
  );
}
