import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { POINT_RETENTION_DAYS } from '@lerem/core/retention';
import { addDays } from '@lerem/core/time/dates';
import { Pager } from '../../components/days/Pager';
import { Message } from '../../components/feedback/Message';
import { Notice } from '../../components/feedback/Notice';
import { RemotePage } from '../../components/layout/RemotePage';
import { Screen } from '../../components/layout/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useSharingTimeline } from '../../hooks/useSharingTimeline';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import { SharingSummary } from './SharingSummary';
import { Stretches } from './Stretches';

export function SharingScreen({ navigation, route }: ScreenProps<'Sharing'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useTodayDate();
  const { date } = route.params;
  const remote = useSharingTimeline(date);
  const days = format.days(POINT_RETENTION_DAYS);
  return (
    <Screen title={t('settings.managerSaw')}>
      <RemotePage
        remote={remote}
        header={
          <Pager
            title={format.weekdayDate(date)}
            previousLabel={t('sharing.previous')}
            nextLabel={t('sharing.next')}
            isLast={date >= today}
            onStep={step => navigation.setParams({ date: addDays(date, step) })}
          />
        }
      >
        {({ stretches, expired }) => {
          if (expired) {
            return (
              <Message
                icon={ShieldCheck}
                tone="good"
                title={t('sharing.expired')}
                body={t('sharing.expiredHelp', { days })}
              />
            );
          }
          if (stretches.length === 0) {
            return (
              <Message
                icon={EyeOff}
                title={t('sharing.empty')}
                body={t('sharing.emptyHelp')}
              />
            );
          }
          return (
            <>
              <SharingSummary stretches={stretches} />
              <Stretches stretches={stretches} />
              <Notice
                icon={ShieldCheck}
                tone="good"
                body={t('sharing.promise', { days })}
              />
            </>
          );
        }}
      </RemotePage>
    </Screen>
  );
}
