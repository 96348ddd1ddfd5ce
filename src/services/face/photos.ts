import { SECOND } from '@lerem/core/time/units';
import type { CameraHandle, PhotoLimits } from '../../types/device';
import { FailureError } from '../failure';
import type { Phone } from '../phone';
import { waitingPunchIds } from '../sync/outbox-keys';
import { withDeadline } from '../timing';

export const FACE_PHOTO_LIMITS = { longEdgePx: 640, maxBytes: 80_000 };

const CAPTURE_TIMEOUT_MS = 10 * SECOND;

/** How Android, iOS and browsers word a full disk. */
const DISK_FULL = /ENOSPC|space|Code=640|quota|disk.*full/i;

export function punchPhotoName(punchId: string): string {
  return `punch-${punchId}.jpg`;
}

export async function takePhoto(
  phone: Phone,
  camera: CameraHandle,
  name: string,
  limits: PhotoLimits = FACE_PHOTO_LIMITS,
): Promise<void> {
  try {
    await withDeadline(phone.device.clock, CAPTURE_TIMEOUT_MS, () =>
      camera.capture(name, limits),
    );
  } catch (error) {
    if (DISK_FULL.test(String(error))) {
      throw new FailureError('storage_full');
    }
    phone.report(error);
    throw new FailureError('camera_failed');
  }
}

/** A photo that cannot be removed now is swept at the next launch. */
export function discardPhoto(
  { device, report }: Phone,
  name: string,
): Promise<void> {
  return device.photos.remove(name).catch(report);
}

/** Removes the photos that no waiting punch needs. Run it before any is taken. */
export async function sweepPhotos(phone: Phone): Promise<void> {
  const names = await phone.device.photos.list();
  const needed = new Set(waitingPunchIds(phone.storage).map(punchPhotoName));
  await Promise.all(
    names
      .filter(name => !needed.has(name))
      .map(name => discardPhoto(phone, name)),
  );
}
