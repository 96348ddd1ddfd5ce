import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Punch } from '@lerem/core/attendance/model';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Emblem } from '../../components/icons/Emblem';
import { useIconSize } from '../../components/icons/Icon';
import { Row } from '../../components/rows/Row';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { useSync } from '../../hooks/useSync';
import { CARD_PADDING } from '../../themes/metrics';
import type { SyncView } from '../../types/sync';
import { whyRefused } from './why-refused';

/** What waits on the phone, and what the server refused. */
export function SyncSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const online = useOnline();
  const sync = useSync();
  const summary = summaryOf(sync);
  const title = t(`sync.${summary}.title`);
  const paddingStart = CARD_PADDING + useIconSize(20) + 12;
  useAnnouncement(title);

  function correct({ id, date }: Punch) {
    onClose();
    navigation.navigate('Correction', { date, punchId: id });
  }

  function delay(): string | null {
    if (!online) {
      return t('sync.offline');
    }
    return sync.failure && sync.nextTryAt
      ? t('sync.nextTry', { time: format.time(sync.nextTryAt) })
      : null;
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      picture={summary === 'clear' && <Emblem icon={CloudCheck} tone="good" />}
      title={title}
      body={t(`sync.${summary}.body`)}
    >
      <View style={styles.items}>
        {sync.failed.map(({ punch, reason }) => (
          <View key={punch.id}>
            <Row
              icon={CircleX}
              iconTone="bad"
              title={format.list([
                t(`punchKind.${punch.kind}`),
                format.dateTime(punch.deviceTime),
              ])}
              detail={whyRefused(reason)}
              detailTone="bad"
            />
            <View style={[styles.remedies, { paddingStart }]}>
              <TextButton
                inline
                label={t('today.correct')}
                onPress={() => correct(punch)}
              />
              <TextButton
                inline
                tone="muted"
                label={t('sync.dismiss')}
                onPress={() => sync.dismiss(punch.id)}
              />
            </View>
          </View>
        ))}
        {sync.waitingPunches.map(punch => (
          <Row
            key={punch.id}
            icon={Clock}
            iconTone="waiting"
            title={t(`punchKind.${punch.kind}`)}
            detail={format.dateTime(punch.deviceTime)}
          />
        ))}
        {sync.waitingPoints > 0 && (
          <Row
            icon={Radio}
            iconTone="waiting"
            title={t('sync.points')}
            trailing={
              <Text variant="label">{format.number(sync.waitingPoints)}</Text>
            }
          />
        )}
      </View>
      {summary === 'waiting' && delay() ? (
        <Text variant="small" tone="waiting" centered>
          {delay()}
        </Text>
      ) : null}
      {summary === 'waiting' && online ? (
        <Button
          icon={RefreshCw}
          label={t('sync.now')}
          busy={sync.syncing}
          onPress={sync.syncNow}
        />
      ) : (
        <Button variant="outline" label={t('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}

function summaryOf({ pendingCount, failed }: SyncView) {
  if (pendingCount > 0) {
    return 'waiting';
  }
  return failed.length > 0 ? 'failed' : 'clear';
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -CARD_PADDING },
  remedies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 24,
    rowGap: 17,
    marginTop: -6,
    paddingBottom: 11,
    paddingEnd: CARD_PADDING,
  },
});
