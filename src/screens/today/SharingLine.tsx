import CirclePause from 'lucide-react-native/icons/circle-pause';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLiveSharing } from '../../hooks/useLiveSharing';
import { useProfile } from '../../hooks/useProfile';
import { firstNameOf } from '../../i18n/names';

const HINDERED = { icon: MapPinOff, tone: 'waiting' } as const;

const LOOKS = {
  on: { icon: Radio, tone: 'good' },
  paused: { icon: CirclePause, tone: 'waiting' },
  off: { icon: MapPinOff, tone: 'muted' },
  offered: HINDERED,
  needs_permission: HINDERED,
  needs_precision: HINDERED,
  location_off: HINDERED,
} as const;

/** Always says whether location is shared, and why not if it should be. */
export function SharingLine() {
  const { t } = useTranslation();
  const format = useFormat();
  const { managerName } = useProfile();
  const { status } = useLiveSharing();
  const look = LOOKS[status];
  return (
    <View style={styles.line}>
      <Icon {...look} size={16} />
      <Text
        variant="small"
        tone={look === HINDERED ? 'waiting' : 'muted'}
        style={styles.words}
      >
        {status === 'on' && managerName
          ? t('liveSharing.with', {
              name: format.isolate(firstNameOf(managerName)),
            })
          : t(`liveSharing.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  words: { flexShrink: 1 },
});
