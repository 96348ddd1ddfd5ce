import { memo, useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useTheme } from '../../hooks/useTheme';
import { hasArabicScript } from '../../i18n/bidi';
import { CONTROL_HEIGHT } from '../../themes/metrics';
import { typeStyle } from '../../themes/typography';
import { Icon, type Glyph } from '../icons/Icon';
import { useLargeText } from '../text/useLargeText';
import { Field, type FieldProps } from './Field';
import { fieldBox } from './field-box';

interface Props extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: Glyph;
  ref?: Ref<TextInput>;
}

function ThemedInput({
  label,
  error,
  hint,
  icon,
  onFocus,
  onBlur,
  ...props
}: Props) {
  const { colors, dark } = useTheme();
  const rightToLeft = useRightToLeft();
  const largeText = useLargeText();
  const [focused, setFocused] = useState(false);
  const { lineHeight, ...font } = typeStyle(
    'body',
    rightToLeft || hasArabicScript(props.value ?? '') ? 'arabic' : 'latin',
  );
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={fieldBox(colors, { error, focused })}>
        {icon && !largeText && !props.multiline && (
          <Icon icon={icon} tone="muted" size={18} />
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...props}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            font,
            { color: colors.text },
            rightToLeft && styles.rightToLeft,
            props.multiline && [styles.multiline, { lineHeight }],
          ]}
        />
      </View>
    </Field>
  );
}

export const Input = memo(ThemedInput);

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    paddingVertical: 8,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Unlike Text, a TextInput does not follow the layout's direction.
  rightToLeft: { textAlign: 'right' },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
});
