import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_CORRECTED_PUNCHES,
  type Correction,
} from '@lerem/core/api/corrections';
import { requestForm, type RequestForm } from '@lerem/core/api/requests';
import {
  applyCorrection,
  withoutCorrection,
} from '@lerem/core/attendance/correction';
import type { PunchKind } from '@lerem/core/attendance/model';
import { changedDays } from '@lerem/core/attendance/revision';
import { isInFuture } from '@lerem/core/attendance/status';
import {
  draftInstants,
  toCorrection,
  type DraftPunch,
} from '@lerem/core/history/draft';
import { MINUTE, toIso } from '@lerem/core/time/units';
import { timeInZone } from '@lerem/core/time/zones';
import { requestsApi } from '../redux/endpoints/requests';
import { useAccount } from './useAccount';
import type { DayToCorrect } from './useDayToCorrect';
import { useNow } from './useNow';
import { outcomeOf } from './useRemote';
import { useSubmission } from './useSubmission';
import { useSync } from './useSync';
import { useToast } from './useToast';

const resolver = zodResolver(requestForm.pick({ details: true }));
const MOST_PUNCHES_IN_TITLE = 2;

export function useCorrectionForm({
  day,
  punches,
  suggestion,
  punchId: disputedId,
}: DayToCorrect) {
  const { t } = useTranslation();
  const toast = useToast();
  const sync = useSync();
  const { serverClock } = useAccount();
  // A phone whose clock is wrong is sent here to ask for its punch.
  const now = Math.max(
    useNow(MINUTE) - serverClock.errorMs(),
    serverClock.latest()?.serverTime ?? 0,
  );
  const [initial] = useState(suggestion);
  const [draft, setDraft] = useState(initial);
  const { control, formState, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { details: '' },
  });
  const [create] = requestsApi.useSendRequestMutation();
  const { id, submission, send } = useSubmission<Omit<RequestForm, 'id'>>(
    'request',
    async sent => {
      const failure = await outcomeOf(create(sent));
      if (!failure) {
        dismissFailures([disputedId, ...(sent.correction?.setAside ?? [])]);
      }
      return failure;
    },
  );

  const instants = draftInstants(draft, day, now);
  const correction = toCorrection(draft, instants);
  // If a reply was lost, the server's days already hold this very correction.
  const recorded = withoutCorrection(punches, id, []);
  const approved = {
    requestId: id,
    proposedAt: toIso(now),
    status: 'approved',
  } as const;

  /** The badge has no need to ask for a correction that was sent. */
  function dismissFailures(corrected: (string | undefined)[]) {
    sync.failed
      .filter(({ punch }) => corrected.includes(punch.id))
      .forEach(({ punch }) => sync.dismiss(punch.id));
  }

  function faultOf(instant: string | null) {
    if (!instant) {
      return t('correction.timeMissing');
    }
    return isInFuture(instant, now)
      ? t('errors.correction_in_future')
      : undefined;
  }

  function titleOf({ add }: Correction): string {
    return add.length === 0 || add.length > MOST_PUNCHES_IN_TITLE
      ? t('correction.title')
      : add
          .map(
            ({ kind, time }) =>
              `${t(`punchKind.${kind}`)} ${timeInZone(time, day.timezone)}`,
          )
          .join(`${t('format.comma')} `);
  }

  const setAdded = (add: DraftPunch[]) => setDraft({ ...draft, add });

  return {
    control,
    submission,
    dirty: draft !== initial || formState.isDirty,
    recorded: withoutCorrection(day.punches, id, []).filter(
      punch => !punch.withdrawn,
    ),
    setAside: draft.setAside,
    added: draft.add.map(({ kind }, index) => {
      const instant = instants[index] ?? null;
      return {
        kind,
        instant,
        error: instant || formState.isSubmitted ? faultOf(instant) : undefined,
      };
    }),
    canAdd: draft.add.length < MAX_CORRECTED_PUNCHES,
    preview: changedDays(
      recorded,
      applyCorrection(recorded, correction, approved, day.timezone),
    ),
    add: (kind: PunchKind, time: string) =>
      setAdded([...draft.add, { kind, suggested: null, time }]),
    change: (index: number, change: Pick<DraftPunch, 'time' | 'date'>) =>
      setAdded(
        draft.add.map((punch, at) =>
          at === index ? { ...punch, ...change } : punch,
        ),
      ),
    remove: (index: number) =>
      setAdded(draft.add.filter((_, at) => at !== index)),
    toggleAside: (punchId: string) =>
      setDraft({
        ...draft,
        setAside: draft.setAside.includes(punchId)
          ? draft.setAside.filter(each => each !== punchId)
          : [...draft.setAside, punchId],
      }),
    submit: handleSubmit(({ details }) => {
      const isEmpty = draft.add.length + draft.setAside.length === 0;
      const fault = isEmpty
        ? t('correction.nothingYet')
        : instants.map(faultOf).find(Boolean);
      return fault
        ? toast.error(fault)
        : send({
            type: 'attendance_correction',
            title: titleOf(correction),
            details,
            forDate: day.date,
            correction,
          });
    }),
  };
}
