import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useTheme } from '../../hooks/useTheme';
import { TIGHT_TEXT_SCALE } from '../../themes/metrics';
import type { Tone } from '../../themes/themes';
import { Card } from '../cards/Card';
import { StatusCard } from '../cards/StatusCard';
import { Text } from '../text/Text';
import { useLargeText } from '../text/useLargeText';
import { WithTotal } from './WithTotal';

interface Props {
  date: string;
  isToday?: boolean;
  /** A day with nothing in it has no status bar. */
  tone?: Tone;
  total?: string;
  onPress?(): void;
  children: ReactNode;
}

/** A day in a list: its date, what there is to say of it, and its hours. */
export function DateCard({
  date,
  isToday,
  tone,
  total,
  onPress,
  children,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const stacked = useLargeText();
  const maxScale = stacked ? 2 : TIGHT_TEXT_SCALE;
  const scale = Math.min(useWindowDimensions().fontScale, TIGHT_TEXT_SCALE);
  // Arabic and Sorani have no short names for the weekdays.
  const minWidth = (useRightToLeft() ? 72 : 54) * scale;
  const content = (
    <>
      <View
        style={[
          stacked ? styles.dateAbove : styles.date,
          { minWidth, borderColor: colors.border },
        ]}
      >
        <Text
          variant="title"
          tone={isToday ? 'good' : 'text'}
          centered
          maxFontSizeMultiplier={maxScale}
          style={styles.number}
        >
          {Number(date.slice(8))}
        </Text>
        <Text
          variant="caption"
          tone={isToday ? 'good' : 'muted'}
          centered
          maxFontSizeMultiplier={maxScale}
        >
          {isToday ? t('tabs.Today') : format.weekday(date)}
        </Text>
      </View>
      <View style={styles.words}>
        <WithTotal total={total} weight="bold">
          {children}
        </WithTotal>
      </View>
    </>
  );
  const card = {
    onPress,
    testID: `day-${date}`,
    style: stacked ? styles.stack : styles.card,
  };
  return tone ? (
    <StatusCard tone={tone} {...card}>
      {content}
    </StatusCard>
  ) : (
    <Card {...card}>{content}</Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, paddingStart: 7 },
  date: {
    paddingHorizontal: 3,
    justifyContent: 'center',
    borderEndWidth: 1,
  },
  stack: { gap: 6, paddingStart: 19 },
  dateAbove: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 6,
    borderBottomWidth: 1,
  },
  words: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  number: { lineHeight: 26 },
});
