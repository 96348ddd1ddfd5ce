import { useTranslation } from 'react-i18next';
import { Unloaded } from '../../components/feedback/Unloaded';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { useBalances } from '../../hooks/useLeave';
import { NewLeaveForm } from './NewLeaveForm';

export function NewLeaveScreen() {
  const { t } = useTranslation();
  const remote = useBalances();
  return remote.data ? (
    <NewLeaveForm balances={remote.data.balances} />
  ) : (
    <Screen title={t('leave.new')} exit="close">
      <Page>
        <Unloaded remote={remote} />
      </Page>
    </Screen>
  );
}
