import { LOGINS } from '../../company/people';
import { tap, tapWords, type Step, type View } from './view';

const tapDay =
  (day: number): Step =>
  phone =>
    phone.tap(new RegExp(`^${day}\\s`));

const HISTORY = tap('tabs.History');
const TEAM = tap('tabs.Team');
const KARWANS_MONTH = [TEAM, tapWords('Karwan'), tap('team.openMonth')];
const MONTH_CALLS = /api\/(today|history)/;
const holder = LOGINS.dara;

export const RECORD_VIEWS: View[] = [
  { name: 'history', steps: [HISTORY], calls: MONTH_CALLS, canBeEmpty: true },
  {
    name: 'history-months',
    steps: [HISTORY, phone => phone.tap(phone.format.month('2027-03'))],
  },
  { name: 'day', steps: [HISTORY, tapDay(17)] },
  { name: 'day-rejected', steps: [HISTORY, tapDay(16)] },
  { name: 'day-corrected', steps: [HISTORY, tapDay(10)] },
  { name: 'correction', steps: [HISTORY, tapDay(14), tap('today.correct')] },
  {
    name: 'sharing',
    steps: [HISTORY, tapDay(17), tap('settings.managerSaw')],
    calls: /api\/sharing/,
  },
  {
    name: 'sharing-empty',
    holder,
    steps: [tap('settings.title'), tap('settings.managerSaw')],
  },
  {
    name: 'schedule',
    steps: [tap('today.tiles.Schedule')],
    calls: /api\/(schedule|calendar)/,
    canBeEmpty: true,
  },
  {
    name: 'schedule-nights',
    holder: LOGINS.lana,
    steps: [tap('today.tiles.Schedule'), tap('schedule.next')],
  },
  {
    name: 'notifications',
    steps: [tap('today.bell')],
    calls: /api\/notifications/,
    canBeEmpty: true,
  },
  { name: 'team', holder, steps: [TEAM], calls: /api\/team/, canBeEmpty: true },
  { name: 'team-no-map', holder, phone: { map: false }, steps: [TEAM] },
  {
    name: 'team-member',
    holder,
    steps: [TEAM, tapWords('Yusuf')],
    calls: /api\/team\/members/,
  },
  {
    name: 'member-month',
    holder,
    steps: KARWANS_MONTH,
    calls: /members\/.*\/history/,
  },
  { name: 'member-day', holder, steps: [...KARWANS_MONTH, tapDay(16)] },
];
