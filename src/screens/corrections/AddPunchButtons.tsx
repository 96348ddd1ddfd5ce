import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Calendar } from '@lerem/core/api/calendar';
import type { PunchKind } from '@lerem/core/attendance/model';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { GAP } from '../../themes/metrics';

const PAIRS = [
  ['in', 'out'],
  ['break_start', 'break_end'],
] as const;

interface Props {
  plan: Calendar;
  onAdd(kind: PunchKind, time: string): void;
}

/** One button for each kind of punch, which goes straight to the time picker. */
export function AddPunchButtons({ plan, onAdd }: Props) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { DatePicker, clock } = useDevice();
  const format = useFormat();
  const [adding, setAdding] = useState<PunchKind | null>(null);
  const scheduled =
    adding === 'out' ? plan.shifts.at(-1)?.endTime : plan.shifts[0]?.startTime;
  return (
    <View style={styles.buttons}>
      {PAIRS.map(pair => (
        <ButtonRow key={pair[0]}>
          {pair.map(kind => (
            <Touchable
              key={kind}
              aria-label={t('correction.add', {
                punch: t(`punchKind.${kind}`),
              })}
              onPress={() => setAdding(kind)}
              style={[styles.button, { backgroundColor: colors.input }]}
            >
              <Icon icon={Plus} tone="good" size={16} />
              <Text variant="small" weight="medium" style={styles.label}>
                {t(`punchKind.${kind}`)}
              </Text>
            </Touchable>
          ))}
        </ButtonRow>
      ))}
      {adding && (
        <DatePicker
          mode="time"
          value={scheduled ?? format.time(clock.now())}
          dark={dark}
          labels={{
            title: t(`punchKind.${adding}`),
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onPick={time => {
            setAdding(null);
            onAdd(adding, time);
          }}
          onDismiss={() => setAdding(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 4, gap: GAP },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 22,
  },
  label: { flexShrink: 1 },
});
