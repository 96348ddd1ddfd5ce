import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Approval } from '@lerem/core/api/approvals';
import { useProfile } from '../../hooks/useProfile';
import { useRequestWording } from '../../hooks/useRequestWording';
import { GAP } from '../../themes/metrics';
import { Chip } from '../badges/Chip';
import { StatusCard } from '../cards/StatusCard';
import { Text } from '../text/Text';
import { useLargeText } from '../text/useLargeText';
import { Requester } from './Requester';
import { STATUS_LOOK } from './status-look';

const DETAIL_SCREENS = {
  leave: 'LeaveDetail',
  request: 'RequestDetail',
} as const;

interface Props {
  request: Approval;
  /** A tap opens the request in full. */
  opens?: boolean;
}

/** A leave or general request in brief. */
export function RequestCard({ request, opens }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, detail } = useRequestWording(request);
  const { id, kind, status } = request;
  const largeText = useLargeText();
  const look = STATUS_LOOK[status];
  const isOwn = useProfile().id === request.employeeId;
  // All that waits for a manager is pending, so the chip would only take room.
  const showsStatus = isOwn || status !== 'pending';
  const open = () => navigation.navigate(DETAIL_SCREENS[kind], { id });

  return (
    <StatusCard
      tone={look.tone}
      onPress={opens ? open : undefined}
      style={styles.card}
    >
      {!isOwn && <Requester request={request} />}
      <View style={styles.line}>
        <View style={[styles.words, largeText && styles.wholeLine]}>
          <Text variant="label">{title}</Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </View>
        {showsStatus && <Chip {...look} label={t(`requestStatus.${status}`)} />}
      </View>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    rowGap: 6,
  },
  words: { flexGrow: 1, flexBasis: '52%' },
  wholeLine: { flexBasis: '100%' },
});
