import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Balance } from '@lerem/core/api/leave';
import { availableDays } from '@lerem/core/leave/balance';
import { yearOf } from '@lerem/core/time/dates';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { useTodayDate } from '../../hooks/useTodayDate';
import { GAP } from '../../themes/metrics';

const MIN_WIDTH = 136;

export function BalanceCards({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  if (balances.length === 0) {
    return (
      <Notice
        icon={Info}
        tone="muted"
        title={t('leave.noBalance')}
        body={t('leave.noBalanceHelp')}
      />
    );
  }
  return (
    <View style={styles.grid}>
      {balances.map(balance => (
        <BalanceCard
          key={`${balance.leaveTypeId} ${balance.year}`}
          balance={balance}
        />
      ))}
    </View>
  );
}

function BalanceCard({ balance }: { balance: Balance }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { typeName, year, entitledDays, remainingDays, pendingDays } = balance;
  const isThisYear = year === yearOf(useTodayDate());
  const name = format.localName(typeName);

  const bar = (days: number, backgroundColor: string) =>
    days > 0 && (
      <View
        style={[
          styles.bar,
          { backgroundColor, width: `${(days / entitledDays) * 100}%` },
        ]}
      />
    );

  return (
    <Card style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }]}>
      <View accessible style={styles.content}>
        <Text variant="label">
          {isThisYear ? name : format.list([name, String(year)])}
        </Text>
        <View style={styles.figure}>
          <Text variant="display">
            {format.isolate(format.number(remainingDays))}
          </Text>
          <Text variant="small" tone="muted">
            {t('leave.leftOf', { total: format.number(entitledDays) })}
          </Text>
        </View>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          {bar(
            remainingDays,
            pendingDays > 0 ? colors.notification : colors.primary,
          )}
          {bar(availableDays(balance), colors.primary)}
        </View>
        <Text variant="caption" tone="muted">
          {pendingDays > 0
            ? t('leave.pendingDays', { number: format.number(pendingDays) })
            : t('leave.nonePending')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  card: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1 },
  // Keeps the bars of neighbouring cards level when one figure wraps.
  figure: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  track: { height: 6, borderRadius: 3, marginTop: 2, marginBottom: 8 },
  bar: { position: 'absolute', start: 0, height: 6, borderRadius: 3 },
});
