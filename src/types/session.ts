import type { Profile } from '@lerem/core/api/me';

export type SessionState =
  | {
      status: 'signed_out';
      /** The address whose session the server ended, if that is how it ended. */
      expiredEmail: string | null;
    }
  | { status: 'no_profile'; email: string }
  | { status: 'signed_in'; profile: Profile };
