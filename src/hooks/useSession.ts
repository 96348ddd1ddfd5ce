import { useMemo } from 'react';
import { sendCode, signInWithCode } from '../services/session/code';
import { signInWithPasskey } from '../services/session/passkeys';
import { useRuntime } from './useRuntime';
import { useWatched } from './useWatched';

export function useSession() {
  const { device, services } = useRuntime();
  const state = useWatched(services.session.state);

  const actions = useMemo(() => {
    const { attempt, session, language } = services;
    return {
      passkeysSupported: device.passkeys.isSupported(),
      requestCode: (email: string) =>
        attempt(() => sendCode(services, email, language.get())),
      verifyCode: (email: string, code: string) =>
        attempt(() => signInWithCode(services, session, { email, code })),
      signInWithPasskey: () =>
        attempt(() => signInWithPasskey(services, session)),
      /** Looks again for a profile that HR had not set up. */
      checkProfile: () => attempt(session.checkProfile),
      signOut: () => attempt(session.signOut),
    };
  }, [device, services]);

  return useMemo(() => ({ ...state, ...actions }), [state, actions]);
}
