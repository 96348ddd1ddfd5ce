import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Day } from '@lerem/core/attendance/model';
import { Card } from '../../components/cards/Card';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { Segments } from '../history/Segments';

export function SegmentsCard({ day, isToday }: { day: Day; isToday: boolean }) {
  const format = useFormat();
  const navigation = useNavigation();
  if (day.segments.length === 0) {
    return null;
  }
  return (
    <Card
      onPress={() => navigation.navigate('Day', { date: day.date })}
      style={styles.card}
    >
      {!isToday && (
        <Text variant="small" tone="muted">
          {format.weekdayDate(day.date)}
        </Text>
      )}
      <Segments day={day} live />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
