import type { Profile } from '@lerem/core/api/me';
import type { Client } from '../api/client';
import type { Phone } from '../phone';
import type { Settable } from '../watched';

/** The phone as one employee's services see it. */
export interface SignedIn extends Phone {
  employeeId: string;
  client: Client;
  profile: Settable<Profile>;
  refreshProfile(): Promise<void>;
}
