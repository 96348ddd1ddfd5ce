import type { Language } from '@lerem/core/api/fields';
import type { Device, KeyValueStore } from '../types/device';
import type { ServerClock } from './api/server-clock';
import type { Transport } from './api/transport';
import type { SharedWatch } from './tracking/shared-watch';
import type { Settable, Watched } from './watched';

/** The preferences that services act on. */
export interface Choices {
  language: Watched<Language>;
  shiftReminders: Watched<boolean>;
}

/** What every service builds on, whoever is signed in. */
export interface Phone extends Choices {
  device: Device;
  storage: KeyValueStore;
  transport: Transport;
  serverClock: ServerClock;
  position: SharedWatch;
  online: Watched<boolean>;
  foreground: Watched<boolean>;
  /** The first screen is up. Nothing uses the network before that. */
  drawn: Settable<boolean>;
  /** Reports a bug, and ignores the failures of normal use. */
  report(error: unknown): void;
}
