import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { SERVER, aJob } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

import '@/translation';

import { RootNavigator } from '../RootNavigator';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Real ones would outlive the tests, as the query cache's clean-up does.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
});
afterAll(() => jest.useRealTimers());

const press = async (name) => {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(settle);
};

const settleFirstPage = (event) =>
  fireEvent(screen.getByLabelText('Page 1 of 1'), event, { nativeEvent: {} });

const JOB = aJob({ hasAttempts: true });
const PLACE = { county: 'Harris County', state: 'TX' };
const TITLE = 'Return of Service';
const READY = {
  ...{ jobId: JOB.id, userId: SERVER.id, kind: 'service' },
  ...{ userName: SERVER.name, title: TITLE, state: 'ready', isAwaited: true },
  ...{ missing: [], changes: [], notices: [], versions: [] },
  draft: {
    contentHash: 'read',
    document: {
      ...{ title: TITLE, caption: {}, opening: '', signer: [], exhibits: [] },
      paragraphs: [{ text: 'I served the papers.' }],
      closing: 'I declare that this is true.',
    },
    missing: [],
    flagged: [{ attemptId: 'a1', when: 'Monday', flags: ['tooFar'] }],
    place: PLACE,
    pdfUrl: '/api/draft',
    pageUrls: ['/api/pages/1'],
  },
};
const SIGNED = {
  ...{ id: 'p1', title: TITLE, userName: SERVER.name, place: PLACE },
  signedAt: '2025-03-03T10:00:00-06:00',
  zoneName: 'CST',
  pdfUrl: '/api/proofs/p1/pdf',
  fileName: 'return.pdf',
  pageUrls: ['/api/proofs/p1/pages/1'],
};

async function openProof(prepare?) {
  const phone = await signedInPhone({ jobs: [JOB] });
  await prepare?.(phone);
  const { api } = phone.session;
  jest.spyOn(api, 'listProofs').mockResolvedValue([READY]);
  jest.spyOn(api, 'listCounties').mockResolvedValue([PLACE.county]);
  const read = jest.spyOn(api, 'readProof').mockResolvedValue(READY);
  jest.spyOn(api, 'signProof').mockImplementation(async () => {
    // The signing must show even if the signal goes straight after it.
    read.mockRejectedValue(new Error('No signal'));
    return SIGNED;
  });
  render(
    <RuntimeProvider runtime={phone.runtime}>
      <RootNavigator />
    </RuntimeProvider>
  );
  await press(/Maria Alvarez/);
  await press(/^Proofs/);
  await press(/Return of Service/);
  return phone;
}

it('signs with a finger, shares the PDF, and keeps none of it past Lock', async () => {
  const phone = await openProof();
  expect(await screen.findByText('Far from the address')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  settleFirstPage('load');
  await press('Sign');
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 400 } },
  });
  await act(settle);
  act(() =>
    fireGestureHandler(getByGestureTestId('pen'), [
      { x: 40, y: 80 },
      { x: 200, y: 40 },
      { x: 360, y: 120 },
    ])
  );
  await press('Confirm and sign');
  expect(await screen.findByText('Signed, and at the office')).toBeTruthy();
  expect(phone.session.api.signProof.mock.calls).toEqual([
    [
      JOB.id,
      {
        id: expect.any(String),
        kind: 'service',
        contentHash: 'read',
        place: PLACE,
        strokes: [
          [
            [0.1, 0.5],
            [0.5, 0.25],
            [0.9, 0.75],
          ],
        ],
      },
    ],
  ]);

  jest.spyOn(File, 'createDownloadTask').mockImplementation((_, file) => ({
    downloadAsync: async () => file.write('%PDF-1.7'),
  }));
  await press('Share');
  expect(shareAsync.mock.lastCall[0]).toMatch(/\/return\.pdf$/);
  await act(async () => phone.auth.lock());
  expect(new Directory(Paths.cache, 'shared').exists).toBe(false);
});

it('gives the words to sign when their page does not load', async () => {
  await openProof();
  await screen.findByLabelText('Page 1 of 1');
  settleFirstPage('error');
  expect(await screen.findByText('1. I served the papers.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Sign' })).toBeEnabled();
});

it('offers no signing while an attempt on the job is still on the phone', async () => {
  const phone = await openProof(async (phone) => {
    await phone.setOffline();
    await phone.saveAttempt(JOB);
  });
  expect(
    await screen.findByText('An attempt on this job has not been sent')
  ).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Sign' })).toBeNull();

  await act(() => phone.setOffline(false));
  expect(await screen.findByRole('button', { name: 'Sign' })).toBeTruthy();
});
