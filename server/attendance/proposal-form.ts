import type { ProposedPunch } from '@lerem/core/api/attendance';
import type { Language } from '@lerem/core/api/fields';
import type { RequestForm } from '@lerem/core/api/requests';
import type { PunchKind } from '@lerem/core/attendance/model';
import { toIso } from '@lerem/core/time/units';
import { timeInZone } from '@lerem/core/time/zones';
import type { Employee } from '../employees/store';

const TITLES: Record<Language, Record<PunchKind, string>> = {
  en: {
    in: 'Missing clock-in',
    out: 'Missing clock-out',
    break_start: 'Missing start of a break',
    break_end: 'Missing end of a break',
  },
  ar: {
    in: 'بصمة دخول ناقصة',
    out: 'بصمة خروج ناقصة',
    break_start: 'بصمة بدء استراحة ناقصة',
    break_end: 'بصمة إنهاء استراحة ناقصة',
  },
  ckb: {
    in: 'هاتن تۆمار نەکراوە',
    out: 'دەرچوون تۆمار نەکراوە',
    break_start: 'دەستپێکی پشوو تۆمار نەکراوە',
    break_end: 'کۆتایی پشوو تۆمار نەکراوە',
  },
};

/** The request for a proposed punch, titled as its sender would have. */
export function proposalForm(
  { id, kind, deviceTime, proposal }: ProposedPunch,
  { language, timezone }: Employee,
  forDate: string | undefined,
): RequestForm {
  return {
    id,
    type: 'attendance_correction',
    title: `${TITLES[language][kind]} ${timeInZone(deviceTime, timezone)}`,
    details: proposal.note,
    forDate,
    correction: {
      add: [{ kind, time: toIso(deviceTime) }],
      setAside: [],
      refusedPunchId: proposal.refusedPunchId,
    },
  };
}
