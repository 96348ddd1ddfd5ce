import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import type { MonthRecord } from '@lerem/core/history/month';
import { needsCorrection } from '@lerem/core/history/note';
import { monthOf } from '@lerem/core/time/dates';
import { Button } from '../../components/buttons/Button';
import { RemotePage } from '../../components/layout/RemotePage';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useFormat } from '../../hooks/useFormat';
import { useMemberRecord, useOwnRecord } from '../../hooks/useMonthRecord';
import type { ScreenProps, StackParams } from '../../types/navigation';
import type { Remote } from '../../types/remote';
import { DayDetails } from './DayDetails';

export function DayScreen({ route }: ScreenProps<'Day'>) {
  const { date, member } = route.params;
  return member ? (
    <MemberDay date={date} member={member} />
  ) : (
    <OwnDay date={date} />
  );
}

function OwnDay({ date }: { date: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const remote = dayOf(useOwnRecord(monthOf(date)), date);
  const correct = (punchId?: string) =>
    navigation.navigate('Correction', { date, punchId });
  return (
    <Screen
      title={format.weekdayDate(date)}
      footer={
        remote.data && (
          <Button
            icon={PenLine}
            variant={needsCorrection(remote.data.note) ? 'primary' : 'outline'}
            label={t('today.correct')}
            onPress={correct}
          />
        )
      }
    >
      <RemotePage remote={remote}>
        {record => (
          <>
            <DayDetails record={record} onCorrect={correct} />
            {record.day.segments.length > 0 && (
              <RowGroup>
                <Row
                  icon={Eye}
                  title={t('settings.managerSaw')}
                  detail={t('day.sharingHelp')}
                  onPress={() => navigation.navigate('Sharing', { date })}
                />
              </RowGroup>
            )}
          </>
        )}
      </RemotePage>
    </Screen>
  );
}

function MemberDay({ date, member }: Required<StackParams['Day']>) {
  const format = useFormat();
  const remote = dayOf(useMemberRecord(member.id, monthOf(date)), date);
  return (
    <Screen
      title={format.weekdayDate(date)}
      subtitle={format.isolate(member.name)}
    >
      <RemotePage remote={remote}>
        {record => <DayDetails record={record} />}
      </RemotePage>
    </Screen>
  );
}

function dayOf(month: Remote<MonthRecord>, date: string) {
  return {
    ...month,
    data: month.data?.dates.find(({ day }) => day.date === date),
  };
}
