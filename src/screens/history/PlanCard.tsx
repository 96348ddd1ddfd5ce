import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Calendar } from '@lerem/core/api/calendar';
import { Card } from '../../components/cards/Card';
import { Text } from '../../components/text/Text';
import { useDayWording } from '../../hooks/useDayWording';
import { Line } from './Line';

/** A date's holiday, leave and shifts, with a line for each site. */
export function PlanCard({ calendar }: { calendar: Calendar }) {
  const { t } = useTranslation();
  const words = useDayWording();
  const timeOff = words.timeOff(calendar);
  const sites = words.sites(calendar);
  const note = (text: string) => (
    <Text variant="small" tone="muted" style={styles.note}>
      {text}
    </Text>
  );

  return (
    <Card style={styles.card}>
      {timeOff.map(({ name, kind, isHoliday }, index) => (
        <Line
          key={index}
          icon={isHoliday ? PartyPopper : TreePalm}
          tone="good"
          title={name}
          value={note(kind)}
        />
      ))}
      {sites.map(({ name, hours }) => (
        <Line
          key={name}
          icon={MapPin}
          tone="muted"
          title={name}
          value={note(hours)}
        />
      ))}
      {timeOff.length + sites.length === 0 && (
        <Line icon={CalendarOff} tone="muted" title={t('today.noShift')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, note: { flexShrink: 1 } });
