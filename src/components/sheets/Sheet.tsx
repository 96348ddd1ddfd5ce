import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { GUTTER, TOUCH_TARGET } from '../../themes/metrics';
import { SheetToast } from '../feedback/Toast';
import { Appear } from '../layout/Appear';
import { Headline } from '../text/Headline';
import { useLargeText } from '../text/useLargeText';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  visible: boolean;
  /** Called for a tap outside, a pull down and Android's back button. */
  onClose(): void;
  title: string;
  body?: string;
  /** Drawn above the title, such as an `Emblem`. */
  picture?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. Its children mount afresh each time it opens. */
export function Sheet({
  visible,
  onClose,
  title,
  body,
  picture,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const largeText = useLargeText();
  if (!visible) {
    return null;
  }
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Appear
          motion="fade"
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={styles.fill}
          onAccessibilityEscape={onClose}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            // A tap meant to put the keyboard away must not lose what was typed.
            onPress={() =>
              Keyboard.isVisible() ? Keyboard.dismiss() : onClose()
            }
            style={[styles.outside, { minHeight: insets.top + TOUCH_TARGET }]}
          />
          <SheetPanel onPulledDown={onClose}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + GUTTER + 4 },
              ]}
            >
              {!largeText && picture}
              <View style={styles.headline}>
                <Headline title={title} body={body} />
              </View>
              {children}
            </ScrollView>
          </SheetPanel>
        </KeyboardAvoidingView>
        <SheetToast />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outside: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  headline: { marginBottom: 6 },
  content: { gap: 12, paddingHorizontal: GUTTER + 4 },
});
