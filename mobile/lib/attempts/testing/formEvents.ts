import fc from 'fast-check';

import { EXCEPTION_KINDS } from '@psf/core';

import { DAY, MINUTE } from '@/testing/simulation/events';

const OUTCOMES = ['personal', 'substitute', 'posted', 'nonservice'];
const PICKS = [0, 1, 2, 3, 4, 5];

/**
 * A list of `[name, value]`. `FormRun` has a method for each name. A row of the
 * table gives how often it is drawn, and the values that it can take.
 */
const eventsFrom = (table, maxLength) =>
  fc.array(
    fc.oneof(
      ...Object.entries(table).map(([name, [weight, values = [0]]]) => ({
        weight,
        arbitrary: fc.tuple(fc.constant(name), fc.constantFrom(...values)),
      }))
    ),
    { maxLength, size: 'max' }
  );

const ORDINARY_TAPS = {
  chooseOutcome: [4, OUTCOMES],
  typeAnswer: [4, PICKS],
  takePhoto: [6],
  removePhoto: [2, PICKS],
  refresh: [3],
};

export const anyEvents = eventsFrom(
  {
    ...ORDINARY_TAPS,
    toggleException: [2, EXCEPTION_KINDS],
    pickAddress: [2, PICKS],
    typeAddress: [1, PICKS],
    servePerson: [1],
    reportHazard: [1],
    typeMinutesAgo: [1, [0, 5, 45, 1440, -60]],
    killAndResume: [2, [false, true]],
    pressSave: [3],
    askWhichVisit: [1],
    answerQuestion: [4, PICKS],
    finish: [1, PICKS],
    abandonEdit: [1],
    read: [6, [5, 5, 30, 150, 1500]],
    readMocked: [1],
    readInvalid: [1],
    moveTo: [5, [0, 0, 60, 130, 500, 1500, 4000, 4000]],
    moveUnseenTo: [2, [0, 130, 500, 4000]],
    wait: [6, [5000, 31_000, 31_000, 70_000, 6 * MINUTE, 11 * MINUTE, 2 * DAY]],
    setClockError: [1, [0, -400 * DAY, -8 * MINUTE, 60 * MINUTE]],
  },
  30
);

/** At most 10 minutes in all, within 60 m of the door. */
export const ordinaryEvents = eventsFrom(
  {
    ...ORDINARY_TAPS,
    killAndResume: [1, [true]],
    read: [4, [5, 150, 1500]],
    readInvalid: [1],
    moveTo: [3, [0, 30, 60]],
    wait: [5, [5000, 31_000]],
  },
  18
);

const ruleAsking = (fields) =>
  fc.record({
    minPhotos: fc.constantFrom(0, 1, 2),
    maxAccuracyM: fc.constantFrom(100, 20),
    maxDistanceM: fc.constantFrom(null, 200),
    noServiceDays: fc.constantFrom([], [0]),
    requiredFields: fc.subarray(fields),
    exceptions: fc.subarray([...EXCEPTION_KINDS]),
  });

export const anySetting = fc.record({
  rule: ruleAsking(['description', 'Gate code?']),
  // A second address, in another county and time zone even when it is next door.
  work: fc.option(
    fc.record({
      rule: ruleAsking(['description', 'Which dock?']),
      pin: fc.constantFrom(
        { source: 'point', metres: 4000 },
        { source: 'point', metres: 4000 },
        { source: 'point', metres: 20 },
        { source: 'zip', metres: 4000 }
      ),
    }),
    { freq: 2 }
  ),
  hasUnsent: fc.constantFrom(false, false, false, true),
  isNameRight: fc.boolean(),
  pin: fc.constantFrom(
    { source: 'point', metres: 0 },
    { source: 'range', metres: 90 },
    { source: 'zip', metres: 1400 }
  ),
  phoneZone: fc.constantFrom('America/Chicago', 'America/Los_Angeles'),
  // A Monday, the last minutes of a Saturday, and the last before summer time.
  openedAt: fc.constantFrom(
    '2027-01-04T10:00-06:00',
    '2027-01-09T23:55-06:00',
    '2027-03-14T01:55-06:00'
  ),
});
