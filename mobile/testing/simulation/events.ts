import fc from 'fast-check';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const pickFrom = (items, pick) => items[pick % items.length];

/** How often each event is drawn. `Scenario` has a method for each. */
export const USER_ACTIONS = {
  record: 8,
  recordTogether: 3,
  edit: 4,
  remove: 3,
  amend: 3,
  retry: 1,
  sync: 2,
  foreground: 1,
  switchUser: 2,
};
const WEIGHTS = {
  ...USER_ACTIONS,
  coordinate: 2,
  changeAddress: 2,
  amendAtOffice: 3,
  toggleOffline: 2,
  toggleBackend: 1,
  breakRequest: 7,
  killSoon: 4,
  failWrites: 3,
  wipe: 1,
  setClock: 1,
  suspend: 3,
  addJob: 2,
  backUp: 1,
  restore: 3,
};
const PAUSES = [0, 0, 60, 170, 280, 2000, 20_000, 7 * MINUTE, 3 * DAY];

/** Runs that are drawn from these events only. */
export const eventsAmong = (names) =>
  fc.array(
    fc.record({
      name: fc.constantFrom(
        ...names.flatMap((name) => Array(WEIGHTS[name]).fill(name))
      ),
      pick: fc.nat(719),
      pause: fc.constantFrom(...PAUSES),
    }),
    { minLength: 1, maxLength: 24, size: 'max' }
  );

export const anyEvents = eventsAmong(Object.keys(WEIGHTS));
