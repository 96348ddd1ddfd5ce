import type { Database } from './database/database';
import type { FaceMatcher } from './face/matcher';
import type { Mailer } from './mail/mailer';
import type { AppSettings } from './settings';

/** What the routes and services are handed. */
export interface Deps {
  db: Database;
  mailer: Mailer;
  faceMatcher: FaceMatcher;
  /** Epoch milliseconds. No service or store reads another clock. */
  now(): number;
  settings: AppSettings;
}
