import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../themes/metrics';
import type { Tone } from '../../themes/themes';
import { Emblem } from '../icons/Emblem';
import type { Glyph } from '../icons/Icon';
import { Headline } from '../text/Headline';
import { useLargeText } from '../text/useLargeText';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a page that has nothing else to show: empty, failed or offline. */
export function Message({ icon, tone, title, body, children }: Props) {
  const largeText = useLargeText();
  return (
    <View style={styles.message}>
      {!largeText && <Emblem icon={icon} tone={tone} />}
      <Headline title={title} body={body} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: 8,
    paddingVertical: 36,
  },
  actions: { alignSelf: 'center', minWidth: 200, maxWidth: '100%', gap: GAP },
});
