import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardMember, LocatedMember } from '@lerem/core/api/team';
import { isOutOfPlace, isWorrying } from '@lerem/core/team/attention';
import { HOUR, MINUTE, toMs } from '@lerem/core/time/units';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { joinInOrder } from '../../i18n/bidi';
import { firstNameOf } from '../../i18n/names';
import { CARD_RADIUS } from '../../themes/metrics';
import { fillOf } from '../../themes/themes';
import type { MapPin, TeamMapProps } from '../../types/device';

interface Props extends Pick<TeamMapProps, 'sites' | 'onPinPress'> {
  /** Only these get a pin. */
  members: BoardMember[];
  located: LocatedMember[];
  now: number;
}

export function MapCard({ members, located, sites, now, onPinPress }: Props) {
  const { t } = useTranslation();
  const { TeamMap } = useDevice();
  const { colors, dark } = useTheme();
  const format = useFormat();
  const rightToLeft = useRightToLeft();
  const firstNames = located.map(({ name }) => firstNameOf(name));
  const listed = new Map(members.map(member => [member.employeeId, member]));

  function shortName(name: string): string {
    const first = firstNameOf(name);
    return firstNames.indexOf(first) === firstNames.lastIndexOf(first)
      ? first
      : name;
  }

  function ageOf(recordedAt: string): string {
    const ms = now - toMs(recordedAt);
    if (ms < MINUTE) {
      return t('today.now');
    }
    return ms < HOUR
      ? t('team.minutes', { number: String(Math.floor(ms / MINUTE)) })
      : format.age(recordedAt, now);
  }

  const pins = located.flatMap(
    ({ employeeId, name, state, point }): MapPin[] => {
      const member = listed.get(employeeId);
      if (!point || !member) {
        return [];
      }
      const onBreak = state === 'on_break';
      const workTone = isWorrying(member) ? 'waiting' : 'good';
      return [
        {
          id: employeeId,
          lat: point.lat,
          lng: point.lng,
          label: joinInOrder(
            [
              shortName(name),
              onBreak ? t('team.onBreak') : ageOf(point.recordedAt),
            ],
            ' · ',
            rightToLeft,
          ),
          color: fillOf(onBreak ? 'muted' : workTone),
          onTop: isOutOfPlace(member),
        },
      ];
    },
  );

  if (!TeamMap) {
    return (
      <Text variant="caption" tone="muted" centered>
        {t('team.noMap')}
      </Text>
    );
  }
  if (sites.length + pins.length === 0) {
    return null;
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.card }]}>
      <TeamMap sites={sites} pins={pins} dark={dark} onPinPress={onPinPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 240, borderRadius: CARD_RADIUS, overflow: 'hidden' },
});
