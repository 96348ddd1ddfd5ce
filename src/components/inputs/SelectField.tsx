import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Glyph } from '../icons/Icon';
import { ChoiceSheet, type Choice } from '../sheets/ChoiceSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface Props<Value extends string> extends FieldProps {
  icon?: Glyph;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  icon,
  ...field
}: Props<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <View>
      <PickerField
        {...field}
        icon={chosen?.icon ?? icon}
        text={chosen?.label}
        placeholder={t('common.choose')}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={open}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}
