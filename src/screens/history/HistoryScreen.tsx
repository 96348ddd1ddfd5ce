import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf } from '@lerem/core/time/dates';
import { IconButton } from '../../components/buttons/IconButton';
import { TextButton } from '../../components/buttons/TextButton';
import { Screen } from '../../components/layout/Screen';
import { useBusy } from '../../hooks/useBusy';
import { useOwnRecord } from '../../hooks/useMonthRecord';
import { useShareMonth } from '../../hooks/useShareMonth';
import { useToast } from '../../hooks/useToast';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { TabProps } from '../../types/navigation';
import { MonthList } from './MonthList';

export function HistoryScreen({ navigation }: TabProps<'History'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const thisMonth = monthOf(useTodayDate());
  // The tab stays mounted for days, so the present month is followed, not stored.
  const [earlierMonth, setEarlierMonth] = useState<string | null>(null);
  const month = earlierMonth ?? thisMonth;
  const remote = useOwnRecord(month);
  const shareMonth = useShareMonth();
  const [share] = useBusy(async () => {
    const failure = remote.data && (await shareMonth(remote.data));
    if (failure) {
      toast.error(t('history.shareFailed'));
    }
  });

  return (
    <Screen
      title={t('tabs.History')}
      actions={
        <IconButton
          icon={Share}
          label={t('history.share')}
          disabled={!remote.data?.eventful.length}
          onPress={share}
        />
      }
    >
      <MonthList
        remote={remote}
        month={month}
        onMonthChange={chosen =>
          setEarlierMonth(chosen === thisMonth ? null : chosen)
        }
        footer={
          <TextButton
            label={t('history.correctAnother')}
            onPress={() =>
              navigation.navigate('NewRequest', {
                type: 'attendance_correction',
              })
            }
          />
        }
      />
    </Screen>
  );
}
