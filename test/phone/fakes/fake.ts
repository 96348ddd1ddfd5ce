import { Platform } from 'react-native';

export const android = Platform.OS === 'android';

/** State that a test may read and set, and that starts afresh for each test. */
export function freshState<State extends object>(initial: () => State) {
  const state = initial();
  beforeEach(() => {
    Object.assign(state, initial());
  });
  return state;
}

/** What React Native expects of a module that sends events. */
export const emitter = { addListener() {}, removeListeners() {} };
