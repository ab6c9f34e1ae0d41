import { Modal } from 'react-native';

import { act, screen, within } from '@testing-library/react-native';

import { north, workAt } from '@/lib/attempts/testing/openForm';
import { OTHER_SERVER } from '@/testing/fixtures';

import {
  JOB,
  choose,
  control,
  openAgain,
  openScreen,
  press,
  resetDevice,
  standAt,
  type,
} from './testing/openScreen';

const NEW_ADDRESS = { addressLine: '910 Bagby St' };
let phone, saved;

beforeEach(async () => {
  resetDevice();
  ({ phone, saved } = await openScreen({ minPhotos: 0, maxDistanceM: 100 }));
});
afterEach(() => jest.restoreAllMocks());

async function fillIn(metresAway = 0) {
  await standAt(metresAway);
  await choose('Posted');
  await type('Notes', 'Taped up');
}

/** The phone is online just long enough to hear of it. */
const changeAtTheOffice = (change) =>
  act(async () => {
    phone.backend.data.putJob({ ...JOB, version: 2, ...change });
    await phone.setOffline(false);
    await phone.session.synchronizer.refreshJobs();
    await phone.setOffline();
  });

it.each([
  ['This job was cancelled', { status: 'cancelled' }],
  ['This job has already been served', { status: 'served' }],
  [
    'This job is no longer assigned to you',
    { assignedUserId: OTHER_SERVER.id },
  ],
])('says "%s", and still saves', async (news, change) => {
  await fillIn();
  await changeAtTheOffice(change);
  expect(screen.getByText(news)).toBeOnTheScreen();
  await press('Save');
  expect(saved()).toMatchObject({ outcome: 'posted', notes: 'Taped up' });
});

it('asks at Save which address to record, and shows a new one before saving', async () => {
  await fillIn();
  await changeAtTheOffice(NEW_ADDRESS);
  await press('Save');
  await press('Use the new details');
  expect(saved()).toBeUndefined();
  await press('Save');
  expect(saved()).toMatchObject({ basis: NEW_ADDRESS, notes: 'Taped up' });
});

it('withdraws a question of Save’s when the address changes under it', async () => {
  await fillIn(400);
  await press('Save');
  expect(control('Confirm and save')).toBeOnTheScreen();
  await changeAtTheOffice({ ...NEW_ADDRESS, lat: north(400) });
  expect(screen.queryByText('Confirm and save')).toBeNull();

  for (const name of ['Save', 'Use the new details', 'Save']) await press(name);
  expect(saved()).toMatchObject({ basis: NEW_ADDRESS, flags: [] });
});

it.each(['Take photo', 'Save'])(
  'shows a cancellation in what %s has opened over the form',
  async (name) => {
    await fillIn(400);
    await press(name);
    await changeAtTheOffice({ status: 'cancelled' });
    const cover = within(screen.UNSAFE_getByType(Modal));
    expect(cover.getByText('This job was cancelled')).toBeOnTheScreen();
  }
);

it('shows a cancellation before a draft is resumed', async () => {
  await fillIn();
  await press('Back');
  await openAgain();
  await changeAtTheOffice({ status: 'cancelled' });
  expect(control('Resume')).toBeOnTheScreen();
  expect(screen.getByText('This job was cancelled')).toBeOnTheScreen();
});

it('remembers that the old address was kept', async () => {
  await fillIn();
  await changeAtTheOffice(NEW_ADDRESS);
  await press(/^This job has a new address/);
  await press('Keep the old details');
  expect(screen.queryByText('This job has a new address')).toBeNull();

  await press('Back');
  await openAgain();
  await press('Resume');
  await press('Save');
  expect(saved().basis.addressLine).toBe(JOB.addressLine);
});

it('makes no draft of an untouched form that takes the new address', async () => {
  await changeAtTheOffice(NEW_ADDRESS);
  await press(/^This job has a new address/);
  await press('Use the new details');
  expect(screen.getByText(/· 910 Bagby St$/)).toBeOnTheScreen();
  expect(phone.outbox.snapshot().drafts).toEqual([]);
});

it('tells an edit of a new address, and keeps its snapshot', async () => {
  await fillIn();
  await press('Save');
  await openAgain({ attemptId: saved().id });
  await changeAtTheOffice(NEW_ADDRESS);
  expect(control(/^This job has a new address/, 'status')).toBeOnTheScreen();
  await type('Notes', 'Taped to the gate');
  await press('Save');
  expect(saved()).toMatchObject({
    basis: { addressLine: JOB.addressLine },
    notes: 'Taped to the gate',
  });
});

it('says that the address was ruled out, and still saves', async () => {
  await fillIn();
  await changeAtTheOffice({ isRuledOut: true, otherAddresses: [workAt(4000)] });
  expect(
    control('The office has ruled out this address', 'alert')
  ).toBeOnTheScreen();
  await press('Save');
  expect(saved().basis.addressLine).toBe(JOB.addressLine);
});

it('shows a hazard that comes meanwhile beside Save, and at the top', async () => {
  await fillIn();
  await changeAtTheOffice({ hazard: 'Armed' });
  expect(control('New hazard: Armed', 'alert')).toBeOnTheScreen();
  expect(control('Hazard: Armed', 'alert')).toBeOnTheScreen();
});

describe('when the attempt’s address is removed', () => {
  beforeEach(async () => {
    const work = workAt(4000, { county: JOB.county });
    await changeAtTheOffice({ otherAddresses: [work] });
    await fillIn(4000);
    await changeAtTheOffice({ version: 3 });
    await press(/^This address was removed from the job/);
  });

  it('can still record it', async () => {
    for (const name of ['Keep the old details', 'Save']) await press(name);
    expect(saved()).toMatchObject({
      basis: { addressLine: '12 Mill Rd' },
      flags: [],
    });
  });

  it('can take the address that is left, with its own distance', async () => {
    for (const name of ['Use the new details', 'Save', 'Confirm and save'])
      await press(name);
    expect(saved()).toMatchObject({
      basis: { addressLine: JOB.addressLine },
      notes: 'Taped up',
      flags: ['tooFar'],
    });
  });
});
