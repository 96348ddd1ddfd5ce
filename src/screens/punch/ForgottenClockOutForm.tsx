import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DETAILS } from '@lerem/core/api/requests';
import { instantInZone } from '@lerem/core/time/zones';
import { Button } from '../../components/buttons/Button';
import { DateField } from '../../components/inputs/DateField';
import { FieldError } from '../../components/inputs/FieldError';
import { Input } from '../../components/inputs/Input';
import { TimeField } from '../../components/inputs/TimeField';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { useBusy } from '../../hooks/useBusy';
import { useForgottenClockOut } from '../../hooks/useForgottenClockOut';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

export function ForgottenClockOutForm({ onSent }: { onSent(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { timezone } = useProfile();
  const now = useDevice().clock.now();
  const { range, check, submit } = useForgottenClockOut();
  const { earliest, suggested } = range ?? { earliest: now, suggested: now };
  const [date, setDate] = useState(format.dateOf(suggested));
  const [time, setTime] = useState(format.time(suggested));
  const [note, setNote] = useState('');
  const leftAt = instantInZone(date, time, timezone);
  const fault = check(leftAt);

  const [send, busy] = useBusy(async () => {
    const failure = await submit(leftAt, note);
    if (failure) {
      toast.failure(failure);
      return;
    }
    toast.success(t('forgotten.sent'));
    onSent();
  });

  return (
    <>
      <ButtonRow>
        <DateField
          label={t('forgotten.date')}
          value={date}
          onChange={setDate}
          minimumDate={format.dateOf(earliest)}
          maximumDate={format.dateOf(now)}
        />
        <TimeField
          label={t('forgotten.time')}
          value={time}
          onChange={setTime}
        />
      </ButtonRow>
      {fault && (
        <FieldError
          message={t(`forgotten.faults.${fault}`, {
            time: format.recentTime(earliest, now),
          })}
        />
      )}
      <Input
        label={t('forgotten.note')}
        icon={MessageSquare}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_DETAILS}
      />
      <Button
        label={t('forgotten.send')}
        busy={busy}
        disabled={fault !== null}
        onPress={send}
      />
    </>
  );
}
