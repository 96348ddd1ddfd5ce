import RNFS from 'react-native-fs';
import type { Image } from 'react-native-nitro-image';
import type { PhotoLimits, Photos } from '../types/device';
import { privateFolder } from './files';

const folder = privateFolder('photos');
const uriOf = (name: string) => `file://${folder.pathOf(name)}`;

/** Tried in order until the file is small enough. */
const ENCODINGS = [
  { scale: 1, quality: 80 },
  { scale: 1, quality: 65 },
  { scale: 1, quality: 50 },
  { scale: 0.75, quality: 50 },
  { scale: 0.5, quality: 40 },
];

export const photos: Photos = {
  async appendTo(form, field, name) {
    const exists = await RNFS.exists(folder.pathOf(name));
    if (exists) {
      form.append(field, { uri: uriOf(name), name, type: 'image/jpeg' });
    }
    return exists;
  },
  uri: async name => uriOf(name),
  list: folder.list,
  remove: folder.remove,
};

export async function savePhoto(
  image: Image,
  name: string,
  { longEdgePx, maxBytes }: PhotoLimits,
) {
  const { width, height } = image;
  const fit = Math.min(1, longEdgePx / Math.max(width, height));
  const path = folder.pathOf(name);
  const copies: Image[] = [];
  try {
    await folder.prepare();
    for (const { scale, quality } of ENCODINGS) {
      // Even at full size: on iOS it is resizing that turns the pixels upright.
      const copy = await image.resizeAsync(
        Math.round(width * fit * scale),
        Math.round(height * fit * scale),
      );
      copies.push(copy);
      await copy.saveToFileAsync(path, 'jpg', quality);
      if ((await RNFS.stat(path)).size <= maxBytes) {
        return;
      }
    }
    throw new Error('The photo cannot be made small enough.');
  } catch (error) {
    await folder.remove(name);
    throw error;
  } finally {
    // Not sooner: on Android a copy of the same size shares the image's bitmap.
    copies.forEach(copy => copy.dispose());
  }
}
