import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type Glyph } from '../icons/Icon';
import { Text } from '../text/Text';
import { useLargeText } from '../text/useLargeText';
import { Field, type FieldProps } from './Field';
import { fieldBox } from './field-box';

interface Props extends FieldProps {
  icon?: Glyph;
  text: string | null | undefined;
  placeholder: string;
  onPress(): void;
}

/** Looks like an input, and opens something to choose from. */
export function PickerField({
  icon,
  text,
  placeholder,
  onPress,
  ...field
}: Props) {
  const { colors } = useTheme();
  const largeText = useLargeText();
  const shown = text || placeholder;
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        accessibilityHint={field.error ?? field.hint}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={fieldBox(colors, field)}
      >
        {icon && !largeText && <Icon icon={icon} tone="muted" size={18} />}
        <Text tone={text ? 'text' : 'muted'} style={styles.value}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={16} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 8 } });
