import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/text/Text';
import { useDayProgress } from '../../hooks/useDayProgress';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import type { TodayView } from '../../types/attendance';
import { awaitsApproval, toneOf } from './status-look';

const SIZE = 180;
const STROKE = 11;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
/** The ring grows with the text, until it fills the narrowest phone. */
const MAX_SCALE = 1.5;
/** It also takes some of the height that a day of two segments leaves over. */
const FULL_DAY_HEIGHT = 755;
const MOST_SPARE = 66;
const TEN_HOURS = 600;

export function ProgressRing({ today }: { today: TodayView }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const spare = Math.min(
    Math.max(height - top - bottom - FULL_DAY_HEIGHT, 0),
    MOST_SPARE,
  );
  const marginVertical = spare / 6;
  const scale = 1 + (spare - 2 * marginVertical) / SIZE;
  const size = SIZE * Math.min(scale * Math.max(fontScale, 1), MAX_SCALE);
  const { worked, due } = useDayProgress(today);
  const { state } = today.status;
  const tone = toneOf(today);
  const share = worked / Math.max(worked, due, 1);

  function caption(): string {
    if (awaitsApproval(today) && worked === 0) {
      return t('today.segment.awaiting_approval');
    }
    return due > 0
      ? t('today.of', { duration: format.shortDuration(due) })
      : t(today.overdue ? 'today.segment.unfinished' : 'today.worked');
  }

  return (
    <View
      accessible
      style={[styles.ring, { width: size, height: size, marginVertical }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE} stroke={colors.input} />
          {(worked > 0 || state !== 'off') && (
            <Circle
              {...CIRCLE}
              stroke={tone === 'waiting' ? colors.notification : colors.primary}
              strokeLinecap="round"
              strokeDasharray={[
                Math.max(1, share * CIRCUMFERENCE),
                CIRCUMFERENCE,
              ]}
              transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="small"
        weight="medium"
        tone={tone}
        maxFontSizeMultiplier={MAX_SCALE}
      >
        {t(`shiftState.${state}`)}
      </Text>
      <Text
        variant="display"
        maxFontSizeMultiplier={MAX_SCALE / scale}
        style={{
          fontSize: scale * (worked < TEN_HOURS ? 28 : 24),
          lineHeight: scale * 44,
        }}
      >
        {format.duration(worked)}
      </Text>
      <Text variant="small" tone="muted" maxFontSizeMultiplier={MAX_SCALE}>
        {caption()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
