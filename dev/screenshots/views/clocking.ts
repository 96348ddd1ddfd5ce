import type { PunchKind } from '@lerem/core/attendance/model';
import { MINUTE, toIso } from '@lerem/core/time/units';
import { instantInZone } from '@lerem/core/time/zones';
import type { Company } from '../../../test/journeys/support/company';
import type { PhoneOptions } from '../../../test/journeys/support/open-phone';
import { LOGINS, ON_LEAVE } from '../../company/people';
import { near, SITES, TIMEZONE } from '../../company/places';
import { goOffline, see, tap, type Step, type View } from './view';

/** Someone on a split shift who has made these punches today. */
const worker =
  (punches: Record<string, PunchKind> = {}) =>
  async (company: Company) => {
    const nameOf = async ({ email }: { email: string }) =>
      (await company.deps.db.employees.byEmail(email))!.name;
    const manager = await company.hire({
      name: await nameOf(LOGINS.dara),
      isManager: true,
      enrolled: false,
    });
    const employee = await company.hire({
      name: await nameOf(LOGINS.shilan),
      portrait: LOGINS.shilan.portrait,
      managerId: manager.id,
    });
    const date = company.today();
    await company.hr.addShifts(
      LOGINS.shilan.hours.map(([startTime, endTime]) => ({
        employeeId: employee.id,
        siteId: company.site.id,
        date,
        startTime,
        endTime,
      })),
    );
    for (const [time, kind] of Object.entries(punches)) {
      const deviceTime = toIso(instantInZone(date, time, TIMEZONE));
      await company.punch(employee, kind, { deviceTime });
    }
    return employee;
  };

const onShift = worker({ '08:00': 'in', '12:00': 'out', '13:00': 'in' });
const onBreak = worker({
  '08:00': 'in',
  '12:00': 'out',
  '13:00': 'in',
  '15:09': 'break_start',
});

const openSync =
  (number: number): Step =>
  phone =>
    phone.tap(phone.t('sync.badge', { number }));

const CLOCK_IN = [tap('punchKind.in'), tap('camera.takePhoto')];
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
const OTHER_FACE = { camera: { portrait: 1 } };

/** A holiday is the whole company's, so one phone goes to it alone, offline. */
const toNewroz: Step = phone => {
  const time = instantInZone('2027-03-21', '10:00', TIMEZONE);
  return phone.set({ clock: { time, setAt: Date.now(), rate: 0 } });
};

const refusal = (
  name: string,
  phone: PhoneOptions,
  steps = [tap('punchKind.in')],
): View => ({
  name: `refusal-${name}`,
  phone,
  steps,
});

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
  refusal('outside', { position: near(SITES.office, 500) }),
  refusal('location-off', { position: 'switched_off' }),
  refusal('no-location', { permissions: { location: 'blocked' } }),
  refusal('approximate', { permissions: { location: 'approximate' } }),
  refusal('no-camera', { permissions: { camera: 'blocked' } }),
  refusal('broken-camera', { camera: 'broken' }),
  refusal('clock', { clockErrorMs: 12 * MINUTE }),
  refusal('no-fix', { position: 'no_fix' }, [
    tap('punchKind.in'),
    see('punch.locating'),
    waitOut,
  ]),
  refusal(
    'imprecise',
    { position: { ...near(SITES.office), accuracyM: 180 } },
    [tap('punchKind.in'), see('punch.locating'), waitOut],
  ),
  refusal('no-face', { camera: 'no_face' }, [
    ...CLOCK_IN,
    see('refusal.no_clear_face.title'),
  ]),
  refusal('other-face', OTHER_FACE, [
    ...CLOCK_IN,
    see('refusal.face_mismatch.title'),
  ]),
];

/** Moves this phone's clock alone, since other pictures are being taken. */
async function waitOut(...[phone, company]: Parameters<Step>) {
  await phone.page.waitForFunction('phone.system.get().watchingPosition');
  const time = company.clock.now() + MINUTE;
  await phone.set({ clock: { time, setAt: Date.now(), rate: 1 } });
}
