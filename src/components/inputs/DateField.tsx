import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useRuntime';
import type { FieldProps } from './Field';
import { SystemPickerField } from './SystemPickerField';

interface Props extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string | null | undefined;
  onChange(date: string): void;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  ...field
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useDevice();
  return (
    <SystemPickerField
      {...field}
      icon={CalendarDays}
      text={value && format.weekdayDate(value)}
      placeholder={t('common.chooseDate')}
      picker={{
        mode: 'date',
        value: value || format.dateOf(clock.now()),
        minimumDate,
        maximumDate,
      }}
    />
  );
}
