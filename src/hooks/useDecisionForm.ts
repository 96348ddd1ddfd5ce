import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  decision,
  lacksComment,
  type Decision,
} from '@lerem/core/api/decisions';
import { useBusy } from './useBusy';
import { useRequestActions, type RequestKind } from './useRequestActions';
import { useToast } from './useToast';

const resolver = zodResolver(
  decision.refine(value => !lacksComment(value), {
    path: ['comment'],
    error: 'comment_required',
  }),
);

/** A manager's verdict. The comment outlives a closed sheet and a failed call. */
export function useDecisionForm(kind: RequestKind, id: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const { decide } = useRequestActions(kind, id);
  const [status, setStatus] = useState<Decision['status'] | null>(null);
  const [done, setDone] = useState(false);
  const form = useForm({ resolver, defaultValues: { comment: '' } });

  // "Request approved" of the one before would seem to be about this one.
  useEffect(() => toast.dismiss(), [toast]);

  const [send, busy] = useBusy(async (values: Decision) => {
    const failure = await decide(values);
    toast.outcome(failure, t(`approvals.done.${values.status}`));
    if (!failure) {
      setStatus(null);
      setDone(true);
    }
  });

  return {
    control: form.control,
    /** The verdict that awaits confirming. */
    status,
    busy,
    done,
    dirty: Boolean(form.formState.dirtyFields.comment),
    close: () => setStatus(null),
    confirm: form.handleSubmit(send),

    begin(verdict: Decision['status']) {
      form.setValue('status', verdict);
      form.clearErrors();
      setStatus(verdict);
    },
  };
}
