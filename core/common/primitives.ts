import { number, setLocale, string } from 'yup';

import { LIMITS } from './limits';

// Messages are shown beside their field, so they do not name it. None repeats
// the value, which could be a password or a person's description.
setLocale({
  mixed: {
    required: 'Required',
    defined: 'Required',
    notNull: 'Required',
    oneOf: 'Must be one of: ${values}',
    notType: ({ type }: { type: string }) => `Must be of type ${type}`,
  },
  string: {
    min: 'Use at least ${min} characters',
    max: 'Use at most ${max} characters',
    email: 'Not an email address',
  },
  number: {
    min: 'Must be at least ${min}',
    max: 'Must be at most ${max}',
    integer: 'Must be a whole number',
  },
  array: { min: 'Give at least ${min}', max: 'Give at most ${max}' },
});

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DAY = /^[12]\d{3}-\d\d-\d\d$/;
const INSTANT =
  /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
// A database would reject NUL, and silently replace half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** A day that its month does not have rolls over into another month. */
function startsWithRealDay(text: string) {
  const [year = 0, month = 0, day = 0] = text
    .slice(0, 10)
    .split('-')
    .map(Number);
  return new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
}

const isRealDate = (pattern: RegExp) => (value?: string | null) =>
  value == null || (pattern.test(value) && startsWithRealDay(value));

export const id = () => string().matches(UUID, 'Must be a lower-case UUID');

export const sha256Hex = () =>
  string().matches(/^[0-9a-f]{64}$/, 'Must be a SHA-256 in lower-case hex');

/** A path from the origin only: the token is sent along to fetch it. */
export const apiPath = () =>
  string().matches(/^\/api\/[\w/?=&.-]+$/, 'Must be a path under /api');

export const text = (max: number = LIMITS.textLength) =>
  string()
    .max(max)
    .test(
      'storable',
      'Holds a NUL or a broken character',
      (value) => value == null || !UNSTORABLE.test(value)
    );

/** Text with something in it besides spaces. */
export const filledText = (max?: number) =>
  text(max).matches(/\S/, 'Required').required();

/** `YYYY-MM-DD`, with no time zone. */
export const calendarDay = () =>
  string().test('day', 'Must be a real date, as YYYY-MM-DD', isRealDate(DAY));

/** ISO 8601 with `Z` or an offset. */
export const instant = () =>
  string().test(
    'instant',
    'Must be a real date and time with a UTC offset',
    isRealDate(INSTANT)
  );

export const latitude = () => number().min(-90).max(90);
export const longitude = () => number().min(-180).max(180);

/** No two places on Earth are further apart than the upper bound. */
export const metres = () => number().min(0).max(20_100_000);
