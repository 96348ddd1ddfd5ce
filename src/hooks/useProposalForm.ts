import { useState } from 'react';
import {
  chosenInstant,
  proposedTimeFault,
} from '@lerem/core/reminders/forgotten';
import { dateInZone, timeInZone } from '@lerem/core/time/zones';
import {
  proposalRange,
  proposePunch,
  type Proposal,
} from '../services/punch/proposal';
import { useAccount } from './useAccount';
import { useProfile } from './useProfile';
import { useRuntime } from './useRuntime';
import { useWatched } from './useWatched';

/** With no `at`, the form suggests when the running segment likely ended. */
export type ProposalDraft = Pick<Proposal, 'kind' | 'refusedPunchId'> &
  Partial<Pick<Proposal, 'at'>>;

export function useProposalForm(draft: ProposalDraft) {
  const { device, services } = useRuntime();
  const account = useAccount();
  const { timezone } = useProfile();
  useWatched(account.ledger.status);
  const now = device.clock.now();
  const range = proposalRange(account);
  const [suggested] = useState(draft.at ?? range.suggested);
  const [date, setDate] = useState(dateInZone(suggested, timezone));
  const [time, setTime] = useState(timeInZone(suggested, timezone));
  const [note, setNote] = useState('');
  const at = chosenInstant({ date, time }, suggested, timezone);

  return {
    date,
    time,
    note,
    setDate,
    setTime,
    setNote,
    now,
    earliest: range.earliest,
    fault: proposedTimeFault(at, range, now),
    submit: () =>
      services.attempt(() => proposePunch(account, { ...draft, at, note })),
  };
}
