import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Day, PunchKind } from '@lerem/core/attendance/model';
import type { DraftPunch } from '@lerem/core/history/draft';
import { addDays } from '@lerem/core/time/dates';
import { IconButton } from '../../components/buttons/IconButton';
import { Icon } from '../../components/icons/Icon';
import { DateField } from '../../components/inputs/DateField';
import { FieldError } from '../../components/inputs/FieldError';
import { TimeField } from '../../components/inputs/TimeField';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useTheme } from '../../hooks/useTheme';
import { useTodayDate } from '../../hooks/useTodayDate';
import { CARD_RADIUS, GAP } from '../../themes/metrics';
import { PUNCH_ICONS } from '../history/punch-icons';

const TIME_WIDTH = 128;

interface Props {
  kind: PunchKind;
  instant: string | null;
  error: string | undefined;
  day: Day;
  onChange(change: Pick<DraftPunch, 'time' | 'date'>): void;
  onRemove(): void;
}

export function AddedPunch({
  kind,
  instant,
  error,
  day,
  onChange,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const format = useFormat();
  // Arabic and Sorani have no short names for the weekdays.
  const dateWidth = useRightToLeft() ? 240 : 180;
  const nextDayHasBegun = day.date < useTodayDate();
  const name = t(`punchKind.${kind}`);
  return (
    <View
      role="group"
      aria-label={name}
      style={[
        styles.frame,
        { borderColor: error ? colors.bad : colors.border },
      ]}
    >
      <View style={styles.head}>
        <Icon icon={PUNCH_ICONS[kind]} tone="good" size={18} directional />
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon={X}
          tone="muted"
          label={t('correction.remove', { punch: name })}
          onPress={onRemove}
        />
      </View>
      <View style={styles.fields}>
        <View style={[styles.field, { flexBasis: TIME_WIDTH * fontScale }]}>
          <TimeField
            label={t('forgotten.time')}
            value={instant && format.time(instant, day.timezone)}
            onChange={time => onChange({ time })}
          />
        </View>
        {nextDayHasBegun && instant !== null && (
          <View style={[styles.field, { flexBasis: dateWidth * fontScale }]}>
            <DateField
              label={t('forgotten.date')}
              value={format.dateOf(instant, day.timezone)}
              minimumDate={day.date}
              maximumDate={addDays(day.date, 1)}
              onChange={date => onChange({ date })}
            />
          </View>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: 6,
    paddingHorizontal: 12,
    paddingBottom: 12,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginEnd: -12,
    marginBottom: -8,
  },
  name: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  field: { flexGrow: 1, flexShrink: 1 },
});
