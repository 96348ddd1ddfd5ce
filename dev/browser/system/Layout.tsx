import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface LayoutProps {
  direction: 'ltr' | 'rtl';
  children: ReactNode;
}

/** Does for a page what `I18nManager` does on a phone. */
export function Layout({ direction, children }: LayoutProps) {
  return (
    <View {...{ dir: direction }} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
