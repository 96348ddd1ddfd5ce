import type { Documents, Photos } from '../../../src/types/device';
import { keyOf, system } from '../this-phone';

/** Files that outlive a reload, in the browser's cache storage. */
function folder(folderName: string) {
  const cache = () => caches.open(keyOf(folderName));
  const pathOf = (name: string) => `/${encodeURIComponent(name)}`;
  const nameOf = ({ url }: Request) =>
    decodeURIComponent(new URL(url).pathname.slice(1));

  async function read(name: string) {
    return (await (await cache()).match(pathOf(name)))?.blob();
  }

  return {
    read,
    async urlOf(name: string) {
      const file = await read(name);
      if (!file) {
        throw new Error(`There is no file named ${name}`);
      }
      return URL.createObjectURL(file);
    },
    write: async (name: string, file: Blob) =>
      (await cache()).put(pathOf(name), new Response(file)),
    list: async () => (await (await cache()).keys()).map(nameOf),
    async remove(name: string) {
      await (await cache()).delete(pathOf(name));
    },
  };
}

export const photoFolder = folder('photos');
const documentFolder = folder('documents');

export const photos: Photos = {
  async appendTo(form, field, name) {
    const photo = await photoFolder.read(name);
    if (photo) {
      form.append(field, photo, name);
    }
    return photo !== undefined;
  },
  uri: photoFolder.urlOf,
  list: photoFolder.list,
  remove: photoFolder.remove,
};

export const documents: Documents = {
  async downloadPdf(source, name) {
    const { status, file } = await download(source);
    if (status === 200) {
      if ((await file.slice(0, 5).text()) !== '%PDF-') {
        throw new Error('The download is not a PDF');
      }
      await documentFolder.write(name, file);
    }
    return status;
  },
  list: documentFolder.list,
  remove: documentFolder.remove,
  async open(name, title) {
    const url = await documentFolder.urlOf(name);
    system.update({ cover: { kind: 'pdf', title, url } });
    return 'opened';
  },
  share: async file => system.update({ cover: { kind: 'share', ...file } }),
};

/** By XMLHttpRequest, so that the phone's reception applies. */
function download({
  url,
  headers,
  timeoutMs,
}: Parameters<Documents['downloadPdf']>[0]) {
  return new Promise<{ status: number; file: Blob }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.timeout = timeoutMs;
    Object.entries(headers).forEach(header =>
      request.setRequestHeader(...header),
    );
    request.onloadend = () =>
      request.status === 0
        ? reject(new Error('The download did not finish'))
        : resolve({ status: request.status, file: request.response as Blob });
    request.send();
  });
}
