import { act, screen } from '@testing-library/react-native';

import { settle } from '@/testing/testPhone';

import {
  JOB,
  choose,
  openAgain,
  openScreen,
  press,
  resetDevice,
  standAt,
  type,
} from './testing/openScreen';

let phone, saved;

// Each test starts on a form that is ready to save, with a photo and a note.
beforeEach(async () => {
  resetDevice();
  ({ phone, saved } = await openScreen());
  await standAt(0);
  await choose('Posted');
  await press('Take photo');
  await press('Shutter');
  await type('Notes', 'Taped up');
});
afterEach(() => jest.restoreAllMocks());

const fileCount = () => phone.device.files.values.size;

async function leaveAndReturn() {
  await press('Back');
  await openAgain();
}

it('asks before it discards a draft, and says what is lost', async () => {
  await leaveAndReturn();
  await press('Discard');
  expect(screen.getByText(/^Its photo and what you entered/)).toBeOnTheScreen();
  await press('Cancel');
  expect([phone.outbox.snapshot().drafts.length, fileCount()]).toEqual([1, 1]);

  await press('Discard');
  await press('Discard draft');
  expect([phone.outbox.snapshot().drafts.length, fileCount()]).toEqual([0, 0]);
});

it.each([
  ['Use the new details', '910 Bagby St'],
  ['Keep the old details', JOB.addressLine],
])('asks once about a corrected address: %s', async (answer, addressLine) => {
  phone.backend.data.putJob({
    ...JOB,
    addressLine: '910 Bagby St',
    version: 2,
  });
  await act(async () => {
    await phone.setOffline(false);
    await phone.session.synchronizer.run();
  });
  await leaveAndReturn();
  await press('Resume');
  expect(screen.getByText(/^910 Bagby St/)).toBeOnTheScreen();
  await press(answer);

  await leaveAndReturn();
  await press('Resume');
  await press('Save');
  expect(saved()).toMatchObject({
    basis: { addressLine },
    notes: 'Taped up',
    photoIds: [expect.any(String)],
  });
});

describe('an edit', () => {
  const storedEdit = () => phone.userStore.queue.unsent()[0].upload.unsavedEdit;
  beforeEach(() => press('Save'));

  it('is stored from its first input, for as long as it differs', async () => {
    await openAgain({ attemptId: saved().id });
    await standAt(900);
    expect(storedEdit()).toBeNull();
    await type('Notes', 'Taped to the gate');
    expect(storedEdit().answers).toMatchObject([
      { value: 'Taped to the gate' },
    ]);
    await type('Notes', 'Taped up');
    expect(storedEdit()).toBeNull();
  });

  it('is resumed, and then not left without a question', async () => {
    const { outbox } = phone;
    const form = await outbox.beginEdit(saved().id);
    const answers = [{ field: 'notes', value: 'Taped to the ga' }];
    await outbox.keepEdit({ ...form, answers });
    await outbox.endEdit(form.id);

    await openAgain({ attemptId: form.id });
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(answers[0].value);
    await press('Back');
    await press('Discard');
    await act(settle);
    expect([storedEdit(), saved().notes]).toEqual([null, 'Taped up']);
  });
});
