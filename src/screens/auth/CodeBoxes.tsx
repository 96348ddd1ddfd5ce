import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { CODE_LENGTH } from '@lerem/core/api/auth';
import { tidyCode } from '@lerem/core/text/tidy';
import { useRightToLeft } from '../../hooks/useRightToLeft';
import { useTheme } from '../../hooks/useTheme';
import { CARD_RADIUS, TIGHT_TEXT_SCALE } from '../../themes/metrics';
import { typeStyle } from '../../themes/typography';

interface Props {
  ref: RefObject<OtpInputRef | null>;
  onChange(code: string): void;
  onFilled(code: string): void;
}

export function CodeBoxes({ ref, onChange, onFilled }: Props) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const rightToLeft = useRightToLeft();
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={CODE_LENGTH}
      hideStick
      focusColor={colors.good}
      onTextChange={onChange}
      onFilled={onFilled}
      textProps={{ maxFontSizeMultiplier: TIGHT_TEXT_SCALE }}
      textInputProps={{
        'aria-label': t('signIn.code'),
        keyboardAppearance: dark ? 'dark' : 'light',
        // A pasted code may hold spaces and marks, so it is tidied before it is cut.
        maxLength: undefined,
        onChangeText: typed =>
          ref.current?.setValue(tidyCode(typed).replace(/\D/g, '')),
      }}
      theme={{
        // A code reads left to right in every language.
        containerStyle: {
          gap: 8,
          flexDirection: rightToLeft ? 'row-reverse' : 'row',
        },
        pinCodeContainerStyle: {
          ...styles.box,
          backgroundColor: colors.input,
          borderColor: colors.border,
        },
        pinCodeTextStyle: {
          ...typeStyle('title', 'latin'),
          color: colors.text,
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, height: 56, borderRadius: CARD_RADIUS, borderWidth: 2 },
});
