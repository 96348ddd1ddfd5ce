import { randomUUID } from 'node:crypto';
import { createRequest } from '@lerem/core/api/requests';
import { toIso } from '@lerem/core/time/units';
import { instantInZone } from '@lerem/core/time/zones';
import type { Company } from '../../../test/journeys/support/company';
import { LOGINS, ON_LEAVE } from '../../company/people';
import { TIMEZONE } from '../../company/places';
import { CLOCK_IN, goOffline, see, tap, type Step, type View } from './view';
import { OTHER_FACE, worker } from './worker';

const onShift = worker({ '08:00': 'in', '12:00': 'out', '13:00': 'in' });
const onBreak = worker({
  '08:00': 'in',
  '12:00': 'out',
  '13:00': 'in',
  '15:09': 'break_start',
});

async function askedToBeClockedIn(company: Company) {
  const employee = await worker()(company);
  const forDate = company.today();
  const time = toIso(instantInZone(forDate, '13:00', TIMEZONE));
  await employee.call(createRequest, {
    body: {
      id: randomUUID(),
      type: 'attendance_correction',
      title: 'No signal at the gate',
      forDate,
      correction: { add: [{ kind: 'in', time }] },
    },
  });
  return employee;
}

const openSync =
  (number: number): Step =>
  phone =>
    phone.tap(phone.t('sync.badge', { number }));

const BREAK_OFFLINE = [
  see('shiftState.on_shift'),
  goOffline,
  tap('punchKind.break_start'),
  tap('camera.takePhoto'),
  see('punch.pendingHelp'),
];

const REJECTED_AFTER_SYNC: Step[] = [
  see('shiftState.off'),
  goOffline,
  ...CLOCK_IN,
  tap('common.done'),
  phone => phone.set({ network: 'online' }),
  see('today.correct'),
  phone =>
    phone.page.locator('.banner').getByLabel('Dismiss').dispatchEvent('click'),
];

/** A holiday is the whole company's, so one phone goes to it alone, offline. */
const toNewroz: Step = phone => {
  const time = instantInZone('2027-03-21', '10:00', TIMEZONE);
  return phone.set({ clock: { time, setAt: Date.now(), rate: 0 } });
};

export const CLOCKING_VIEWS: View[] = [
  { name: 'today', steps: [], calls: /api\/(today|history)/, canBeEmpty: true },
  { name: 'today-manager', holder: LOGINS.dara, steps: [] },
  { name: 'today-other-phone', holder: onShift, steps: [] },
  {
    name: 'today-on-shift',
    holder: onBreak,
    steps: [
      tap('punchKind.break_end'),
      tap('camera.takePhoto'),
      tap('common.done'),
    ],
  },
  {
    name: 'today-sharing-off',
    holder: worker(),
    phone: { permissions: { backgroundLocation: 'blocked' } },
    steps: [...CLOCK_IN, tap('common.done')],
  },
  {
    name: 'today-on-break-unsent',
    holder: onShift,
    steps: [...BREAK_OFFLINE, tap('common.done')],
  },
  {
    name: 'today-proposed',
    holder: askedToBeClockedIn,
    steps: [see('today.segment.awaiting_approval')],
  },
  { name: 'today-holiday', steps: [goOffline, toNewroz] },
  { name: 'today-on-leave', holder: { ...ON_LEAVE, portrait: 1 }, steps: [] },
  {
    name: 'today-not-enrolled',
    holder: LOGINS.roza,
    steps: [tap('common.close')],
  },
  {
    name: 'today-rejected',
    holder: worker(),
    phone: OTHER_FACE,
    steps: REJECTED_AFTER_SYNC,
  },
  { name: 'today-forgotten', holder: LOGINS.omar, steps: [] },
  { name: 'forgotten-sheet', holder: LOGINS.omar, steps: [tap('tabs.out')] },
  {
    name: 'forgotten-discard',
    holder: LOGINS.omar,
    steps: [
      tap('tabs.out'),
      phone => phone.type(phone.t('forgotten.note'), 'My battery died'),
      tap('common.close'),
      see('common.discardTitle'),
    ],
  },
  { name: 'sync-clear', steps: [openSync(0)] },
  {
    name: 'sync-waiting',
    holder: onShift,
    steps: [...BREAK_OFFLINE, tap('common.done'), openSync(1)],
  },
  {
    name: 'sync-failed',
    holder: worker(),
    phone: OTHER_FACE,
    steps: [
      ...REJECTED_AFTER_SYNC,
      phone => phone.tap(phone.t('sync.badgeFailed', { number: 1 })),
    ],
  },
  { name: 'punch', steps: [tap('punchKind.in')] },
  {
    name: 'punch-locating',
    phone: { position: 'no_fix' },
    steps: [tap('punchKind.in')],
  },
  {
    name: 'punch-done',
    holder: worker(),
    steps: [...CLOCK_IN, see('punch.done.in')],
  },
  { name: 'punch-done-offline', holder: onShift, steps: BREAK_OFFLINE },
];
