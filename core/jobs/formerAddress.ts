// An edit may mend an address's spelling, or put another house in its place. A
// doubtful case counts as another house: too few visits only bring a warning.
import { type Point, distanceBetween } from '../geography/distance';
import type { Address, JobAddress, Pin } from './address';
import { type JobAddresses, addressesOf } from './addresses';
import { isStreetWord, keysOf } from './door';
import { sameWords } from './sameAddress';

/** A fix this near to a pin is at that building. */
const AT_THE_PIN_M = 50;
/** No driveway or rough pin explains this much. */
const ELSEWHERE_M = 300;
/** GPS cannot tell apart the houses of one block. */
const BLOCK_NUMBERS = 100;
const MISTYPED_LETTERS = 2;

function isWithinEdits(edits: number, a: string, b: string): boolean {
  if (a === b) return true;
  if (edits === 0) return false;
  if (a[0] === b[0]) return isWithinEdits(edits, a.slice(1), b.slice(1));
  return (
    isWithinEdits(edits - 1, a.slice(1), b.slice(1)) ||
    isWithinEdits(edits - 1, a.slice(1), b) ||
    isWithinEdits(edits - 1, a, b.slice(1))
  );
}

function partsOf(address: Address) {
  const { street, unit } = keysOf(address);
  const isNumber = (word: string) => /\d/.test(word);
  const isMark = (word: string) => isStreetWord(word) || word.length === 1;
  const words = street.filter((word) => !isNumber(word));
  return {
    unit,
    house: street[0] ?? '',
    numbers: street
      .filter(isNumber)
      .map((word) => word.replace(/(st|nd|rd|th)$/, ''))
      .join(),
    /** Such as N, Ave and the B of Avenue B. Another one names another street. */
    marks: words.filter(isMark),
    name: words.filter((word) => !isMark(word)).join(''),
  };
}

function isMisspelling(old: Address, now: Address) {
  const [a, b] = [partsOf(old), partsOf(now)];
  const isSameTown =
    sameWords(old.city, now.city) ||
    old.postcode.slice(0, 5) === now.postcode.slice(0, 5);
  return (
    isSameTown &&
    sameWords(old.state, now.state) &&
    a.numbers === b.numbers &&
    (a.marks.every((mark) => b.marks.includes(mark)) ||
      b.marks.every((mark) => a.marks.includes(mark))) &&
    // A mistyped "Street" passes for part of the name.
    (isWithinEdits(MISTYPED_LETTERS, a.name, b.name) ||
      isWithinEdits(MISTYPED_LETTERS, old.addressLine, now.addressLine))
  );
}

const areNeighbors = (a: string, b: string) =>
  a !== b && Math.abs(parseInt(a) - parseInt(b)) <= BLOCK_NUMBERS;

const ifExact = (pin: Pin) => (pin.pinSource === 'zip' ? null : pin);

type PinnedAddress = Address & { pin: Pin };

function isSameDoor(old: PinnedAddress, fix: Point | null, now: JobAddress) {
  const [a, b] = [partsOf(old), partsOf(now)];
  if (a.unit !== b.unit) return false;
  const oldPin = ifExact(old.pin);
  const stoodAt = fix ?? oldPin;
  if (!stoodAt || !ifExact(now)) return isMisspelling(old, now);
  const fromNew = distanceBetween(stoodAt, now);
  const fromOld = oldPin && distanceBetween(stoodAt, oldPin);
  if (isMisspelling(old, now)) return fromNew <= (fromOld ?? 0) + ELSEWHERE_M;
  // The words were wrong, but the server may have found the right house anyway.
  return (
    fromNew <= AT_THE_PIN_M &&
    fromNew < (fromOld ?? Infinity) &&
    !areNeighbors(a.house, b.house)
  );
}

/** The job's address that is the door visited, under words that it no longer has. */
export const findMendedAddress = (
  job: JobAddresses,
  old: PinnedAddress,
  fix: Point | null = null
) => addressesOf(job).find((now) => isSameDoor(old, fix, now));
