import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useForm, useWatch } from 'react-hook-form';
import { leaveForm, type Balance, type LeaveForm } from '@lerem/core/api/leave';
import { choiceProblem } from '@lerem/core/leave/quote';
import { leaveApi } from '../redux/endpoints/leave';
import { useDraftPhoto } from './useDraftPhoto';
import { outcomeOf, useRemote } from './useRemote';
import { useSubmission } from './useSubmission';
import { useToast } from './useToast';

// Whatever is picked is well formed, so a picked field can only be empty.
const resolver = zodResolver(leaveForm.omit({ id: true }), {
  error: () => 'required',
});

const AS_IF_PICKED = { shouldDirty: true, shouldValidate: true };

export function useLeaveForm(balances: Balance[]) {
  const form = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: {
      leaveTypeId: balances[0]?.leaveTypeId,
      startDate: '',
      endDate: '',
      halfDay: false,
      reason: '',
    },
  });
  const toast = useToast();
  const photo = useDraftPhoto();
  const [create] = leaveApi.useSendLeaveMutation();
  const { id, submission, send } = useSubmission<Omit<LeaveForm, 'id'>>(
    'leave',
    sent => outcomeOf(create(sent)),
  );

  const [leaveTypeId, startDate, endDate, halfDay = false] = useWatch({
    control: form.control,
    name: ['leaveTypeId', 'startDate', 'endDate', 'halfDay'],
  });
  const choice =
    startDate && endDate
      ? { id, leaveTypeId, startDate, endDate, halfDay }
      : null;
  const allowHalfDay = balances.some(
    balance => balance.leaveTypeId === leaveTypeId && balance.allowHalfDay,
  );
  const plainProblem = choice && choiceProblem(choice, allowHalfDay);
  const quotable = plainProblem ? null : choice;
  const quote = useRemote(leaveApi.useLeaveQuoteQuery(quotable ?? skipToken));
  const problem = plainProblem ?? quote.data?.problem ?? null;

  return {
    control: form.control,
    dirty: form.formState.isDirty || photo.id !== undefined,
    photo,
    quote: quotable && quote,
    problem,
    submission,
    submit: form.handleSubmit(fields =>
      // The field that names the problem may have scrolled out of sight.
      problem
        ? toast.failure({ code: problem })
        : send({ ...fields, attachmentId: photo.id }),
    ),

    /** Until a later end is chosen, the leave is for the start date alone. */
    pickStart(date: string) {
      form.setValue('startDate', date, AS_IF_PICKED);
      if (endDate < date || endDate === startDate) {
        form.setValue('endDate', date, AS_IF_PICKED);
      }
    },
  };
}
