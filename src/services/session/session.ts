import { signOut, type Tokens } from '@lerem/core/api/auth';
import { getMe, type Profile } from '@lerem/core/api/me';
import type { SessionState } from '../../types/session';
import { createClient, type Client } from '../api/client';
import { failedWith, FailureError } from '../failure';
import type { Phone } from '../phone';
import { setIfDifferent, watched } from '../watched';
import type { SignedIn } from './signed-in';
import { createVault } from './vault';

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Who is signed in. It resumes the last sign-in with no network call. */
export async function openSession(phone: Phone) {
  const vault = createVault(phone);
  const state = watched<SessionState>({
    status: 'signed_out',
    expiredEmail: null,
  });
  const employee = watched<SignedIn | null>(null);
  let current: { client: Client; email: string } | null = null;

  function connect(tokens: Tokens, email: string): Client {
    current?.client.close();
    employee.set(null);
    const client = createClient(phone, tokens, {
      async onRenewed(renewed) {
        const owner = employee.get();
        if (owner) {
          await vault.saveTokens(owner.employeeId, renewed);
        }
      },
      onExpired: () => end(employee.get()?.profile.get().email ?? email),
    });
    current = { client, email };
    return client;
  }

  function enter(client: Client, first: Profile) {
    const profile = watched(first);
    profile.subscribe(() => {
      if (current?.client === client) {
        vault.saveProfile(profile.get());
        state.set({ status: 'signed_in', profile: profile.get() });
      }
    });

    async function refreshProfile() {
      const before = profile.get();
      const latest = await fetchProfile(client);
      if (latest?.id !== first.id) {
        await end(first.email);
      } else if (profile.get().faceEnrolled === before.faceEnrolled) {
        // A slow answer must not undo an enrollment that overtook it.
        setIfDifferent(profile, latest);
      }
    }

    employee.set({
      ...phone,
      employeeId: first.id,
      client,
      profile,
      refreshProfile,
    });
    state.set({ status: 'signed_in', profile: first });
  }

  /** Finishes a sign-in, if HR has set up a profile for it. */
  async function checkProfile(): Promise<void> {
    if (!current) {
      throw new FailureError('unauthorized');
    }
    const { client, email } = current;
    const profile = await fetchProfile(client);
    if (!profile) {
      state.set({ status: 'no_profile', email });
      return;
    }
    await vault.saveTokens(profile.id, client.tokens());
    if (current?.client === client && !employee.get()) {
      vault.saveProfile(profile);
      enter(client, profile);
    }
  }

  function end(expiredEmail: string | null): Promise<void> {
    close();
    state.set({ status: 'signed_out', expiredEmail });
    return vault.wipe().catch(phone.report);
  }

  function close() {
    current?.client.close();
    current = null;
    employee.set(null);
  }

  const saved = await vault.read();
  if (saved) {
    enter(connect(saved.tokens, saved.profile.email), saved.profile);
  } else {
    // The app may have been killed halfway through signing out.
    vault.wipe().catch(phone.report);
  }

  return {
    state,
    employee,
    checkProfile,
    close,

    /** The address whose code was accepted, while its profile is still to load. */
    acceptedEmail: () => (employee.get() ? undefined : current?.email),

    begin(tokens: Tokens, email: string): Promise<void> {
      connect(tokens, email);
      return checkProfile();
    },

    /** It works offline too: the server's copy of the session then just expires. */
    signOut(): Promise<void> {
      if (current) {
        const { refreshToken } = current.client.tokens();
        phone.transport
          .call(signOut, { body: { refreshToken } })
          .catch(phone.report);
      }
      return end(null);
    },
  };
}

async function fetchProfile(client: Client): Promise<Profile | null> {
  try {
    return await client.call(getMe, {});
  } catch (error) {
    if (failedWith(error, 'no_profile')) {
      return null;
    }
    throw error;
  }
}
