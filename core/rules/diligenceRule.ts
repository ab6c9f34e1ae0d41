import { array, number, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { type VisitWindow, requiredVisits } from '../jobs/diligence';
import { canSpaceAroundClock } from './clockSpacing';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const READY_MADE_WINDOWS = {
  morning: { days: EVERY_DAY, from: '05:00', to: '12:00' },
  evening: { days: EVERY_DAY, from: '17:00', to: '24:00' },
  weekend: { days: [0, 6], from: '00:00', to: '24:00' },
} satisfies Record<string, VisitWindow>;

/** 0 is Sunday. */
export const weekdays = () =>
  array(number().integer().min(0).max(6).required()).max(7);

const timeOfDay = () =>
  string()
    .matches(
      /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/,
      'Must be a time from 00:00 to 24:00, as HH:mm'
    )
    .required();

const windowSchema = object({
  days: weekdays().min(1, 'Choose at least one day').required(),
  from: timeOfDay(),
  to: timeOfDay().test(
    'after',
    'Must be later than the start, on the same day',
    (to, { parent: { from } }) => !(typeof from === 'string' && to <= from)
  ),
});

const visitCount = () =>
  number().integer().min(1).max(LIMITS.diligenceVisits).nullable();

const partsSchema = object({
  visits: visitCount(),
  days: visitCount(),
  hoursApart: number().positive('Must be above 0').max(720).nullable(),
  clockHoursApart: number().positive('Must be above 0').max(12).nullable(),
  atHome: visitCount(),
  windows: array(windowSchema.required())
    .max(LIMITS.diligenceWindows)
    .nullable(),
});

export const diligenceSchema = partsSchema.test(
  'fitsInADay',
  (rule, { path, createError }) => {
    // This runs before the parts are checked, so they can be any JSON at all.
    if (!rule || !partsSchema.isValidSync(rule, { strict: true })) return true;
    if (canSpaceAroundClock(rule)) return true;
    const visits = requiredVisits(rule);
    const fitsWithoutWindows = visits * Number(rule.clockHoursApart) <= 24;
    return createError({
      path: [path, 'clockHoursApart'].filter(Boolean).join('.'),
      message: fitsWithoutWindows
        ? 'Visits in these windows cannot be this far apart in time of day'
        : `${visits} visits cannot all be this far apart in time of day`,
    });
  }
);
