import FileViewer from 'react-native-file-viewer';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import { withDeadline } from '../services/timing';
import type { Documents } from '../types/device';
import { clock } from './clock';
import { privateFolder, removeIfPresent } from './files';

const folder = privateFolder('documents');
/** Android shares only from the cache. */
const shared = privateFolder('shared', RNFS.CachesDirectoryPath);
const NO_VIEWER = 'No app associated with this mime type';

export const documents: Documents = {
  async downloadPdf({ url, headers, timeoutMs }, name) {
    const partial = `${RNFS.CachesDirectoryPath}/${uuid()}.part`;
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: partial,
      headers,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
    });
    try {
      // On iOS a cut download may never settle.
      const { statusCode } = await withDeadline(
        clock,
        timeoutMs,
        () => promise,
      );
      if (statusCode === 200) {
        await keepPdf(partial, name);
      }
      return statusCode;
    } catch (error) {
      RNFS.stopDownload(jobId);
      throw error;
    } finally {
      await removeIfPresent(partial);
    }
  },

  list: async () => [...(await folder.list()), ...(await shared.list())],
  remove: name => folder.remove(name).then(() => shared.remove(name)),

  async open(name, title) {
    try {
      await FileViewer.open(folder.pathOf(name), { displayName: title });
      return 'opened';
    } catch (error) {
      if (error instanceof Error && error.message === NO_VIEWER) {
        return 'no_viewer';
      }
      throw error;
    }
  },

  async share({ name, mimeType, text }) {
    // The other app may read the file after the sheet has closed, so it stays
    // until the next one, or until the documents are removed.
    await Promise.all((await shared.list()).map(shared.remove));
    await RNFS.writeFile(shared.pathOf(name), text);
    await Share.open({
      url: `file://${shared.pathOf(name)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};

async function keepPdf(download: string, name: string) {
  // Not `read`: on iOS its arguments are of a type that React Native refuses.
  const content = await RNFS.readFile(download, 'ascii');
  if (!content.startsWith('%PDF-')) {
    throw new Error('The download is not a PDF.');
  }
  await folder.prepare();
  await folder.remove(name);
  await RNFS.moveFile(download, folder.pathOf(name));
}
