import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Calendar } from '@lerem/core/api/calendar';
import { shiftsToWork } from '@lerem/core/schedule/turnout';
import { Card } from '../../components/cards/Card';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { Line } from './Line';

/** Today's holiday, leave and shifts, with a line for each site. */
export function PlanCard({ calendar }: { calendar: Calendar }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { holidays, leave } = calendar;
  const shifts = shiftsToWork(calendar);
  const sites = [...new Set(shifts.map(shift => shift.siteName))];
  const hoursAt = (site: string) =>
    format.list(
      shifts
        .filter(shift => shift.siteName === site)
        .map(shift => format.range(shift.startTime, shift.endTime)),
    );
  const note = (words: string) => (
    <Text variant="small" tone="muted" style={styles.note}>
      {words}
    </Text>
  );

  return (
    <Card style={styles.card}>
      {holidays.map(({ date, name }) => (
        <Line
          key={date}
          icon={PartyPopper}
          tone="good"
          title={format.localName(name)}
          value={note(t('today.holiday'))}
        />
      ))}
      {leave.map(({ date, typeName, halfDay }) => (
        <Line
          key={date}
          icon={TreePalm}
          tone="good"
          title={format.localName(typeName)}
          value={note(t(halfDay ? 'today.halfDayLeave' : 'today.onLeave'))}
        />
      ))}
      {sites.map(site => (
        <Line
          key={site}
          icon={MapPin}
          tone="muted"
          title={format.isolate(site)}
          value={note(hoursAt(site))}
        />
      ))}
      {shifts.length + holidays.length + leave.length === 0 && (
        <Line icon={CalendarOff} tone="muted" title={t('today.noShift')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, note: { flexShrink: 1 } });
