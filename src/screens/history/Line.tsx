import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, useIconSize, type Glyph } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import type { Tone } from '../../themes/themes';

const ICON_SIZE = 18;
const ICON_GAP = 10;

interface Props {
  icon: Glyph;
  tone: Tone;
  title: string;
  /** At the line's far end, or under the title when both do not fit. */
  value?: ReactNode;
  /** Notes under the title. */
  children?: ReactNode;
}

/** One line of a day's plan or segments. */
export function Line({ icon, tone, title, value, children }: Props) {
  const paddingStart = useIconSize(ICON_SIZE) + ICON_GAP;
  return (
    <View>
      <View style={styles.line}>
        <Icon icon={icon} tone={tone} size={ICON_SIZE} />
        <View style={styles.words}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          {value}
        </View>
      </View>
      <View style={{ paddingStart }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
});
