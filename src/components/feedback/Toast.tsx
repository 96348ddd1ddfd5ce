import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import type { ToastMessage } from '../../hooks/useToast';
import { CARD_PADDING, CARD_RADIUS, GAP, GUTTER } from '../../themes/metrics';
import { Icon } from '../icons/Icon';
import { Appear } from '../layout/Appear';
import { CoveredHeightContext } from '../layout/useContentPadding';
import { Text } from '../text/Text';

interface ToastStage {
  toast: ToastMessage | null;
  topSheet: string | undefined;
  addSheet(id: string): () => void;
}

export const ToastStageContext = createContext<ToastStage>({
  toast: null,
  topSheet: undefined,
  addSheet: () => () => {},
});

/** At the foot of a screen's body, clear of its header, buttons and keyboard. */
export function ScreenToast() {
  const { toast, topSheet } = useContext(ToastStageContext);
  const bottom = useContext(CoveredHeightContext) + GAP;
  return (
    toast && !topSheet && <OnOpenScreen toast={toast} place={{ bottom }} />
  );
}

/** A sheet is a window that covers the app, so the topmost draws the toast itself. */
export function SheetToast() {
  const { toast, topSheet, addSheet } = useContext(ToastStageContext);
  const top = useSafeAreaInsets().top + GAP;
  const id = useId();
  useEffect(() => addSheet(id), [addSheet, id]);
  return toast && id === topSheet && <Toast toast={toast} place={{ top }} />;
}

interface Props {
  toast: ToastMessage;
  place: { top: number } | { bottom: number };
}

function OnOpenScreen(props: Props) {
  return useIsFocused() && <Toast {...props} />;
}

function Toast({ toast, place }: Props) {
  const { colors, dark } = useTheme();
  return (
    <Appear
      motion="fade"
      role="alert"
      style={[
        styles.toast,
        place,
        {
          backgroundColor: dark ? colors.raised : colors.sheet,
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
    start: GUTTER,
    end: GUTTER,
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
