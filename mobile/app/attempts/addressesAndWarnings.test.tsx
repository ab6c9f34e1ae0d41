import { Modal } from 'react-native';

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as inputModule from '@/components/ui/Input';
import { settle } from '@/testing/testPhone';

import {
  JOB,
  choose,
  control,
  openScreen,
  press,
  resetDevice,
  standAt,
  type,
} from './testing/openScreen';

beforeEach(resetDevice);
afterEach(() => jest.restoreAllMocks());

it('warns of a No at once, and saves it with a note and a confirmation', async () => {
  const { saved } = await openScreen({
    minPhotos: 0,
    appliesTo: 'substitute',
    mustBeYes: ['livesHere'],
  });
  await standAt(0);
  await choose('Substitute');
  await choose('No');
  expect(
    screen.getByText('“Lives at this address”: a No breaks the rule')
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Required to explain: A key answer was No')
  ).toBeOnTheScreen();

  await type('Notes', 'A house guest');
  await press('Save');
  await press('Confirm and save');
  expect(saved().flags).toEqual(['answeredNo']);
});

it('offers somewhere else in the distance question, and redraws no other field as it is typed', async () => {
  const drawn = jest.spyOn(inputModule, 'Input');
  const { saved } = await openScreen({
    minPhotos: 0,
    maxDistanceM: 200,
    requiredFields: ['doorColor'],
  });
  await standAt(900);
  await choose('Posted');
  await type('Door color', 'Red');
  await type('Notes', 'Her sister’s house');
  await press('Save');
  const question = within(screen.UNSAFE_getByType(Modal));
  fireEvent.press(question.getByRole('button', { name: 'Somewhere else' }));
  await act(settle);
  expect(screen.queryByText('Confirm and save')).toBeNull();

  drawn.mockClear();
  await type('Street address', '77 Elm St');
  expect([...new Set(drawn.mock.calls.map(([{ label }]) => label))]).toEqual([
    'Street address',
  ]);

  await type('City', 'Houston');
  await choose('Home');
  await press('Save');
  expect(saved()).toMatchObject({
    basis: { addressLine: '77 Elm St' },
    flags: [],
  });
});

it('suggests the job’s own address from another spelling of its street', async () => {
  await openScreen();
  await press(`Address: ${JOB.addressLine}`);
  await choose('Somewhere else');
  await type('Street address', '901 Bagby Street');
  await press('Use 901 Bagby St, Houston, TX 77002');
  expect(control(`Address: ${JOB.addressLine}`)).toBeOnTheScreen();
});

it('warns of a no-service day under the outcome, before any photo is taken', async () => {
  await openScreen({ noServiceDays: [0, 1, 2, 3, 4, 5, 6] });
  await standAt(0);
  await choose('Posted');
  const [first] = screen.getAllByText(/^Take photo$|can still save it/);
  expect(first).toHaveTextContent(/can still save it/);
});
