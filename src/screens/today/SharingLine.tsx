import CirclePause from 'lucide-react-native/icons/circle-pause';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLiveSharing } from '../../hooks/useLiveSharing';
import { useProfile } from '../../hooks/useProfile';
import { firstNameOf } from '../../i18n/names';

const ICONS = {
  on: { icon: Radio, tone: 'good' },
  paused: { icon: CirclePause, tone: 'waiting' },
  off: { icon: MapPinOff, tone: 'muted' },
} as const;

/** Always says whether location is shared, and how to start it if it should be. */
export function SharingLine() {
  const { t } = useTranslation();
  const format = useFormat();
  const { managerName } = useProfile();
  const { status, start, fix } = useLiveSharing();

  if (status === 'on' || status === 'paused' || status === 'off') {
    return (
      <View style={styles.line}>
        <Icon {...ICONS[status]} size={16} />
        <Text variant="small" tone="muted" style={styles.words}>
          {status === 'on' && managerName
            ? t('liveSharing.with', {
                name: format.isolate(firstNameOf(managerName)),
              })
            : t(`liveSharing.status.${status}`)}
        </Text>
      </View>
    );
  }
  return (
    <Notice
      icon={MapPinOff}
      tone="waiting"
      body={t(`liveSharing.status.${status}`)}
      action={{
        label: t(`liveSharing.remedy.${status}`),
        onPress: status === 'offered' ? start : fix,
      }}
    />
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
