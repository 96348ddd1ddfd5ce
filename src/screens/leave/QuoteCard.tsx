import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeaveQuote } from '@lerem/core/api/leave';
import { StatusCard } from '../../components/cards/StatusCard';
import { Notice } from '../../components/feedback/Notice';
import { Fact } from '../../components/requests/Fact';
import { Text } from '../../components/text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { failureMessage } from '../../i18n/messages';
import type { Remote } from '../../types/remote';

/** What the chosen dates cost, and what they would leave. */
export function QuoteCard({ remote }: { remote: Remote<LeaveQuote> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: quote, failure, refresh } = remote;
  useAnnouncement(
    quote?.problem === null
      ? format.list([t('leave.workingDays'), format.days(quote.days)])
      : undefined,
  );

  if (!quote) {
    return (
      <Notice
        icon={Calculator}
        tone="muted"
        title={t('leave.workingDays')}
        body={failure ? failureMessage(failure) : t('leave.counting')}
        action={
          failure ? { label: t('common.retry'), onPress: refresh } : undefined
        }
      />
    );
  }
  return (
    <StatusCard tone={quote.problem ? 'bad' : 'good'} style={styles.card}>
      <Fact label={t('leave.workingDays')} value={format.days(quote.days)} />
      {quote.years.map(({ year, daysAfter }) => (
        <Fact
          key={year}
          label={t(daysAfter < 0 ? 'leave.shortIn' : 'leave.wouldRemainIn', {
            year: String(year),
          })}
          value={format.days(Math.abs(daysAfter))}
          tone={daysAfter < 0 ? 'bad' : 'text'}
        />
      ))}
      {quote.projected && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {t('leave.projected')}
        </Text>
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8 },
  note: { paddingVertical: 3 },
});
