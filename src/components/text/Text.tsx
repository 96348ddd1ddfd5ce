import { Children, memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useTheme } from '../../hooks/useTheme';
import { hasArabicScript } from '../../i18n/bidi';
import type { Ink } from '../../themes/themes';
import { typeStyle, type Variant, type Weight } from '../../themes/typography';

interface Props extends TextProps {
  variant?: Variant;
  weight?: Weight;
  tone?: Ink;
  centered?: boolean;
}

function ThemedText({
  variant = 'body',
  weight,
  tone = 'text',
  centered,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  const rightToLeft = useRightToLeft();
  const script =
    rightToLeft || holdsArabicScript(props.children) ? 'arabic' : 'latin';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.text,
        typeStyle(variant, script, weight),
        rightToLeft ? styles.rightToLeft : styles.leftToRight,
        centered && styles.centered,
        { color: colors[tone] },
        style,
      ]}
    />
  );
}

export const Text = memo(ThemedText);

function holdsArabicScript(children: ReactNode): boolean {
  return Children.toArray(children).some(
    child => typeof child === 'string' && hasArabicScript(child),
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  leftToRight: { writingDirection: 'ltr' },
  rightToLeft: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
