import {
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GAP } from '../../themes/metrics';
import { useContentPadding } from './useContentPadding';

interface Props extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  /** For the content, not the scrolling frame. */
  style?: StyleProp<ViewStyle>;
}

/** A screen's scrolling body, with gutters and a gap between its children. */
export function Page({ style, ...props }: Props) {
  const padding = useContentPadding();
  return (
    <ScrollView
      {...props}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding, style]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: GAP } });
