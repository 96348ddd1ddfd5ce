import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Laptop from 'lucide-react-native/icons/laptop';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import Receipt from 'lucide-react-native/icons/receipt-text';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Shapes from 'lucide-react-native/icons/shapes';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_DETAILS,
  MAX_TITLE,
  requestType,
  takesPhoto,
  type RequestType,
} from '@lerem/core/api/requests';
import { PhotoField } from '../../components/attachments/PhotoField';
import type { Glyph } from '../../components/icons/Icon';
import { DateField } from '../../components/inputs/DateField';
import { SelectField } from '../../components/inputs/SelectField';
import { FormScreen } from '../../components/requests/FormScreen';
import { TextField } from '../../components/requests/TextField';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import { OptionalDateField } from './OptionalDateField';

const TYPE_ICONS: Record<RequestType, Glyph> = {
  document: FileText,
  expense: Receipt,
  equipment: Laptop,
  attendance_correction: ClockAlert,
  face_reenroll: ScanFace,
  other: MessageCircle,
};

export function NewRequestScreen({
  navigation,
  route,
}: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation();
  const today = useTodayDate();
  const preset = route.params?.type;
  const { control, type, forDate, ...form } = useRequestForm(
    preset && { type: preset, title: t(`requestType.${preset}`) },
  );

  // A correction is made on its day's punches, so here only the day is chosen.
  const correcting = type === 'attendance_correction';
  const day = forDate && forDate < today ? forDate : today;

  const types = requestType.options.map(value => ({
    value,
    icon: TYPE_ICONS[value],
    label: t(`requestType.${value}`),
    detail: t(`requests.typeHelp.${value}`),
  }));

  return (
    <FormScreen
      title={t('requests.new')}
      submission={form.submission}
      dirty={form.dirty}
      submitLabel={correcting ? t('common.continue') : undefined}
      onSubmit={
        correcting
          ? () => navigation.replace('Correction', { date: day })
          : form.submit
      }
    >
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange }, fieldState }) => (
          <SelectField
            label={t('requests.type')}
            icon={Shapes}
            options={types}
            value={value}
            onChange={onChange}
            hint={types.find(option => option.value === value)?.detail}
            error={fieldState.error && t('requests.chooseType')}
          />
        )}
      />
      {correcting ? (
        <DateField
          label={t('requests.dayToCorrect')}
          value={day}
          maximumDate={today}
          onChange={form.setDate}
        />
      ) : (
        <>
          <TextField
            control={control}
            name="title"
            label={t('requests.titleField')}
            icon={PenLine}
            max={MAX_TITLE}
          />
          <TextField
            control={control}
            name="details"
            label={t('requests.detailsOptional')}
            max={MAX_DETAILS}
            multiline
          />
          <OptionalDateField value={forDate} onChange={form.setDate} />
          {takesPhoto(type) && (
            <PhotoField label={t('requests.receipt')} photo={form.photo} />
          )}
        </>
      )}
    </FormScreen>
  );
}
