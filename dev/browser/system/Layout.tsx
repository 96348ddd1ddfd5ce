import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface LayoutProps {
  direction: 'ltr' | 'rtl';
  children: ReactNode;
}

const WebView = View as ComponentType<ViewProps & { dir: string }>;

/** Does for a page what `I18nManager` does on a phone. */
export function Layout({ direction, children }: LayoutProps) {
  return (
    <WebView dir={direction} style={styles.fill}>
      {children}
    </WebView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
