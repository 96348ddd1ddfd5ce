import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Payslip } from '@lerem/core/api/payslips';
import { formatAmount } from '@lerem/core/money/format';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { useTheme } from '../../hooks/useTheme';
import { GAP } from '../../themes/metrics';

interface Props {
  payslip: Payslip;
  saved: boolean;
  opening: boolean;
  onPress(): void;
}

export function PayslipCard({ payslip, saved, opening, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const howToGet = useOnline() ? 'payslips.notSaved' : 'payslips.connect';
  const { periodMonth, netPay, currency } = payslip;
  const amount = format.isolate(formatAmount(netPay, currency));
  const unit = currency === 'IQD' ? t('payslips.dinar') : currency;

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.words}>
        <Text variant="label">{format.month(periodMonth)}</Text>
        <Text
          variant="title"
          maxFontSizeMultiplier={1.5}
        >{`${amount} ${unit}`}</Text>
        <Text variant="caption" tone="muted">
          {t(saved ? 'payslips.saved' : howToGet)}
        </Text>
      </View>
      <View style={[styles.disc, { backgroundColor: colors.background }]}>
        {opening ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.good}
          />
        ) : (
          <Icon
            icon={saved ? FileCheck : Download}
            tone={saved ? 'good' : 'muted'}
            maxScale={1}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  disc: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
