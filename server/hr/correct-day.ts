import { randomUUID } from 'node:crypto';
import { correction, type Correction } from '@lerem/core/api/corrections';
import { MAX_COMMENT } from '@lerem/core/api/decisions';
import { date, id, requiredText, type Language } from '@lerem/core/api/fields';
import { standingOf } from '@lerem/core/attendance/standing';
import { minutesBetween } from '@lerem/core/time/units';
import { z } from 'zod';
import { beginRequest } from '../approvals/submission';
import { periodOf, punchesOf } from '../attendance/revise';
import { FIRST_MARGIN } from '../attendance/store';
import {
  employeeOn,
  previewCorrection,
  proposeCorrection,
} from '../corrections/service';
import { decideGeneralRequest } from '../requests/decide';
import { filledIn } from '../requests/open';
import { describeDays, type Action, type Context } from './action';
import { readTypedPunches } from './typed-punches';

const CORRECTION_TITLE: Record<Language, string> = {
  en: 'Corrected by HR',
  ar: 'تصحيح من الموارد البشرية',
  ckb: 'ڕاستکردنەوە لەلایەن سەرچاوە مرۆییەکانەوە',
};

const dayCorrection = z.object({
  day: date,
  reason: requiredText(MAX_COMMENT),
  add: z.string().default(''),
  remove: z.array(id).default([]),
});

/** Made as a request and approved at once, so that the employee sees it and why. */
export const correctDay: Action = async (context, args) => {
  const { stores, now } = context;
  const { day, reason, add, remove } = dayCorrection.parse(args);
  const employee = await employeeOn(stores, context.employee, day);
  const change = await notYetSo(
    context,
    correction.parse({
      add: readTypedPunches(add, day, employee.timezone),
      setAside: remove,
    }),
  );
  if (change.add.length + change.setAside.length === 0) {
    return 'Nothing changed: there is no new time to add, and no punch to remove.';
  }

  const { days } = await previewCorrection(stores, employee, change, now);
  const form = {
    id: randomUUID(),
    type: 'attendance_correction' as const,
    title: CORRECTION_TITLE[employee.language],
    details: '',
    forDate: day,
    correction: change,
  };
  await stores.requests.add({
    ...filledIn(form),
    ...(await beginRequest(stores, employee, form, now)),
  });
  await proposeCorrection(
    stores,
    employee,
    { requestId: form.id, correction: change },
    now,
  );
  await decideGeneralRequest(
    stores,
    form.id,
    'hr',
    { status: 'approved', comment: reason },
    now,
  );
  return `${employee.name}'s ${day} is corrected, and they have been told. ${describeDays(days)}`;
};

/** Leaves out what holds already, so that a statement run twice adds nothing. */
async function notYetSo(
  { stores: { attendance }, employee }: Context,
  { add, setAside }: Correction,
): Promise<Correction> {
  const times = add.map(({ time }) => time);
  const near =
    times.length > 0
      ? await attendance.punchesAround(
          employee.id,
          periodOf(times),
          FIRST_MARGIN,
        )
      : [];
  const earning = punchesOf(near).filter(
    punch => standingOf(punch) === 'earning' && !setAside.includes(punch.id),
  );
  const removed = (await attendance.punches(setAside))
    .filter(
      ({ employeeId, punch }) => employeeId === employee.id && punch.withdrawn,
    )
    .map(({ punch }) => punch.id);
  return {
    add: add.filter(
      ({ kind, time }) =>
        !earning.some(
          punch =>
            punch.kind === kind && minutesBetween(punch.deviceTime, time) === 0,
        ),
    ),
    setAside: setAside.filter(punchId => !removed.includes(punchId)),
  };
}
