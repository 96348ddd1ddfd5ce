import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { BoardMember } from '@lerem/core/api/team';
import { Avatar } from '../../components/badges/Avatar';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Card } from '../../components/cards/Card';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMemberToday } from '../../hooks/useTeam';
import { useTheme } from '../../hooks/useTheme';
import { failureMessage } from '../../i18n/messages';
import type { Remote } from '../../types/remote';
import { Segments } from '../history/Segments';
import { Flags } from './Flags';
import { presenceOf, wordSituation } from './situation';

interface Props {
  member: BoardMember;
  now: number;
  onClose(): void;
}

/** A report's segments of today, and the way to their month. */
export function MemberSheet({ member, now, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const card = [styles.card, { borderColor: useTheme().colors.border }];
  const { employeeId: id, name, timezone } = member;
  const today = useMemberToday(id, timezone);

  function openDay(date: string) {
    onClose();
    navigation.navigate('Day', { date, member: { id, name } });
  }

  function openMonth() {
    onClose();
    navigation.navigate('MemberMonth', { id, name });
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      picture={
        <View style={styles.centered}>
          <Avatar name={name} size={56} presence={presenceOf(member)} />
        </View>
      }
      title={format.isolate(name)}
      body={wordSituation(member, format, now)}
    >
      <Flags member={member} style={styles.centered} />
      {today.data?.length ? (
        today.data.map(day => (
          <Card key={day.date} onPress={() => openDay(day.date)} style={card}>
            <Text variant="small" tone="muted">
              {format.weekdayDate(day.date)}
            </Text>
            <Segments day={day} />
          </Card>
        ))
      ) : (
        <Card style={card}>
          <NoSegments remote={today} />
        </Card>
      )}
      <Button
        icon={CalendarDays}
        label={t('team.openMonth')}
        onPress={openMonth}
      />
    </Sheet>
  );
}

function NoSegments({ remote }: { remote: Remote<unknown> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, failure, refresh } = remote;
  if (data) {
    return (
      <Text tone="muted" centered>
        {t('team.noSegments')}
      </Text>
    );
  }
  return failure ? (
    <>
      <Text tone="muted" centered>
        {failureMessage(failure)}
      </Text>
      <TextButton label={t('common.retry')} onPress={refresh} />
    </>
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  card: {
    minHeight: 72,
    justifyContent: 'center',
    gap: 6,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
