import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import type { ToastMessage } from '../../hooks/useToast';
import { CARD_PADDING, CARD_RADIUS, GUTTER } from '../../themes/metrics';
import { Icon } from '../icons/Icon';
import { Appear } from '../layout/Appear';
import { Text } from '../text/Text';

interface ToastStage {
  toast: ToastMessage | null;
  topLayer: string | undefined;
  addLayer(id: string): () => void;
}

export const ToastStageContext = createContext<ToastStage>({
  toast: null,
  topLayer: undefined,
  addLayer: () => () => {},
});

/**
 * A sheet is a window of its own that covers the app, so the app and each
 * sheet hold a `Toast`, and only the topmost draws.
 */
export function Toast() {
  const { toast, topLayer, addLayer } = useContext(ToastStageContext);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const layer = useId();
  useEffect(() => addLayer(layer), [addLayer, layer]);
  if (!toast || layer !== topLayer) {
    return null;
  }
  return (
    <Appear
      motion="fade"
      role="alert"
      style={[
        styles.toast,
        {
          top: insets.top + 6,
          backgroundColor: colors.sheet,
          borderColor: colors[toast.tone],
        },
      ]}
    >
      <Icon
        icon={toast.tone === 'good' ? CircleCheck : CircleAlert}
        tone={toast.tone}
      />
      <Text variant="small" weight="medium" style={styles.words}>
        {toast.text}
      </Text>
    </Appear>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    zIndex: 1,
    start: GUTTER / 2,
    end: GUTTER / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
  words: { flex: 1 },
});
