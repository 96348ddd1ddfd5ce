import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../../App';
import { createFakeDevice } from '../../../test/fakes/device';
import { createHandset } from '../../../test/fakes/handset';
import type { Device } from '../../types/device';

const newHandset = () => createHandset('http://localhost', 0);

function launch(
  change: (device: Device) => Partial<Device>,
  handset = newHandset(),
) {
  const fake = createFakeDevice(handset);
  const lifecycle = {
    ...fake.lifecycle,
    hideSplash: jest.fn(),
    restart: jest.fn(),
  };
  const crashReports = { setEmployeeId: jest.fn(), record: jest.fn() };
  render(
    <App device={{ ...fake, lifecycle, crashReports, ...change(fake) }} />,
  );
  return { ...lifecycle, ...crashReports };
}

afterEach(() => jest.restoreAllMocks());

test('storage that will not open lifts the splash and offers a restart, in the phone’s language', async () => {
  const { hideSplash, restart, record } = launch(({ locale }) => ({
    openStorage: () => Promise.reject(new Error('The keychain is locked')),
    locale: {
      ...locale,
      preferred: () => [{ languageCode: 'ar', countryCode: 'IQ', isRTL: true }],
    },
  }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'إعادة تشغيل التطبيق' }),
  );
  expect(hideSplash).toHaveBeenCalled();
  expect(record).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(restart).toHaveBeenCalledTimes(1));
});

test('a screen that throws is reported, and a restart is offered in the chosen theme', async () => {
  // React logs what a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const handset = newHandset();
  handset.stored.set(
    'persist:preferences',
    JSON.stringify({ theme: '"light"' }),
  );
  const { hideSplash, restart, record } = launch(
    ({ passkeys }) => ({
      passkeys: {
        ...passkeys,
        isSupported() {
          throw new Error('No such module');
        },
      },
    }),
    handset,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Restart Lerem' }));
  expect(screen.getByText('Something went wrong')).toHaveStyle({
    color: '#000000',
  });
  expect(hideSplash).toHaveBeenCalled();
  expect(record).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(restart).toHaveBeenCalledTimes(1));
});
