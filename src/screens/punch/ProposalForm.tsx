import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DETAILS } from '@lerem/core/api/requests';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { DateField } from '../../components/inputs/DateField';
import { FieldError } from '../../components/inputs/FieldError';
import { Input } from '../../components/inputs/Input';
import { TimeField } from '../../components/inputs/TimeField';
import { useBusy } from '../../hooks/useBusy';
import { useFormat } from '../../hooks/useFormat';
import {
  useProposalForm,
  type ProposalDraft,
} from '../../hooks/useProposalForm';
import { useToast } from '../../hooks/useToast';
import type { NoteGuard } from './useNoteGuard';

interface Props {
  draft: ProposalDraft;
  guard: NoteGuard;
  onSent(): void;
  /** Other ways on, under the button that sends. */
  children?: ReactNode;
}

/** The time of a forgotten or refused punch, for the manager to approve. */
export function ProposalForm({ draft, guard, onSent, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { fault, earliest, now, ...form } = useProposalForm(draft);
  const { setTyped } = guard;
  const typed = form.note.trim() !== '';
  useEffect(() => setTyped(typed), [setTyped, typed]);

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

  if (guard.asking) {
    return (
      <>
        <Button
          variant="danger"
          label={t('common.discard')}
          onPress={guard.discard}
        />
        <Button
          variant="outline"
          label={t('common.keepEditing')}
          onPress={guard.keep}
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
