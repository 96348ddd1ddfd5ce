import './fakes/networking';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  configure,
} from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { AppRegistry, NativeModules } from 'react-native';
import { lens } from './fakes/camera';
import { android } from './fakes/fake';
import { disk } from './fakes/files';
import { gps, sendFix, service } from './fakes/location';
import { tray } from './fakes/notifications';
import { builtInSettings, setAppState, setConnection } from './fakes/system';

configure({ asyncUtilTimeout: 60_000 });

const server = fork('test/phone/company.ts', { execArgv: ['--import=tsx'] });
const answer = async () => (await once(server, 'message'))[0];
const company = answer();

function ask(question: 'code' | 'team') {
  server.send(question);
  return answer();
}

// The app never stops on a phone, so its timers would keep Jest waiting.
const { setTimeout: startTimer } = global;
global.setTimeout = (...args) => startTimer(...args).unref();

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

const tap = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function standOnSite(northDegrees = 0) {
  const { lat, lng } = (await company).site;
  await waitFor(() => expect(gps.watching).toBe(true));
  await act(async () =>
    sendFix({ latitude: lat + northDegrees, longitude: lng, accuracy: 10 }),
  );
}

async function takePhoto() {
  await screen.findByText('Finding your location');
  await waitFor(() => expect(lens.running).toBe(true));
  await standOnSite();
  await tap('Take photo');
}

const managerSees = (members: object[]) =>
  waitFor(async () => expect(await ask('team')).toMatchObject({ members }));

test("works a shift through the phone's own entry", async () => {
  const { url, email, selfie } = await company;
  builtInSettings.API_URL = url;
  lens.encode = () => Buffer.from(selfie, 'base64');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const Root = register.mock.lastCall[1]();

  render(<Root />);
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), email);
  await tap('Send code');
  fireEvent.changeText(
    await screen.findByLabelText('6-digit code'),
    await act(() => ask('code')),
  );
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();

  await tap('Clock in');
  await tap('Continue');
  await takePhoto();
  await screen.findByText('Face matched');
  await waitFor(() => {
    expect(service.state).toBe(android ? 'running' : 'stopped');
    expect([...tray.scheduled.keys()].sort()).toEqual([
      expect.stringMatching(/^long_segment/),
      'sharing-stopped',
    ]);
    expect([...disk.files.keys()]).toEqual([]);
  });

  // Android unmounts an app that is swiped away, and tracking must go on.
  screen.unmount();
  setAppState('background');
  await standOnSite(0.01);
  await managerSees([
    { state: 'on_shift', point: { lat: expect.closeTo(36.2, 4) } },
  ]);

  setAppState('active');
  setConnection('none');
  render(<Root />);
  await tap('Clock out');
  await takePhoto();
  await screen.findByText('Pending verification');
  await waitFor(() => expect(service.state).toBe('stopped'));
  expect(gps.watching).toBe(false);
  expect(disk.files.size).toBe(1);

  await act(async () => setConnection('cellular'));
  await managerSees([]);
  await waitFor(() => expect(disk.files.size + tray.scheduled.size).toBe(0));
});
