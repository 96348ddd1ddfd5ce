/**
 * - `off`: off shift.
 * - `paused`: on a break.
 * - `offered`: on a shift that this phone did not start; it waits to be told.
 * - `needs_permission`: location is denied, or not allowed in the background.
 * - `needs_precision`: only approximate location is allowed.
 * - `location_off`: the phone's location is switched off.
 */
export type SharingStatus =
  | 'off'
  | 'on'
  | 'paused'
  | 'offered'
  | 'needs_permission'
  | 'needs_precision'
  | 'location_off';
