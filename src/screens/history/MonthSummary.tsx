import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MonthRecord } from '@lerem/core/history/month';
import { Card } from '../../components/cards/Card';
import { Total } from '../../components/days/Total';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';

const CHART_HEIGHT = 50;
const STUB_HEIGHT = 3;
/** So that a month's first short day does not fill the chart. */
const LEAST_SCALE_MINUTES = 8 * 60;

export function MonthSummary({ record }: { record: MonthRecord }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const scale = Math.max(
    LEAST_SCALE_MINUTES,
    ...record.dates.map(({ minutes }) => minutes),
  );
  return (
    <Card style={styles.card}>
      <Total
        value={format.duration(record.minutes)}
        note={
          record.dueMinutes > 0
            ? t('history.ofScheduled', {
                duration: format.shortDuration(record.dueMinutes),
              })
            : t('today.worked')
        }
      />
      <View aria-hidden style={styles.chart}>
        {record.dates.map(({ day, minutes }) => (
          <View
            key={day.date}
            style={[
              styles.bar,
              {
                height: Math.max(STUB_HEIGHT, (minutes / scale) * CHART_HEIGHT),
                backgroundColor: minutes > 0 ? colors.primary : colors.border,
              },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingBottom: 14 },
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: { flex: 1, borderRadius: 2 },
});
