import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../../themes/metrics';
import type { Tone } from '../../themes/themes';
import { Touchable } from '../buttons/Touchable';
import { Icon, type Glyph } from '../icons/Icon';
import { Text } from '../text/Text';
import { useLargeText } from '../text/useLargeText';

export interface RowProps {
  title: string;
  detail?: string;
  detailTone?: Tone;
  icon?: Glyph;
  iconTone?: Tone;
  /** Takes the place of the arrow that a tappable row has. */
  trailing?: ReactNode;
  onPress?(): void;
  role?: 'button' | 'switch' | 'radio';
  checked?: boolean;
  disabled?: boolean;
}

export function Row({
  title,
  detail,
  detailTone = 'muted',
  icon,
  iconTone = 'muted',
  trailing,
  onPress,
  role = 'button',
  checked,
  disabled,
}: RowProps) {
  const crowded = useLargeText() && onPress !== undefined;
  const content = (
    <>
      {icon && !crowded && <Icon icon={icon} tone={iconTone} />}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="small" tone={detailTone}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (onPress && (
          <Icon icon={ChevronRight} tone="muted" size={18} directional />
        ))}
    </>
  );
  return onPress ? (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
