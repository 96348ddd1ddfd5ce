import RNFS from 'react-native-fs';

/** A folder of the app's own, which the system encrypts and never backs up. */
export function privateFolder(
  folderName: string,
  parent = RNFS.DocumentDirectoryPath,
) {
  // iOS moves the app's folder on an update, so full paths are never stored.
  const folder = `${parent}/${folderName}`;
  const pathOf = (name: string) => `${folder}/${name}`;
  const prepare = () =>
    RNFS.mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
  return {
    pathOf,
    prepare,
    list: () => prepare().then(() => RNFS.readdir(folder)),
    remove: (name: string) => removeIfPresent(pathOf(name)),
  };
}

export async function removeIfPresent(path: string) {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}
