import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { News, Notification } from '@lerem/core/api/notifications';
import { DAY, MINUTE, toMs } from '@lerem/core/time/units';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/cards/Card';
import { Icon, type Glyph } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useLargeText } from '../../components/text/useLargeText';
import { useFormat } from '../../hooks/useFormat';
import { useNewsWording } from '../../hooks/useNewsWording';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { TOUCH_TARGET } from '../../themes/metrics';
import type { Tone } from '../../themes/themes';

interface Props {
  notification: Notification;
  onOpen(): void;
  onMarkRead(): void;
}

export function NotificationCard({ notification, onOpen, onMarkRead }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const now = useNow(MINUTE);
  const { news, readAt, createdAt } = notification;
  const { title, body } = useNewsWording()(news);
  const largeText = useLargeText();
  const look = lookOf(news);
  return (
    <View>
      <Card onPress={onOpen} style={styles.card}>
        {!largeText && (
          <View
            style={[styles.disc, { backgroundColor: `${colors[look.tone]}22` }]}
          >
            <Icon {...look} maxScale={1} />
          </View>
        )}
        <View style={styles.words}>
          <Text weight={readAt ? 'regular' : 'bold'}>{title}</Text>
          <Text variant="small" tone={readAt ? 'muted' : 'text'}>
            {body}
          </Text>
          <Text variant="caption" tone="muted">
            {now - toMs(createdAt) < DAY
              ? format.age(createdAt, now)
              : format.dateTime(createdAt)}
          </Text>
        </View>
      </Card>
      {!readAt && (
        <Touchable
          aria-label={t('notifications.markOne')}
          onPress={onMarkRead}
          style={styles.unread}
        >
          <View style={[styles.dot, { backgroundColor: colors.good }]} />
        </Touchable>
      )}
    </View>
  );
}

function lookOf(news: News): { icon: Glyph; tone: Tone } {
  switch (news.kind) {
    case 'payslip_published':
      return { icon: Wallet, tone: 'good' };
    case 'new_request_to_approve':
      return { icon: Inbox, tone: 'waiting' };
    case 'punch_rejected':
      return { icon: ClockAlert, tone: 'bad' };
    default:
      return news.status === 'approved'
        ? { icon: CircleCheck, tone: 'good' }
        : { icon: CircleX, tone: 'bad' };
  }
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingEnd: TOUCH_TARGET - 8,
  },
  disc: { padding: 10, borderRadius: 20 },
  words: { flex: 1, gap: 2 },
  unread: {
    position: 'absolute',
    top: 1,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
