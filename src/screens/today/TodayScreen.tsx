import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isStale, LastUpdated } from '../../components/feedback/LastUpdated';
import { Unloaded } from '../../components/feedback/Unloaded';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { usePullToRefresh } from '../../components/layout/usePullToRefresh';
import { useToday } from '../../hooks/useToday';
import { PlanCard } from '../history/PlanCard';
import { BellButton } from './BellButton';
import { ForgotLink } from './ForgotLink';
import { Greeting } from './Greeting';
import { ProgressRing } from './ProgressRing';
import { PunchActions } from './PunchActions';
import { SegmentsCard } from './SegmentsCard';
import { SharingLine } from './SharingLine';
import { SharingRemedy } from './SharingRemedy';
import { SyncBadge } from './SyncBadge';
import { Tiles } from './Tiles';

export function TodayScreen() {
  const { t } = useTranslation();
  const remote = useToday();
  const today = remote.data;
  return (
    <Screen
      title={<Greeting today={today} />}
      actions={
        <>
          <SyncBadge />
          <BellButton />
        </>
      }
    >
      <Page refreshControl={usePullToRefresh(remote)}>
        {today ? (
          <>
            <ProgressRing today={today} />
            <SharingLine />
            <PunchActions today={today} />
            {isStale(remote) && <LastUpdated remote={remote} />}
            {!today.overdue && <SharingRemedy />}
            <PlanCard calendar={today.calendar} />
            {today.days.map(day => (
              <SegmentsCard
                key={day.date}
                day={day}
                isToday={day.date === today.date}
              />
            ))}
          </>
        ) : (
          <Unloaded remote={remote} offlineHelp={t('today.firstConnection')} />
        )}
        <Tiles />
        {today && (
          <View style={styles.foot}>
            {today.status.state !== 'off' && <ForgotLink />}
            {!isStale(remote) && <LastUpdated remote={remote} />}
          </View>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ foot: { marginTop: 'auto' } });
