import { describe, expect, it } from 'vitest';

import { HOME, WORK, jobAtHomeAndWork } from '../testing/jobs';
import { withHazard } from './hazard';
import { progressOf } from './progress';

const attempt = (change = {}) => ({
  id: 'one',
  outcome: 'nonservice',
  isWrongAddress: false,
  attemptedAt: '2027-01-29T23:30:00.000-06:00',
  address: HOME,
  mailWithinDays: null,
  ...change,
});
const service = (change = {}) => attempt({ outcome: 'substitute', ...change });

const progressWith = (standingAttempts, change = {}) =>
  progressOf(
    jobAtHomeAndWork({
      decision: 'open',
      lastMailedOn: null,
      standingAttempts,
      ...change,
    })
  );

it.each([
  ['open', [attempt()], 'open'],
  ['open', [attempt(), service()], 'served'],
  ['open', [service({ isSetAside: true })], 'open'],
  ['open', [service({ isSetAside: true }), service()], 'served'],
  ['nonserved', [attempt()], 'nonserved'],
  ['nonserved', [service()], 'served'],
  ['cancelled', [service()], 'cancelled'],
])(
  'works out the status from the decision %s (%#)',
  (decision, made, status) => {
    expect(progressWith(made, { decision }).status).toBe(status);
  }
);

describe('visits', () => {
  it('leave out services, wrong addresses and addresses that are ruled out', () => {
    const made = [
      attempt({ id: 'at work', address: WORK }),
      attempt({ id: 'at home' }),
      attempt({ id: 'wrong', address: WORK, isWrongAddress: true }),
      service({ address: WORK }),
    ];
    expect(progressWith(made, { isRuledOut: true })).toMatchObject({
      attemptCount: 4,
      visits: [{ ref: 'at work', addressId: WORK.id, addressKind: 'work' }],
    });
  });

  it('take the kind that the office now gives their address', () => {
    const { visits } = progressWith([attempt()], { addressKind: 'work' });
    expect(visits).toMatchObject([{ addressId: null, addressKind: 'work' }]);
  });

  it('leave out one whose address was replaced, but not one typed at the door', () => {
    const moved = { addressLine: '5 Elm St', addressKind: 'work' };
    const typed = attempt({ id: 'typed' });
    const pin = { lat: 29.76, lon: -95.37, pinSource: 'zip' };
    const replaced = attempt({ address: { ...typed.address, pin } });
    expect(progressWith([typed, replaced], moved).visits).toMatchObject([
      { ref: 'typed', addressId: undefined, addressKind: 'home' },
    ]);
  });
});

describe('a mailing', () => {
  const dueDate = (change) =>
    progressWith([service({ mailWithinDays: 20 })], change).mailingDueDate;

  it('is due counting from the day at the door', () => {
    expect(dueDate()).toBe('2027-02-18');
  });

  it('counts only from the day of the service', () => {
    expect(dueDate({ lastMailedOn: '2027-01-28' })).toBe('2027-02-18');
    expect(dueDate({ lastMailedOn: '2027-01-29' })).toBeNull();
  });

  it('is not due on a cancelled job', () => {
    expect(dueDate({ decision: 'cancelled' })).toBeNull();
  });
});

it('adds each reported hazard once, on a line of its own', () => {
  const reports = [' Dog\nloose ', null, 'dog loose!', 'Armed', ' '];
  expect(reports.reduce(withHazard, '')).toBe('Dog loose\nArmed');
});

it('loses no hazard for having no words', () => {
  expect(['🔫', '🐕', '🔫'].reduce(withHazard, 'Step\n\nWasps')).toBe(
    'Step\n\nWasps\n🔫\n🐕'
  );
});
