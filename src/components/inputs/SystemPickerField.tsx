import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import type { DatePickerProps } from '../../types/device';
import type { Glyph } from '../icons/Icon';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface Props extends FieldProps {
  icon: Glyph;
  text: string | null | undefined;
  placeholder: string;
  picker: Pick<
    DatePickerProps,
    'mode' | 'value' | 'minimumDate' | 'maximumDate'
  >;
  onChange(value: string): void;
}

/** A field that opens the phone's own date or time picker. */
export function SystemPickerField({ picker, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { dark } = useTheme();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <PickerField {...field} onPress={() => setOpen(true)} />
      {open && (
        <DatePicker
          {...picker}
          dark={dark}
          labels={{
            title: field.label,
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onPick={value => {
            setOpen(false);
            onChange(value);
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </View>
  );
}
