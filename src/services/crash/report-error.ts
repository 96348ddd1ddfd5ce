import type { Device } from '../../types/device';
import { FailureError } from '../failure';
import { scrubError } from './scrub-error';

/** Reports a bug. Failures of normal use, such as no signal, are not bugs. */
export function reportError(
  device: Pick<Device, 'crashReports'>,
  error: unknown,
): void {
  if (!(error instanceof FailureError)) {
    device.crashReports.record(scrubError(error));
  }
}
