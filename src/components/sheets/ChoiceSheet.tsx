import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../../themes/metrics';
import { Icon, type Glyph } from '../icons/Icon';
import { Row } from '../rows/Row';
import { Sheet, type SheetProps } from './Sheet';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
}

interface Props<Value extends string> extends Omit<SheetProps, 'children'> {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One choice from a few. Choosing closes it. */
export function ChoiceSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: Props<Value>) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title} style={styles.options}>
        {options.map(option => {
          const checked = option.value === value;
          return (
            <Row
              key={option.value}
              role="radio"
              checked={checked}
              icon={option.icon}
              title={option.label}
              detail={option.detail}
              trailing={
                <Icon
                  icon={checked ? CircleCheck : Circle}
                  tone={checked ? 'good' : 'muted'}
                  size={22}
                />
              }
              onPress={() => {
                sheet.onClose();
                onChange(option.value);
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -CARD_PADDING },
});
