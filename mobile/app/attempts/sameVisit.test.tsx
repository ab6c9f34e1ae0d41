import { screen } from '@testing-library/react-native';

import {
  ANA,
  JOSE,
  bodiesOn,
  jobsWithDrafts,
} from '@/lib/attempts/testing/openDoor';

import {
  JOB,
  choose,
  control,
  isFormOpen,
  openAgain,
  openScreenAmong,
  press,
  resetDevice,
  standAt,
} from './testing/openScreen';

afterEach(() => jest.restoreAllMocks());

it('opens each job’s form in turn, and keeps one that is left as a draft', async () => {
  resetDevice();
  const { phone } = await openScreenAmong([JOSE, ANA], { minPhotos: 0 });
  await standAt(0);
  await press(/^Also for 2 other jobs/, 'checkbox');
  await choose('Served personally');
  await press('Save, then the next job');

  expect(control('The same visit, for Ana Ruiz', 'heading')).toBeOnTheScreen();
  expect(screen.getByText('1 more job after this one')).toBeOnTheScreen();
  // The second tap of a double tap lands on this form.
  await press('Save');
  expect(bodiesOn(phone, ANA)).toEqual([]);
  await press('Leave this job out');
  await press('Leave out');

  expect(
    screen.getByText('The same visit, for Jose Alvarez')
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Also for/)).toBeNull();
  await press('Back');
  expect(isFormOpen()).toBe(false);
  expect(jobsWithDrafts(phone)).toEqual([JOSE.id]);

  await openAgain({ jobId: JOSE.id });
  for (const name of ['Resume', 'Substitute: Maria Alvarez', 'Save']) {
    await press(name);
  }
  expect(isFormOpen()).toBe(false);
  expect([JOB, JOSE, ANA].map((job) => bodiesOn(phone, job))).toMatchObject([
    [{ outcome: 'personal' }],
    [{ outcome: 'substitute', personServed: 'Maria Alvarez' }],
    [],
  ]);
});
