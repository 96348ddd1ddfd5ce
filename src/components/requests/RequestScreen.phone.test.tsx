import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { Themed } from '../../../test/phone/Themed';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { RuntimeContext } from '../../hooks/useRuntime';
import { useSubmission } from '../../hooks/useSubmission';
import { createStore } from '../../redux/store';
import { watched } from '../../services/watched';
import { RequestScreen } from './RequestScreen';

const Stack = createNativeStackNavigator();
const call = jest.fn(async () => ({}));
let openNotification: ReturnType<typeof useOpenNotification>;

beforeEach(() => jest.useFakeTimers());

function signedInAs(id: string) {
  const account = {
    client: { call },
    profile: watched({ id, timezone: 'Asia/Baghdad' }),
  };
  const services = {
    account: watched(account),
    language: watched('en'),
    signedIn: () => account,
  };
  const store = createStore(
    new Map(),
    () => services,
    () => next => next,
  );
  return ({ children }) => (
    <Themed>
      <RuntimeContext value={{ device: {}, services, store }}>
        <Provider store={store}>{children}</Provider>
      </RuntimeContext>
    </Themed>
  );
}

function ShilansRequest({ route: { params } }) {
  openNotification = useOpenNotification();
  const data = { id: params.id, employeeId: 'shilan', status: 'pending' };
  return (
    <RequestScreen
      kind="request"
      title={params.id}
      remote={{ data, failure: null, refreshing: false }}
    >
      {() => null}
    </RequestScreen>
  );
}

function openLetterAs(reader: string) {
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="RequestDetail"
          component={ShilansRequest}
          initialParams={{ id: 'letter' }}
        />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: signedInAs(reader) },
  );
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

/** A busy phone delivers several taps before it draws again. */
async function tap(name: string, times = 1) {
  for (let count = 0; count < times; count++) {
    fireEvent.press(screen.getByRole('button', { name }));
  }
  await settle();
}

async function tapNoticeOf(refId: string) {
  const news = { kind: 'new_request_to_approve', leave: null };
  act(() => openNotification({ refId, news, readAt: '2027-03-01T05:00:00Z' }));
  await settle();
}

test.each([
  ['dara', 'Approve', 'Approve request'],
  ['shilan', 'Cancel request', 'Yes, cancel it'],
])(
  '%s taps twice to confirm "%s", and one call is made',
  async (reader, action, confirm) => {
    openLetterAs(reader);
    call.mockReturnValueOnce(new Promise(() => {}));
    await tap(action);
    await tap(confirm, 2);
    expect(call).toHaveBeenCalledTimes(1);
  },
);

test('a double tap replaces an earlier version once', async () => {
  const create = jest.fn(async () => null);
  create.mockResolvedValueOnce({ code: 'id_taken' });
  const { result } = renderHook(() => useSubmission('request', create), {
    wrapper: signedInAs('shilan'),
  });
  await act(() => result.current.send({ title: 'Boots' }));
  create.mockClear();

  const { replaceEarlier } = result.current.submission;
  await act(() => Promise.all([replaceEarlier(), replaceEarlier()]));
  expect(call).toHaveBeenCalledTimes(1);
  expect(create).toHaveBeenCalledTimes(1);
  expect(result.current.submission.phase).toBe('sent');
});

test('a notice of another request puts a decision aside, comment and all', async () => {
  openLetterAs('dara');
  await tap('Reject');
  fireEvent.changeText(screen.getByLabelText('Comment (required)'), 'Ask HR');

  await tapNoticeOf('boots');
  expect(screen.getByText('boots')).toBeOnTheScreen();
  // A sheet is a window of its own, so it would show even from a hidden screen.
  expect(
    screen.queryByText('Reject this request?', { includeHiddenElements: true }),
  ).toBeNull();

  await tapNoticeOf('boots');
  await tap('Back');
  expect(screen.getByDisplayValue('Ask HR')).toBeOnTheScreen();
});
