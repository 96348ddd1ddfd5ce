import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDevice } from '../../hooks/useRuntime';
import { GUTTER, TIGHT_TEXT_SCALE, TOP_GUTTER } from '../../themes/metrics';
import { THEMES } from '../../themes/themes';
import type { CameraProps } from '../../types/device';
import { Text } from '../text/Text';

const HINT_HEIGHT = 52;
const MARGIN = 24;
const FACE_RATIO = 0.76;

/** A viewfinder is dark in either theme. */
const { colors } = THEMES.dark;

/** The front camera behind an oval guide, from edge to edge at the top of a `Page`. */
export function FaceCamera({ camera }: { camera: CameraProps | null }) {
  const { t } = useTranslation();
  const { Camera } = useDevice();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const oval = ovalWithin(width, height);
  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.frame}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {camera && <Camera {...camera} />}
      </View>
      {camera && width > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            <Path
              d={`M0 0H${width}V${height}H0Z${oval}`}
              fillRule="evenodd"
              fill={colors.backdrop}
            />
            <Path
              d={oval}
              fill="none"
              stroke={colors.primary}
              strokeWidth={4}
            />
          </Svg>
        </View>
      )}
      <View style={styles.hint}>
        <Text
          variant="label"
          centered
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.words}
        >
          {t('camera.fitFace')}
        </Text>
      </View>
    </View>
  );
}

function ovalWithin(width: number, height: number): string {
  const room = (height - MARGIN - HINT_HEIGHT) / 2;
  const radiusY = Math.min(room, (width / 2 - 2 * MARGIN) / FACE_RATIO);
  const arc = `a${radiusY * FACE_RATIO} ${radiusY} 0 0 0 0`;
  return `M${width / 2} ${MARGIN + room - radiusY}${arc} ${2 * radiusY}${arc} ${-2 * radiusY}Z`;
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 240,
    marginHorizontal: -GUTTER,
    marginTop: -TOP_GUTTER,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
  hint: { height: HINT_HEIGHT, justifyContent: 'center' },
  words: { color: colors.text },
});
