import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dueMinutes, planOn } from '@lerem/core/history/month';
import { addDays, datesIn, yearOf } from '@lerem/core/time/dates';
import { TextButton } from '../../components/buttons/TextButton';
import { Card } from '../../components/cards/Card';
import { Pager } from '../../components/days/Pager';
import { Total } from '../../components/days/Total';
import { Message } from '../../components/feedback/Message';
import { RemotePage } from '../../components/layout/RemotePage';
import { Screen } from '../../components/layout/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useThisWeek } from '../../hooks/useThisWeek';
import { useTodayDate } from '../../hooks/useTodayDate';
import { useWeek } from '../../hooks/useWeek';
import { PlannedDay } from './PlannedDay';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useTodayDate();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const from = addDays(useThisWeek(), weeksAhead * 7);
  const to = addDays(from, 6);
  const remote = useWeek(from);
  // A range across New Year already names its years.
  const needsYear =
    yearOf(from) === yearOf(to) && yearOf(from) !== yearOf(today);
  const range = format.dateRange(from, to);

  return (
    <Screen
      title={t('tabs.Schedule')}
      actions={
        weeksAhead !== 0 && (
          <View style={styles.action}>
            <TextButton
              label={t('schedule.thisWeek')}
              maxScale={1.4}
              onPress={() => setWeeksAhead(0)}
            />
          </View>
        )
      }
    >
      <RemotePage
        remote={remote}
        header={
          <Pager
            title={needsYear ? `${range} ${yearOf(from)}` : range}
            previousLabel={t('schedule.previous')}
            nextLabel={t('schedule.next')}
            onStep={step => setWeeksAhead(weeks => weeks + step)}
          />
        }
      >
        {week =>
          Object.values(week).every(entries => entries.length === 0) ? (
            <Message
              icon={CalendarOff}
              title={t('schedule.empty')}
              body={t('schedule.emptyHelp')}
            />
          ) : (
            <>
              <Card>
                <Total
                  value={format.shortDuration(dueMinutes(week))}
                  note={t('schedule.total')}
                />
              </Card>
              {datesIn({ from, to }).map(date => (
                <PlannedDay
                  key={date}
                  date={date}
                  plan={planOn(week, date)}
                  isToday={date === today}
                />
              ))}
            </>
          )
        }
      </RemotePage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: '55%', paddingHorizontal: 11 },
});
