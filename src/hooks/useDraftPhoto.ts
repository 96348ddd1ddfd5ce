import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { ATTACHMENT_LIMITS } from '@lerem/core/api/attachments';
import { attachmentFile } from '../services/attachments/attachments';
import { discardPhoto, takePhoto } from '../services/face/photos';
import type { CameraHandle } from '../types/device';
import { useAccount } from './useAccount';

export type DraftPhoto = ReturnType<typeof useDraftPhoto>;

/** A form's photo, which stays on the phone only as long as the form holds it. */
export function useDraftPhoto() {
  const account = useAccount();
  const [photo, setPhoto] = useState<{ id: string; uri: string }>();
  const id = photo?.id;

  useEffect(
    () => () => {
      if (id) {
        void discardPhoto(account, attachmentFile(id));
      }
    },
    [account, id],
  );

  return {
    id,
    uri: photo?.uri,
    remove: () => setPhoto(undefined),

    async take(camera: CameraHandle) {
      const newId = uuid();
      const file = attachmentFile(newId);
      await takePhoto(account, camera, file, ATTACHMENT_LIMITS);
      setPhoto({ id: newId, uri: await account.device.photos.uri(file) });
    },
  };
}
