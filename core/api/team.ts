import { z } from 'zod';
import { trustFlag } from '../attendance/model';
import { days } from './attendance';
import { calendar } from './calendar';
import { endpoint } from './endpoint';
import { byId, byMonth, id, instant } from './fields';
import { site } from './me';

const locatedMember = z.object({
  employeeId: id,
  name: z.string(),
  state: z.enum(['on_shift', 'on_break']),
  /** The latest point of the running segment. */
  point: z
    .object({ lat: z.number(), lng: z.number(), recordedAt: instant })
    .nullable(),
});
export type LocatedMember = z.infer<typeof locatedMember>;

/** In the order of the board: those who need attention first. */
export const SITUATIONS = [
  'no_punch',
  'away',
  'not_seen',
  'late',
  'on_site',
  'on_break',
  'due_later',
  'finished',
  'on_leave',
  'off',
] as const;

const boardMember = locatedMember.extend({
  state: z.enum(['off', 'on_shift', 'on_break']),
  timezone: z.string(),
  situation: z.enum(SITUATIONS),
  /** When the present state began. */
  since: instant.nullable(),
  /** Their segment has been open for more than 16 hours. */
  forgotten: z.boolean(),
  /** The start of the shift that was missed, or is still to come. */
  dueAt: instant.nullable(),
  lateMinutes: z.number(),
  /** The site that they are at, or nearest to when away. */
  siteName: z.string().nullable(),
  metresAway: z.number().nullable(),
  /** Today's minutes, the running segment included. */
  totalMinutes: z.number(),
  /** Open flags on today's punches. */
  flags: z.array(trustFlag),
  /** Their enrolled face matches another employee's. */
  sharedFace: z.boolean(),
});
export type BoardMember = z.infer<typeof boardMember>;

export const getTeamLocations = endpoint({
  method: 'GET',
  path: '/team/locations',
  access: 'manager',
  response: z.object({ members: z.array(locatedMember) }),
});

export const getTeamBoard = endpoint({
  method: 'GET',
  path: '/team/board',
  access: 'manager',
  response: z.object({ members: z.array(boardMember), sites: z.array(site) }),
});

export const getMemberToday = endpoint({
  method: 'GET',
  path: '/team/members/:id/today',
  access: 'manager',
  params: byId,
  response: days,
});

export const getMemberMonth = endpoint({
  method: 'GET',
  path: '/team/members/:id/history',
  access: 'manager',
  params: byId,
  query: byMonth,
  response: days.extend({ calendar }),
});
