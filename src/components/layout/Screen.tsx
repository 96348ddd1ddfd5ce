import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { GAP, GUTTER, TAB_BAR_OVERHANG } from '../../themes/metrics';
import { ScreenToast } from '../feedback/Toast';
import { Header, type HeaderProps } from './Header';
import { CoveredHeightContext } from './useContentPadding';

interface Props extends Partial<HeaderProps> {
  /** A `Page`, `RemotePage` or `List`, which does the scrolling. */
  children: ReactNode;
  /** Buttons that stay in reach, above the keyboard and the home bar. */
  footer?: ReactNode;
}

export function Screen({ children, footer, title, ...header }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const covered = isTab ? TAB_BAR_OVERHANG : insets.bottom;
  return (
    // Android draws edge to edge, so there too the keyboard resizes nothing.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      {title !== undefined && (
        <Header title={title} exit={isTab ? 'none' : 'back'} {...header} />
      )}
      <CoveredHeightContext value={footer ? 0 : covered}>
        <View style={styles.screen}>
          {children}
          <ScreenToast />
        </View>
      </CoveredHeightContext>
      {footer ? (
        <View
          style={[
            styles.footer,
            { borderColor: colors.border, paddingBottom: GAP + covered },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
