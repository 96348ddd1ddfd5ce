import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Message } from '../../components/feedback/Message';
import { Screen } from '../../components/layout/Screen';
import { List } from '../../components/lists/List';
import { RequestCard } from '../../components/requests/RequestCard';
import { SectionTitle } from '../../components/text/SectionTitle';
import { useLeave } from '../../hooks/useLeave';
import type { TabProps } from '../../types/navigation';
import { BalanceCards } from './BalanceCards';

export function LeaveScreen({ navigation }: TabProps<'Leave'>) {
  const { t } = useTranslation();
  const { remote, loadMore } = useLeave();
  const { balances, requests } = remote.data ?? {};

  const header = balances && (
    <>
      <BalanceCards balances={balances} />
      {balances.length > 0 && (
        <Button
          icon={Plus}
          label={t('leave.new')}
          onPress={() => navigation.navigate('NewLeave')}
        />
      )}
      {Boolean(requests?.length) && (
        <SectionTitle>{t('leave.mine')}</SectionTitle>
      )}
    </>
  );

  return (
    <Screen title={t('tabs.Leave')}>
      <List
        remote={remote}
        header={header}
        items={requests}
        keyOf={({ id }) => id}
        renderItem={request => (
          <RequestCard opens request={{ ...request, kind: 'leave' }} />
        )}
        empty={
          <Message
            icon={TreePalm}
            title={t('leave.empty')}
            body={t('leave.emptyHelp')}
          />
        }
        onEndReached={loadMore}
      />
    </Screen>
  );
}
