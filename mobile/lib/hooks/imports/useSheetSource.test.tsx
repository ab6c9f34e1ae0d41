import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { act, renderHook, waitFor } from '@testing-library/react-native';

import { LIMITS } from '@psf/core';

import '@/translation';

import { useSheetSource } from './useSheetSource';

const SHEETS = [{ name: '', rows: [{ number: 1, cells: ['Name'] }] }];
const mockApi = { readSheets: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/lib/hooks/useApi', () => ({ useApi: () => mockApi }));

beforeEach(() => mockApi.readSheets.mockReset());

/** Picks a file, of which the system has made a copy in the cache. */
async function pick(size = 4) {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write('Name');
  const asset = { uri: copy.uri, name: 'may.csv', size, mimeType: 'text/csv' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const { result } = renderHook(useSheetSource);
  await act(async () => result.current.chooseFile());
  await waitFor(() => expect(copy.exists).toBe(false));
  return { reading: result.current.reading, uri: copy.uri };
}

it('uploads the picker’s copy by its address, and then deletes it', async () => {
  mockApi.readSheets.mockImplementation(async ({ file }) => {
    expect(new File(file.uri).exists).toBe(true);
    return { sheets: SHEETS };
  });
  const { reading, uri } = await pick();
  expect(reading.source).toEqual({ name: 'may.csv', sheets: SHEETS });
  expect(mockApi.readSheets).toHaveBeenCalledWith({
    file: { uri, name: 'may.csv', type: 'text/csv' },
  });
  expect(getDocumentAsync.mock.lastCall[0].type).not.toContain('.csv');
});

it('deletes the copy of a file that is refused', async () => {
  mockApi.readSheets.mockRejectedValue(new Error('Not UTF-8'));
  expect((await pick()).reading.failure.message).toBe('Not UTF-8');
});

it('refuses a file that is too large without uploading it', async () => {
  const { reading } = await pick(LIMITS.sheetBytes + 1);
  expect(reading.failure.message).toMatch(/larger than 20 MB/);
  expect(mockApi.readSheets).not.toHaveBeenCalled();
});

it('does nothing when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  const { result } = renderHook(useSheetSource);
  await act(async () => result.current.chooseFile());
  expect(result.current.reading).toEqual({ phase: 'empty' });
});
