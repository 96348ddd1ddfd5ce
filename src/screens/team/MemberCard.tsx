import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { BoardMember } from '@lerem/core/api/team';
import { isWorrying } from '@lerem/core/team/attention';
import { Avatar } from '../../components/badges/Avatar';
import { Card } from '../../components/cards/Card';
import { WithTotal } from '../../components/days/WithTotal';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { Flags } from './Flags';
import { presenceOf, wordSituation } from './situation';

interface Props {
  member: BoardMember;
  now: number;
  onPress(employeeId: string): void;
}

function BoardCard({ member, now, onPress }: Props) {
  const format = useFormat();
  const { employeeId, name, state, totalMinutes } = member;
  const presence = presenceOf(member);
  const hasTotal = (state !== 'off' || totalMinutes > 0) && !member.forgotten;
  return (
    <Card
      testID="team-member"
      onPress={() => onPress(employeeId)}
      style={styles.card}
    >
      <Avatar name={name} presence={presence} />
      <WithTotal total={hasTotal ? format.duration(totalMinutes) : undefined}>
        <Text variant="label">{format.isolate(name)}</Text>
        <Text variant="small" tone={isWorrying(member) ? presence : 'muted'}>
          {wordSituation(member, format, now)}
        </Text>
        <Flags member={member} />
      </WithTotal>
    </Card>
  );
}

export const MemberCard = memo(BoardCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
});
