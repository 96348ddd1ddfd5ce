import Moon from 'lucide-react-native/icons/moon';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Calendar } from '@lerem/core/api/calendar';
import { dueMinutes } from '@lerem/core/history/month';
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
  const words = useDayWording();
  const timeOff = words.timeOff(plan);
  const sites = words.sites(plan);
  const due = dueMinutes(plan);
  const restTone = timeOff.length > 0 ? 'muted' : undefined;
  return (
    <DateCard
      date={date}
      isToday={isToday}
      tone={sites.length > 0 ? 'good' : restTone}
      total={due > 0 ? format.shortDuration(due) : undefined}
    >
      {timeOff.map(({ name, kind }) => (
        <Entry key={kind} title={name} detail={kind} />
      ))}
      {sites.map(({ name, hours, overnight }) => (
        <Fragment key={name}>
          <Entry title={hours} detail={name} />
          {overnight && <EndsNextDay />}
        </Fragment>
      ))}
      {timeOff.length + sites.length === 0 && (
        <Text variant="small" tone="muted">
          {t('schedule.dayOff')}
        </Text>
      )}
    </DateCard>
  );
}

function EndsNextDay() {
  const { t } = useTranslation();
  return (
    <View style={styles.night}>
      <Icon icon={Moon} tone="muted" size={13} />
      <Text variant="small" tone="muted" style={styles.words}>
        {t('schedule.endsNextDay')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  night: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  words: { flexShrink: 1 },
});
