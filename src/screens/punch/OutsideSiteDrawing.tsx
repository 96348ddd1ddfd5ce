import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { TIGHT_TEXT_SCALE } from '../../themes/metrics';

const FENCE = 106;
const HALO = 34;
const LABEL = {
  variant: 'small',
  centered: true,
  maxFontSizeMultiplier: TIGHT_TEXT_SCALE,
} as const;

/** The fence, the employee and the gap between them. It is not to scale. */
export function OutsideSiteDrawing({
  metresOutside,
}: {
  metresOutside: number;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.drawing}>
      <View style={styles.shapes}>
        <View
          style={[
            styles.round,
            styles.fence,
            { borderColor: colors.good, backgroundColor: `${colors.good}22` },
          ]}
        >
          <View
            style={[
              styles.round,
              styles.centre,
              { backgroundColor: colors.good },
            ]}
          />
        </View>
        <View style={styles.gap}>
          <Text {...LABEL} weight="bold" style={styles.distance}>
            {format.distance(metresOutside)}
          </Text>
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.muted}
              strokeWidth={2}
              strokeDasharray="5 5"
            />
          </Svg>
        </View>
        <View
          style={[
            styles.round,
            styles.halo,
            { backgroundColor: `${colors.bad}33` },
          ]}
        >
          <View
            style={[
              styles.round,
              styles.person,
              { backgroundColor: colors.bad },
            ]}
          />
        </View>
      </View>
      <View style={styles.names}>
        <Text {...LABEL} tone="muted" style={styles.site}>
          {t('punch.site')}
        </Text>
        <Text {...LABEL} tone="muted" style={styles.you}>
          {t('refusal.you')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 276,
    gap: 6,
    marginVertical: 8,
  },
  shapes: { flexDirection: 'row', alignItems: 'center' },
  round: {
    aspectRatio: 1,
    borderRadius: FENCE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fence: { width: FENCE, borderWidth: 2 },
  centre: { width: 8 },
  gap: { flex: 1 },
  distance: { position: 'absolute', bottom: 6, width: '100%' },
  halo: { width: HALO },
  person: { width: 14 },
  names: { flexDirection: 'row', justifyContent: 'space-between' },
  site: { width: FENCE },
  you: { minWidth: HALO },
});
