import type { PunchKind } from '@lerem/core/attendance/model';
import { MINUTE } from '@lerem/core/time/units';
import type { PhoneOptions } from '../../../test/journeys/support/open-phone';
import { near, SITES } from '../../company/places';
import { CLOCK_IN, refuse, run, see, tap, type Step, type View } from './view';
import { OTHER_FACE } from './worker';

const refusal = (
  name: string,
  phone: PhoneOptions,
  steps = [tap('punchKind.in')],
): View => ({
  name: `refusal-${name}`,
  phone,
  steps,
});

/** Opens a punch that Today does not offer. */
const openPunch = (kind: PunchKind) =>
  run(
    `inspector.propAbove('navigation').navigate('Punch', { kind: '${kind}' })`,
  );

export const REFUSAL_VIEWS: View[] = [
  refusal('outside', { position: near(SITES.office, 500) }),
  refusal('location-off', { position: 'switched_off' }),
  refusal('ask-manager', { position: 'switched_off' }, [
    tap('punchKind.in'),
    tap('refusal.askManager'),
  ]),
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
  refusal('storage-full', {}, [
    run(`Cache.prototype.put = () => Promise.reject(new Error('Disk full'))`),
    ...CLOCK_IN,
    see('refusal.storage_full.title'),
  ]),
  refusal('not-enrolled', {}, [
    refuse(/face\/verify/, 409, 'not_enrolled'),
    ...CLOCK_IN,
    see('refusal.not_enrolled.title'),
  ]),
  {
    name: 'refusal-no-site',
    holder: company => company.hire({ siteIds: [] }),
    steps: [tap('punchKind.in'), see('refusal.no_site.title')],
  },
  {
    name: 'refusal-wrong-state',
    steps: [openPunch('out'), see('refusal.wrong_state.title')],
  },
  refusal('state-unknown', { network: 'airplane' }, [
    openPunch('in'),
    see('refusal.state_unknown.title'),
  ]),
];

/** Moves this phone's clock alone, since other pictures are being taken. */
async function waitOut(...[phone, company]: Parameters<Step>) {
  await phone.page.waitForFunction('phone.system.get().watchingPosition');
  const time = company.clock.now() + MINUTE;
  await phone.set({ clock: { time, setAt: Date.now(), rate: 1 } });
}
