import { useNavigation } from '@react-navigation/native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { usePermission } from '../../hooks/usePermission';
import { useDevice } from '../../hooks/useRuntime';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { PermissionStatus } from '../../types/device';
import { changePermission } from './change-permission';

export function LocationRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { info } = useDevice();
  const date = useTodayDate();
  const location = usePermission('location');
  const background = usePermission('backgroundLocation');
  const access =
    location.status &&
    background.status &&
    accessOf(location.status, background.status);
  return (
    <RowGroup>
      <Row
        icon={MapPin}
        title={t('settings.location')}
        detail={access ? t(`settings.access.${access}`) : undefined}
        detailTone={access === 'always' ? 'good' : 'waiting'}
        onPress={() =>
          changePermission(access === 'whileOpen' ? background : location)
        }
      />
      {info.platform !== 'ios' && (
        <Row
          icon={BatteryCharging}
          title={t('settings.battery')}
          detail={t('settings.batteryHelp')}
          onPress={() => location.openSettings('battery')}
        />
      )}
      <Row
        icon={Eye}
        title={t('settings.managerSaw')}
        onPress={() => navigation.navigate('Sharing', { date })}
      />
    </RowGroup>
  );
}

function accessOf(location: PermissionStatus, background: PermissionStatus) {
  if (location === 'granted') {
    return background === 'granted' ? 'always' : 'whileOpen';
  }
  return location === 'approximate' ? 'approximate' : 'never';
}
