import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_DETAILS } from '@lerem/core/api/requests';
import { Notice } from '../../components/feedback/Notice';
import { Field } from '../../components/inputs/Field';
import { FormScreen } from '../../components/requests/FormScreen';
import { TextField } from '../../components/requests/TextField';
import { RowGroup } from '../../components/rows/RowGroup';
import { Text } from '../../components/text/Text';
import { useCorrectionForm } from '../../hooks/useCorrectionForm';
import type { DayToCorrect } from '../../hooks/useDayToCorrect';
import { useFormat } from '../../hooks/useFormat';
import { AddedPunch } from './AddedPunch';
import { AddPunchButtons } from './AddPunchButtons';
import { Comparison } from './Comparison';
import { RecordedPunch } from './RecordedPunch';

export function CorrectionForm({ subject }: { subject: DayToCorrect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useCorrectionForm(subject);
  const { day, plan } = subject;
  return (
    <FormScreen
      title={t('correction.title')}
      submission={form.submission}
      dirty={form.dirty}
      submitLabel={t('forgotten.send')}
      onSubmit={form.submit}
    >
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {format.weekdayDate(day.date)}
        </Text>
        <Text variant="small" tone="muted">
          {t('correction.intro')}
        </Text>
      </View>
      {form.recorded.some(({ proposal }) => proposal?.status === 'pending') && (
        <Notice
          icon={Clock}
          tone="waiting"
          body={t('correction.alreadyAsked')}
        />
      )}
      <Field label={t('correction.toAdd')}>
        {form.added.map((punch, index) => (
          <AddedPunch
            key={index}
            {...punch}
            day={day}
            onChange={change => form.change(index, change)}
            onRemove={() => form.remove(index)}
          />
        ))}
        {form.canAdd && <AddPunchButtons plan={plan} onAdd={form.add} />}
      </Field>
      {form.recorded.length > 0 && (
        <Field label={t('correction.onRecord')}>
          <RowGroup>
            {form.recorded.map(punch => (
              <RecordedPunch
                key={punch.id}
                punch={punch}
                setAside={form.setAside.includes(punch.id)}
                onToggle={() => form.toggleAside(punch.id)}
              />
            ))}
          </RowGroup>
        </Field>
      )}
      {form.preview.after.length > 0 && (
        <Field label={t('correction.preview')}>
          <Comparison {...form.preview} />
        </Field>
      )}
      <TextField
        control={form.control}
        name="details"
        label={t('leave.reasonOptional')}
        max={MAX_DETAILS}
        multiline
      />
    </FormScreen>
  );
}
