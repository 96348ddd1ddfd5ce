import type { Site } from '@lerem/core/geo/geofence';
import type { Mail } from '../../mail/inbox';

/** The page asks with this event on Vite's socket, and is answered with it. */
export const DEMO_EVENT = 'lerem:demo';

export interface DemoLogin {
  id: string;
  name: string;
  email: string;
  /** What this person's account shows. */
  about: string;
  portrait: number;
  sites: Site[];
}

export interface DemoState {
  storage: 'postgres' | 'memory';
  people: DemoLogin[];
  /** Newest first. */
  mail: Mail[];
}
