import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Calendar, Shift } from '@lerem/core/api/calendar';
import { dueMinutes } from '@lerem/core/history/month';
import { endsNextDay } from '@lerem/core/schedule/shifts';
import { shiftsToWork } from '@lerem/core/schedule/turnout';
import { DateCard } from '../../components/days/DateCard';
import { Entry } from '../../components/days/Entry';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useDayWording } from '../../hooks/useDayWording';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  date: string;
  plan: Calendar;
  isToday: boolean;
}

export function PlannedDay({ date, plan, isToday }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const timeOff = useDayWording().timeOff(plan);
  const due = dueMinutes(plan);
  const shifts = shiftsToWork(plan);
  const restTone = timeOff.length > 0 ? 'muted' : undefined;
  const sites = [...new Set(shifts.map(shift => shift.siteName))];
  return (
    <DateCard
      date={date}
      isToday={isToday}
      tone={shifts.length > 0 ? 'good' : restTone}
      total={due > 0 ? format.shortDuration(due) : undefined}
    >
      {timeOff.map(({ name, kind }) => (
        <Entry key={kind} title={name} detail={kind} />
      ))}
      {sites.map(site => (
        <ShiftsAt
          key={site}
          site={site}
          shifts={shifts.filter(shift => shift.siteName === site)}
        />
      ))}
      {timeOff.length + shifts.length === 0 && (
        <Text variant="small" tone="muted">
          {t('schedule.dayOff')}
        </Text>
      )}
    </DateCard>
  );
}

function ShiftsAt({ site, shifts }: { site: string; shifts: Shift[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Entry
        title={format.list(
          shifts.map(shift => format.range(shift.startTime, shift.endTime)),
        )}
        detail={format.isolate(site)}
      />
      {shifts.some(endsNextDay) && (
        <View style={styles.night}>
          <Icon icon={Moon} tone="muted" size={13} />
          <Text variant="small" tone="muted" style={styles.words}>
            {t('schedule.endsNextDay')}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  night: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  words: { flexShrink: 1 },
});
