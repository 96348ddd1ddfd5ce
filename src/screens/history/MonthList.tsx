import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthRecord } from '@lerem/core/history/month';
import { Message } from '../../components/feedback/Message';
import { List } from '../../components/lists/List';
import type { StackParams } from '../../types/navigation';
import type { Remote } from '../../types/remote';
import { DayCard } from './DayCard';
import { MonthPager } from './MonthPager';
import { MonthSummary } from './MonthSummary';

interface Props {
  remote: Remote<MonthRecord>;
  month: string;
  onMonthChange(month: string): void;
  /** Whose month it is, if not the reader's own. */
  member?: StackParams['MemberMonth'];
  footer?: ReactNode;
}

export function MonthList({
  remote,
  month,
  onMonthChange,
  member,
  footer,
}: Props) {
  const { t } = useTranslation();
  const record = remote.data;
  const days = [...(record?.eventful ?? [])].reverse();
  const noPunches = (
    <Message
      icon={CalendarOff}
      title={t('history.empty')}
      body={t('history.emptyHelp')}
    />
  );
  const onlyTimeOff = days.every(({ note }) => !note);
  return (
    <List
      remote={remote}
      header={
        <>
          <MonthPager month={month} onChange={onMonthChange} />

          {record &&
            days.length > 0 &&
            (onlyTimeOff ? noPunches : <MonthSummary record={record} />)}
        </>
      }
      items={days}
      keyOf={({ day }) => day.date}
      renderItem={day => <DayCard record={day} member={member} />}
      empty={noPunches}
      footer={footer}
    />
  );
}
