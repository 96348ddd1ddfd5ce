import { v4 as uuid } from 'uuid';
import { enrollFace } from '@lerem/core/api/face';
import type { CameraHandle } from '../../types/device';
import { failedWith } from '../failure';
import type { SignedIn } from '../session/signed-in';
import { discardPhoto, takePhoto } from './photos';

/** Takes a photo and makes it the employee's reference, the first or a new one. */
export async function enroll(
  employee: SignedIn,
  camera: CameraHandle,
): Promise<void> {
  const { client, profile } = employee;
  const { faceEnrolled, canReenroll } = profile.get();
  const photo = `reference-${uuid()}.jpg`;
  try {
    await takePhoto(employee, camera, photo);
    await client.call(enrollFace, { photoForm: {}, photo });
  } catch (error) {
    // An earlier try went through, and only its answer was lost.
    const done =
      failedWith(error, 'already_enrolled') && (!faceEnrolled || canReenroll);
    if (!done) {
      throw error;
    }
  } finally {
    await discardPhoto(employee, photo);
  }
  profile.set({ ...profile.get(), faceEnrolled: true, canReenroll: false });
}
