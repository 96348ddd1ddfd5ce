import type { Site } from '@lerem/core/geo/geofence';
import type { SeenPoint } from '@lerem/core/team/board';

export interface TeamMember {
  id: string;
  name: string;
  timezone: string;
  sites: Site[];
  /** The latest of the segment that is running. */
  point: SeenPoint | null;
}

/** A manager's active direct reports by name, in their state at `at`. */
export interface TeamStore {
  members(managerId: string, at: string): Promise<TeamMember[]>;
  /** Those on shift or on a break, as the text of a JSON array of `LocatedMember`. */
  located(managerId: string, at: string): Promise<string>;
}
