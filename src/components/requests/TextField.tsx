import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { characterCount, tidyText } from '@lerem/core/text/tidy';
import { fieldMessage } from '../../i18n/messages';
import { Input } from '../inputs/Input';

/** The share of the limit from which the count is shown. */
const NEARLY_FULL = 0.75;

interface Props<Values extends FieldValues, Checked> extends ComponentProps<
  typeof Input
> {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
  /** In characters. Longer text is refused, not cut, so a paste loses nothing. */
  max: number;
}

/** An input bound to a form, which counts characters as its limit nears. */
export function TextField<Values extends FieldValues, Checked>({
  control,
  name,
  max,
  ...input
}: Props<Values, Checked>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value ?? '';
  const used = characterCount(tidyText(value));
  const counts = { used: String(used), max: String(max) };

  return (
    <Input
      {...input}
      ref={field.ref}
      value={value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      hint={
        used >= max * NEARLY_FULL ? t('requestForm.count', counts) : input.hint
      }
      error={
        used > max
          ? t('requestForm.tooLong', counts)
          : fieldMessage(fieldState.error?.message)
      }
    />
  );
}
