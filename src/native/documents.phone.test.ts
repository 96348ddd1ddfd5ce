import { NativeModules } from 'react-native';
import { disk, download, viewer } from '../../test/phone/fakes/files';
import { documents } from './documents';

const SOURCE = {
  url: 'https://lerem.example/payslips/1/file',
  headers: { Authorization: 'Bearer token' },
  timeoutMs: 15_000,
};
const PATH = '/documents/documents/slip.pdf';

jest.useFakeTimers();

async function downloadSlip() {
  const outcome = documents
    .downloadPdf(SOURCE, 'slip.pdf')
    .catch(() => 'rejected');
  await jest.runAllTimersAsync();
  return outcome;
}

test('keeps a PDF out of backups, replaces it, and opens it', async () => {
  expect(await downloadSlip()).toBe(200);
  download.body = '%PDF-1.7 corrected';
  expect(await downloadSlip()).toBe(200);

  expect([...disk.files]).toEqual([[PATH, Buffer.from(download.body)]]);
  expect(disk.folders.get('/documents/documents').backedUp).toBe(false);
  expect(
    NativeModules.RNFSManager.downloadFile.mock.lastCall[0].headers,
  ).toEqual(SOURCE.headers);
  expect(await documents.open('slip.pdf', 'January')).toBe('opened');
  expect(NativeModules.RNFileViewer.open.mock.lastCall[0]).toBe(PATH);
});

test.each([
  ['a 401', { status: 401 }, 401],
  ['a 404', { status: 404 }, 404],
  ['a cut download', { cut: true }, 'rejected'],
  ['a Wi-Fi sign-in page', { body: '<html>' }, 'rejected'],
])('%s leaves no file', async (_case, fault, outcome) => {
  Object.assign(download, fault);
  expect(await downloadSlip()).toBe(outcome);
  expect(disk.files.size).toBe(0);
});

test('a failed download keeps the copy that was there', async () => {
  await downloadSlip();
  download.cut = true;
  await downloadSlip();
  expect(String(disk.files.get(PATH))).toBe(download.body);
});

test('removing is safe to repeat', async () => {
  await downloadSlip();
  expect(await documents.list()).toEqual(['slip.pdf']);
  await Promise.all([
    documents.remove('slip.pdf'),
    documents.remove('slip.pdf'),
  ]);
  expect(await documents.list()).toEqual([]);
});

test('says when the phone has no viewer', async () => {
  viewer.installed = false;
  expect(await documents.open('slip.pdf', 'January')).toBe('no_viewer');
});

test('shares text as a UTF-8 file, keeps only the latest, and accepts a cancel', async () => {
  const file = { mimeType: 'text/csv', text: '\ufeffڕێکەوت,کۆ' };
  await documents.share({ ...file, name: 'january.csv' });
  await documents.share({ ...file, name: 'february.csv' });

  expect([...disk.files]).toEqual([
    ['/cache/shared/february.csv', Buffer.from(file.text)],
  ]);
  expect(JSON.stringify(NativeModules.RNShare.open.mock.lastCall)).toContain(
    'file:///cache/shared/february.csv',
  );
});

test('removing every document, as signing out does, takes the shared file too', async () => {
  await documents.share({
    name: 'march.csv',
    mimeType: 'text/csv',
    text: 'Date',
  });
  await Promise.all((await documents.list()).map(documents.remove));
  expect(disk.files.size).toBe(0);
});
