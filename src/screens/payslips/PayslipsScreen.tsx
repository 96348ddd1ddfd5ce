import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Message } from '../../components/feedback/Message';
import { Screen } from '../../components/layout/Screen';
import { List } from '../../components/lists/List';
import { usePayslips } from '../../hooks/usePayslips';
import type { ScreenProps } from '../../types/navigation';
import { PayslipCard } from './PayslipCard';

export function PayslipsScreen({ route }: ScreenProps<'Payslips'>) {
  const { t } = useTranslation();
  const { remote, payslips, open, loadMore } = usePayslips(route.params);
  return (
    <Screen title={t('payslips.title')} subtitle={t('payslips.netPay')}>
      <List
        remote={remote}
        items={payslips}
        keyOf={({ payslip }) => payslip.id}
        renderItem={item => (
          <PayslipCard {...item} onPress={() => open(item.payslip)} />
        )}
        empty={
          <Message
            icon={Wallet}
            title={t('payslips.empty')}
            body={t('payslips.emptyHelp')}
          />
        }
        onEndReached={loadMore}
      />
    </Screen>
  );
}
