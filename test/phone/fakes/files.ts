import { DeviceEventEmitter, NativeModules } from 'react-native';
import { android, emitter, freshState } from './fake';

export const disk = freshState(() => ({
  files: new Map<string, Buffer>(),
  folders: new Map([['/cache', { backedUp: false }]]),
  full: false,
}));

export const download = freshState(() => ({
  status: 200,
  body: '%PDF-1.7 payslip',
  cut: false,
}));

export const viewer = freshState(() => ({ installed: true }));

const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));
const exists = (path: string) => disk.files.has(path) || disk.folders.has(path);
const pathsIn = (folder: string) =>
  [...disk.files.keys()].filter(path => folderOf(path) === folder);

function mustExist(path: string) {
  if (!exists(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return path;
}

export function writeFile(path: string, content: Buffer) {
  mustExist(folderOf(path));
  disk.files.set(path, disk.full ? content.subarray(0, 1) : content);
  if (disk.full) {
    throw new Error('ENOSPC');
  }
}

async function fetchTo(path: string) {
  const body = Buffer.from(download.body);
  if (download.cut && android) {
    writeFile(path, body.subarray(0, 8));
    throw new Error('unexpected end of stream');
  }
  if (download.cut) {
    // iOS waits for a resumption that nobody asks for.
    await new Promise(() => {});
  }
  if (download.status < 300) {
    writeFile(path, body);
  }
  return { statusCode: download.status };
}

NativeModules.RNFSManager = {
  ...emitter,
  RNFSDocumentDirectoryPath: '/documents',
  RNFSCachesDirectoryPath: '/cache',
  exists: async path => exists(path),
  mkdir: async (path, options) =>
    disk.folders.set(path, { backedUp: !options.NSURLIsExcludedFromBackupKey }),
  readDir: async folder =>
    pathsIn(mustExist(folder)).map(path => ({ name: path.split('/').pop() })),
  stat: async path => ({ size: disk.files.get(mustExist(path)).length }),
  readFile: async path => disk.files.get(mustExist(path)).toString('base64'),
  writeFile: async (path, base64) =>
    writeFile(path, Buffer.from(base64, 'base64')),
  async unlink(path) {
    [mustExist(path), ...pathsIn(path)].forEach(one => disk.files.delete(one));
    disk.folders.delete(path);
  },
  async moveFile(from, to) {
    if (!android && exists(to)) {
      throw new Error('An item with the same name already exists.');
    }
    writeFile(to, disk.files.get(mustExist(from)));
    disk.files.delete(from);
  },
  downloadFile: jest.fn(({ toFile }) => fetchTo(toFile)),
  stopDownload: jest.fn(),
};

NativeModules.RNFileViewer = {
  ...emitter,
  open: jest.fn((_path, id) =>
    DeviceEventEmitter.emit('RNFileViewerDidOpen', {
      id,
      error: !viewer.installed && 'No app associated with this mime type',
    }),
  ),
};

NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({ success: false, message: 'CANCELED' })),
};
