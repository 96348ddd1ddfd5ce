import { useState } from 'react';
import { monthOf } from '@lerem/core/time/dates';
import { Screen } from '../../components/layout/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useMemberRecord } from '../../hooks/useMonthRecord';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import { MonthList } from '../history/MonthList';

export function MemberMonthScreen({ route }: ScreenProps<'MemberMonth'>) {
  const format = useFormat();
  const member = route.params;
  const [month, setMonth] = useState(monthOf(useTodayDate()));
  const remote = useMemberRecord(member.id, month);
  return (
    <Screen title={format.isolate(member.name)}>
      <MonthList
        remote={remote}
        month={month}
        onMonthChange={setMonth}
        member={member}
      />
    </Screen>
  );
}
