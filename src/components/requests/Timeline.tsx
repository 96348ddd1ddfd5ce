import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Decidable } from '@lerem/core/api/decisions';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import { useTheme } from '../../hooks/useTheme';
import { CARD_RADIUS, GAP } from '../../themes/metrics';
import type { Tone } from '../../themes/themes';
import { Card } from '../cards/Card';
import { Icon, type Glyph } from '../icons/Icon';
import { Text } from '../text/Text';
import { STATUS_LOOK } from './status-look';
import { WrittenText } from './WrittenText';

/** A request's way from sent to its outcome, with the decider's comment. */
export function Timeline({ request }: { request: Decidable }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const profile = useProfile();
  const { status, deciderName, createdAt, decidedAt, comment } = request;
  const name = deciderName ? format.isolate(deciderName) : t('timeline.hr');
  const waitsForReader =
    status === 'pending' && request.employeeId !== profile.id;

  return (
    <Card>
      <View role="list">
        <Step
          icon={Send}
          tone="muted"
          title={t('timeline.sent')}
          time={createdAt}
          continued
        />
        <Step
          {...STATUS_LOOK[status]}
          title={
            waitsForReader
              ? t(deciderName ? 'timeline.yours' : 'errors.correction_with_hr')
              : t(`timeline.${status}`, { name })
          }
          time={decidedAt}
        >
          {comment ? (
            <View
              style={[styles.comment, { backgroundColor: colors.background }]}
            >
              <WrittenText>{comment}</WrittenText>
            </View>
          ) : null}
        </Step>
      </View>
    </Card>
  );
}

interface StepProps {
  icon: Glyph;
  tone: Tone;
  title: string;
  time: string | null;
  continued?: boolean;
  children?: ReactNode;
}

function Step({ icon, tone, title, time, continued, children }: StepProps) {
  const format = useFormat();
  const { colors } = useTheme();
  // Level with the title's first line, however large that is.
  const top = 11 * (Math.min(useWindowDimensions().fontScale, 2) - 1);
  return (
    <View role="listitem" style={styles.step}>
      <View style={[styles.rail, { top }]}>
        <View style={[styles.dot, { borderColor: colors[tone] }]}>
          <Icon icon={icon} tone={tone} size={14} maxScale={1} />
        </View>
        {continued && (
          <View style={[styles.thread, { backgroundColor: colors.border }]} />
        )}
      </View>
      <View style={[styles.words, continued && styles.spaced]}>
        <Text variant="label">{title}</Text>
        {time && (
          <Text variant="small" tone="muted">
            {format.dateTime(time)}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  dot: { padding: 5, borderRadius: 14, borderWidth: 1.5 },
  thread: { flex: 1, width: 2, marginVertical: 3 },
  words: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: 16 },
  comment: { marginTop: 8, padding: GAP, borderRadius: CARD_RADIUS },
});
