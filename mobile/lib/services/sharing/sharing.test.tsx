import { Platform } from 'react-native';

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createApi } from '@/lib/api/createApi';

import { ANDROID_READING_TIME_MS, sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = '%PDF-1.7 a proof';
const URI = 'https://office.test/api/proofs/p1/pdf';
const HEADERS = { Authorization: 'Bearer secret' };

const api = createApi(
  { baseUrl: 'https://office.test/api' },
  { token: () => 'secret' }
);
const fetchFile = (name = 'proof.pdf') =>
  api.downloadFile('/api/proofs/p1/pdf', name, sharing.fetchFile);

const filesIn = (folder) =>
  folder.list().flatMap((it) => (it instanceof File ? it.name : filesIn(it)));
const kept = () => filesIn(new Directory(Paths.cache));

/** As the native task does, it may fail after writing a part. */
const arrives = (content, error?) =>
  jest.spyOn(File, 'createDownloadTask').mockImplementation((_, file) => ({
    async downloadAsync() {
      if (content) file.write(content);
      if (error) throw error;
      return file;
    },
  }));

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  arrives(PDF);
});
afterEach(() => {
  sharing.sweep();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('shares the file under its name, and deletes it once it cannot be needed', async () => {
  let shared;
  shareAsync.mockImplementation(async (uri) => {
    shared = await new File(uri).text();
  });
  await (await fetchFile()).offer();

  expect(File.createDownloadTask).toHaveBeenCalledWith(URI, expect.any(File), {
    headers: HEADERS,
    sessionType: 'foreground',
  });
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/proof\.pdf$/),
    { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }
  );
  expect(shared).toBe(PDF);
  expect(kept()).toEqual(Platform.OS === 'android' ? ['proof.pdf'] : []);
  jest.advanceTimersByTime(ANDROID_READING_TIME_MS);
  expect(kept()).toEqual([]);
});

it('keeps a second copy when the first is deleted', async () => {
  await (await fetchFile()).offer();
  await fetchFile();
  jest.advanceTimersByTime(ANDROID_READING_TIME_MS);
  expect(kept()).toEqual(['proof.pdf']);
});

it('shares a zip as a zip', async () => {
  arrives('PK\x03\x04 evidence');
  await (await fetchFile('evidence.zip')).offer();
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/zip');
});

it('keeps nothing when the sheet fails, or the screen has closed', async () => {
  shareAsync.mockRejectedValue(new Error('No sheet'));
  await expect((await fetchFile()).offer()).rejects.toThrow('No sheet');
  (await fetchFile()).abandon();
  expect(kept()).toEqual([]);
});

it.each([
  ['a file that is cut short', '%PDF', new Error('Connection reset')],
  ['a Wi-Fi login page', '<html>Welcome</html>', undefined],
])('neither shares nor keeps %s', async (_, content, error) => {
  arrives(content, error);
  await expect(fetchFile()).rejects.toMatchObject({ kind: 'unavailable' });
  expect(fetch).not.toHaveBeenCalled();
  expect(kept()).toEqual([]);
});

it('gives a refusal in the backend’s words', async () => {
  const problem = { code: 'invalid', message: 'This proof is not ready.' };
  arrives(null, new Error('Unable to download a file: HTTP 422'));
  fetch.mockResolvedValue({
    ok: false,
    status: 422,
    json: async () => problem,
  });
  await expect(fetchFile()).rejects.toMatchObject({
    kind: 'refused',
    message: problem.message,
  });
});

it('sweeps away what a kill left, and nothing else', async () => {
  await fetchFile();
  new File(Paths.cache, 'shot.jpg').write('jpeg');
  sharing.sweep();
  expect(kept()).toEqual(['shot.jpg']);
  new File(Paths.cache, 'shot.jpg').delete();
});
