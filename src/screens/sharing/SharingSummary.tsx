import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Stretch } from '@lerem/core/history/sharing-timeline';
import { minutesBetween } from '@lerem/core/time/units';
import { Card } from '../../components/cards/Card';
import { Total } from '../../components/days/Total';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';

/** The day as one bar, filled only where location was shared. */
export function SharingSummary({ stretches }: { stretches: Stretch[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const first = Math.min(...stretches.map(({ start }) => start));
  const last = Math.max(...stretches.map(({ end }) => end));
  const shared = stretches.filter(({ kind }) => kind === 'shared');
  const minutes = shared.reduce(
    (total, { start, end }) => total + minutesBetween(start, end),
    0,
  );
  const share = (ms: number) =>
    `${(100 * ms) / Math.max(1, last - first)}%` as const;
  return (
    <Card style={styles.card}>
      <Total value={format.duration(minutes)} note={t('sharing.total')} />
      <View aria-hidden>
        <View style={[styles.track, { backgroundColor: colors.raised }]}>
          {shared.map(({ start, end }) => (
            <View
              key={start}
              style={[
                styles.fill,
                {
                  start: share(start - first),
                  width: share(end - start),
                  backgroundColor: colors.primary,
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.ends}>
          <Text variant="caption" tone="muted">
            {format.time(first)}
          </Text>
          <Text variant="caption" tone="muted">
            {format.time(last)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  track: { height: 24, borderRadius: 6, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 4 },
});
