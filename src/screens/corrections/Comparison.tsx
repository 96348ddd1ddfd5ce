import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { emptyDay } from '@lerem/core/attendance/days';
import type { Day } from '@lerem/core/attendance/model';
import { overlayDays } from '@lerem/core/sync/merge';
import { Fact } from '../../components/requests/Fact';
import { RowGroup } from '../../components/rows/RowGroup';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { CARD_PADDING } from '../../themes/metrics';
import type { Tone } from '../../themes/themes';
import { Segments } from '../history/Segments';

interface Props {
  before: Day[];
  after: Day[];
  /** The correction has been approved. */
  applied?: boolean;
}

/** Each day that a correction touches, without it and with it. */
export function Comparison({ before, after, applied }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const touched = overlayDays(before, after);
  return touched.map(({ date, timezone }) => {
    const dayIn = (days: Day[]) =>
      days.find(day => day.date === date) ?? emptyDay(date, timezone);
    const gain = dayIn(after).totalMinutes - dayIn(before).totalMinutes;
    return (
      <RowGroup key={date}>
        {touched.length > 1 && (
          <Text variant="heading" style={styles.side}>
            {format.weekdayDate(date)}
          </Text>
        )}
        <Side
          label={t(applied ? 'evidence.before' : 'evidence.asItIs')}
          day={dayIn(before)}
        />
        <Side
          label={t(applied ? 'evidence.after' : 'evidence.ifApproved')}
          day={dayIn(after)}
          tone={toneOf(gain)}
        />
      </RowGroup>
    );
  });
}

function Side({ label, day, tone }: { label: string; day: Day; tone?: Tone }) {
  const format = useFormat();
  return (
    <View role="group" aria-label={label} style={styles.side}>
      <Fact
        label={label}
        value={format.duration(day.totalMinutes)}
        tone={tone}
      />
      <Segments day={day} closedOnly />
    </View>
  );
}

function toneOf(gain: number): Tone {
  if (gain === 0) {
    return 'text';
  }
  return gain > 0 ? 'good' : 'waiting';
}

const styles = StyleSheet.create({
  side: {
    gap: 4,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 9,
    paddingBottom: 12,
  },
});
