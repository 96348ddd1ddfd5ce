import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { Outcome } from '../types/failure';
import { useBusy } from './useBusy';
import { useRequestActions, type RequestKind } from './useRequestActions';
import { useToast } from './useToast';

export interface Submission {
  /** `conflict`: an earlier version of the form arrived, though its answer was lost. */
  phase: 'editing' | 'sending' | 'conflict' | 'sent';
  /** Settles a conflict by cancelling the earlier version and sending this one. */
  replaceEarlier(): void;
  keepEarlier(): void;
  keepEditing(): void;
}

/** Sends a form under one id however often it is tried, so it makes one request. */
export function useSubmission<Fields>(
  kind: RequestKind,
  create: (form: Fields & { id: string }) => Outcome,
) {
  const { t } = useTranslation();
  const toast = useToast();
  const [id, setId] = useState(() => uuid());
  const [phase, setPhase] = useState<Submission['phase']>('editing');
  const [latest, setLatest] = useState<Fields>();
  const earlier = useRequestActions(kind, id);

  async function sendAs(formId: string, fields: Fields) {
    setPhase('sending');
    setLatest(fields);
    const failure = await create({ ...fields, id: formId });
    if (!failure) {
      toast.success(t('requestForm.sent'));
      setPhase('sent');
    } else if (failure.code === 'id_taken') {
      setPhase('conflict');
    } else {
      toast.failure(failure);
      setPhase('editing');
    }
  }

  function renewId() {
    const newId = uuid();
    setId(newId);
    return newId;
  }

  const [send] = useBusy((fields: Fields) => sendAs(id, fields));

  const [replaceEarlier] = useBusy(async (fields: Fields) => {
    setPhase('sending');
    const failure = await earlier.cancel();
    if (!failure) {
      return sendAs(renewId(), fields);
    }
    if (failure.code === 'not_pending') {
      renewId();
      toast.error(t('requestForm.earlierClosed'));
    } else {
      toast.failure(failure);
    }
    setPhase('editing');
  });

  const submission: Submission = {
    phase,
    replaceEarlier: () => latest && replaceEarlier(latest),
    keepEarlier: () => setPhase('sent'),
    keepEditing: () => setPhase('editing'),
  };
  return { id, submission, send };
}
