import { crashlytics, firebaseApps } from '../../test/phone/fakes/firebase';
import { createCrashReports } from './crash-reports';

const SECRETS = [
  '36.191113',
  '44.009167',
  'shilan@example.com',
  'kq3Zx9Lw0PvB7tYc2RmHs8DfJ1uNe5Ga',
  '/9j/4AAQSkZJRgABAQAAAQABAAD',
];
const [lat, lng, email, token, photo] = SECRETS;
const LEAK = JSON.stringify({ lat: +lat, lng: +lng, email, token, photo });

test('no crash, thrown value or rejection takes a secret to Crashlytics', async () => {
  firebaseApps.push({ appConfig: { name: '[DEFAULT]' }, options: {} });
  createCrashReports().setEmployeeId('employee-1');
  const [{ onUnhandled }] =
    HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  const failures = [new TypeError(LEAK), LEAK, { message: LEAK }];
  for (const failure of failures) {
    await ErrorUtils.getGlobalHandler()(failure, true);
    onUnhandled(1, failure);
  }
  await new Promise(resolve => setImmediate(resolve));

  const reports = crashlytics.sent.filter(sent => sent.frames);
  expect(reports).toHaveLength(2 * failures.length);
  expect(crashlytics.sent).toContain('employee-1');
  for (const secret of SECRETS) {
    expect(JSON.stringify(crashlytics.sent)).not.toContain(secret);
  }
});
