import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/text/Text';
import { useDayProgress } from '../../hooks/useDayProgress';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { GAP } from '../../themes/metrics';
import type { TodayView } from '../../types/attendance';
import { isForgotten, toneOf } from './status-look';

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
/** It also takes up some of the room that a tall phone has to spare. */
const TALL_PHONE = 800;
const TALL_SCALE = 1.25;
const TEN_HOURS = 600;

export function ProgressRing({ today }: { today: TodayView }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height >= TALL_PHONE;
  const scale = isTall ? TALL_SCALE : 1;
  const size = SIZE * Math.min(scale * Math.max(fontScale, 1), MAX_SCALE);
  const { worked, due } = useDayProgress(today);
  const { state } = today.status;
  const tone = toneOf(today.status);
  const share = worked / Math.max(worked, due, 1);
  return (
    <View
      accessible
      style={[
        styles.ring,
        isTall && styles.roomy,
        { width: size, height: size },
      ]}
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
        {due > 0
          ? t('today.of', { duration: format.shortDuration(due) })
          : t(
              isForgotten(today.status)
                ? 'today.segment.unfinished'
                : 'today.worked',
            )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  roomy: { marginVertical: GAP },
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
