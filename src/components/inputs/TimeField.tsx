import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useRuntime';
import type { FieldProps } from './Field';
import { SystemPickerField } from './SystemPickerField';

interface Props extends FieldProps {
  /** `HH:mm`. */
  value: string | null | undefined;
  onChange(time: string): void;
}

export function TimeField({ value, ...field }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useDevice();
  return (
    <SystemPickerField
      {...field}
      icon={Clock}
      text={value}
      placeholder={t('common.chooseTime')}
      picker={{ mode: 'time', value: value || format.time(clock.now()) }}
    />
  );
}
