import MessageSquare from 'lucide-react-native/icons/message-square';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DETAILS } from '@lerem/core/api/requests';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Notice } from '../../components/feedback/Notice';
import { DateField } from '../../components/inputs/DateField';
import { FieldError } from '../../components/inputs/FieldError';
import { Input } from '../../components/inputs/Input';
import { TimeField } from '../../components/inputs/TimeField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBusy } from '../../hooks/useBusy';
import { useFormat } from '../../hooks/useFormat';
import {
  useProposalForm,
  type ProposalDraft,
} from '../../hooks/useProposalForm';
import { useToast } from '../../hooks/useToast';

export interface ProposalHandle {
  /** Calls `onLeft`, but asks first if a note would be lost. */
  leave(): void;
}

interface Props {
  ref: Ref<ProposalHandle>;
  draft: ProposalDraft;
  onLeft(): void;
  onSent(): void;
  /** Other ways on, under the button that sends. */
  children?: ReactNode;
}

/** The time of a forgotten or refused punch, for the manager to approve. */
export function ProposalForm({ ref, draft, onLeft, onSent, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { fault, earliest, now, ...form } = useProposalForm(draft);
  const [leaving, setLeaving] = useState(false);
  useAnnouncement(leaving ? t('common.discardTitle') : undefined);

  useImperativeHandle(ref, () => ({
    leave: () => (form.note.trim() ? setLeaving(!leaving) : onLeft()),
  }));

  const [send, busy] = useBusy(async () => {
    const failure = await form.submit();
    toast.outcome(
      failure,
      t(draft.kind === 'out' ? 'forgotten.sent' : 'proposal.saved'),
    );
    if (!failure) {
      onSent();
    }
  });

  if (leaving) {
    return (
      <>
        <Notice
          icon={MessageSquare}
          tone="waiting"
          title={t('common.discardTitle')}
          body={t('common.discardBody')}
        />
        <Button variant="danger" label={t('common.discard')} onPress={onLeft} />
        <Button
          variant="outline"
          label={t('common.keepEditing')}
          onPress={() => setLeaving(false)}
        />
      </>
    );
  }
  return (
    <>
      <ButtonRow>
        <DateField
          label={t('forgotten.date')}
          value={form.date}
          onChange={form.setDate}
          minimumDate={format.dateOf(earliest)}
          maximumDate={format.dateOf(now)}
        />
        <TimeField
          label={t('forgotten.time')}
          value={form.time}
          onChange={form.setTime}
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
        value={form.note}
        onChangeText={form.setNote}
        maxLength={MAX_DETAILS}
      />
      <Button
        label={t('forgotten.send')}
        busy={busy}
        disabled={fault !== null}
        onPress={send}
      />
      {children}
    </>
  );
}
