import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Punch } from '@lerem/core/attendance/model';
import { Emblem } from '../../components/icons/Emblem';
import { Appear } from '../../components/layout/Appear';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { Headline } from '../../components/text/Headline';
import { Text } from '../../components/text/Text';
import { useLargeText } from '../../components/text/useLargeText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { TIGHT_TEXT_SCALE } from '../../themes/metrics';
import type { PunchPlace } from '../../types/punch';

export function PunchConfirmation({
  punch,
  place,
}: {
  punch: Punch;
  place: PunchPlace;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const pending = punch.faceStatus === 'pending';
  const title = t(`punch.done.${punch.kind}`);
  const time = format.time(punch.deviceTime);
  const site = place.site ? format.isolate(place.site.name) : t('punch.away');
  const verdict = t(pending ? 'punch.pending' : 'punch.matched');
  useAnnouncement(format.list([title, time, site, verdict]));
  return (
    <Appear motion="fade" style={styles.confirmation}>
      {!largeText && (
        <Emblem icon={Check} tone={pending ? 'waiting' : 'good'} />
      )}
      <View>
        <Headline title={title} />
        <Text variant="hero" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {time}
        </Text>
        <Text tone="muted" centered>
          {format.weekdayDate(punch.date)}
        </Text>
      </View>
      <RowGroup>
        <Row icon={MapPin} iconTone="good" title={site} />
        {pending ? (
          <Row
            icon={CloudOff}
            iconTone="waiting"
            title={verdict}
            detail={t('punch.pendingHelp')}
          />
        ) : (
          <Row icon={ScanFace} iconTone="good" title={verdict} />
        )}
      </RowGroup>
    </Appear>
  );
}

const styles = StyleSheet.create({
  confirmation: { flexGrow: 1, justifyContent: 'center', gap: 22 },
});
