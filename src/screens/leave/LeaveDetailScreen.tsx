import { useTranslation } from 'react-i18next';
import { RequestScreen } from '../../components/requests/RequestScreen';
import { RequestStory } from '../../components/requests/RequestStory';
import { SectionTitle } from '../../components/text/SectionTitle';
import { useLeaveDetail } from '../../hooks/useLeave';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../types/navigation';
import { BalanceCards } from './BalanceCards';
import { OthersOff } from './OthersOff';

export function LeaveDetailScreen({ route }: ScreenProps<'LeaveDetail'>) {
  const { t } = useTranslation();
  const profile = useProfile();
  const remote = useLeaveDetail(route.params.id);
  return (
    <RequestScreen kind="leave" title={t('leave.request')} remote={remote}>
      {request => (
        <RequestStory request={{ ...request, kind: 'leave' }}>
          {request.employeeId !== profile.id && (
            <>
              <SectionTitle>{t('leave.theirBalance')}</SectionTitle>
              <BalanceCards balances={request.balances} />
              <SectionTitle>{t('leave.othersOff')}</SectionTitle>
              <OthersOff others={request.othersOff} />
            </>
          )}
        </RequestStory>
      )}
    </RequestScreen>
  );
}
