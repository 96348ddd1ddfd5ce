import Contrast from 'lucide-react-native/icons/contrast';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { Controller, type FieldError as FormError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_REASON,
  type Balance,
  type LeaveProblem,
} from '@lerem/core/api/leave';
import { availableDays, nearestOfEachType } from '@lerem/core/leave/balance';
import type { LeaveChoice } from '@lerem/core/leave/quote';
import { PhotoField } from '../../components/attachments/PhotoField';
import { DateField } from '../../components/inputs/DateField';
import { FieldError } from '../../components/inputs/FieldError';
import { SelectField } from '../../components/inputs/SelectField';
import { FormScreen } from '../../components/requests/FormScreen';
import { TextField } from '../../components/requests/TextField';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { fieldMessage } from '../../i18n/messages';
import { QuoteCard } from './QuoteCard';

const FIELD_OF: Record<LeaveProblem, keyof LeaveChoice> = {
  insufficient_balance: 'leaveTypeId',
  date_order: 'endDate',
  range_too_long: 'endDate',
  no_working_day: 'endDate',
  leave_overlap: 'endDate',
  half_day_not_allowed: 'halfDay',
  half_day_range: 'halfDay',
};

export function NewLeaveForm({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, problem, quote, ...form } = useLeaveForm(balances);

  const errorOf = (name: keyof LeaveChoice, error?: FormError) =>
    fieldMessage(
      problem && FIELD_OF[problem] === name ? problem : error?.message,
    );

  const types = nearestOfEachType(balances).map(balance => ({
    value: balance.leaveTypeId,
    label: format.localName(balance.typeName),
    detail: t('leave.availableIn', {
      days: format.days(Math.max(availableDays(balance), 0)),
      year: String(balance.year),
    }),
  }));

  return (
    <FormScreen
      title={t('leave.new')}
      submission={form.submission}
      dirty={form.dirty}
      onSubmit={form.submit}
    >
      <Controller
        control={control}
        name="leaveTypeId"
        render={({ field: { name, value, onChange }, fieldState }) => (
          <SelectField
            label={t('leave.type')}
            icon={TreePalm}
            options={types}
            value={value}
            onChange={onChange}
            hint={types.find(type => type.value === value)?.detail}
            error={errorOf(name, fieldState.error)}
          />
        )}
      />
      {(['startDate', 'endDate'] as const).map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState }) => (
            <DateField
              label={t(`leave.${name}`)}
              value={value}
              onChange={name === 'startDate' ? form.pickStart : onChange}
              error={errorOf(name, fieldState.error)}
            />
          )}
        />
      ))}
      <Controller
        control={control}
        name="halfDay"
        render={({ field: { name, value = false, onChange } }) => (
          <View style={styles.halfDay}>
            <RowGroup>
              <SwitchRow
                icon={Contrast}
                title={t('leave.halfDay')}
                value={value}
                onChange={onChange}
              />
            </RowGroup>
            <FieldError message={errorOf(name)} />
          </View>
        )}
      />
      {quote && <QuoteCard remote={quote} />}
      <TextField
        control={control}
        name="reason"
        label={t('leave.reasonOptional')}
        max={MAX_REASON}
        multiline
      />
      <PhotoField label={t('leave.note')} photo={form.photo} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ halfDay: { gap: 6 } });
