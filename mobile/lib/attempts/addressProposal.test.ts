import { expect, it } from 'vitest';

import { isFarFromAll, proposeAddress } from './addressProposal';
import { JOB, north } from './testing/openForm';

const fixAt = (metres, accuracyM = 8) => ({
  lat: north(metres),
  lon: JOB.lon,
  accuracyM,
});
const pinned = (
  addressLine,
  metres,
  pinSource = 'point',
  status = 'toTry'
) => ({
  ...{ addressLine, pinSource, status },
  ...(pinSource ? fixAt(metres) : { lat: null, lon: null }),
});
const HOME = pinned('901 Bagby St', 0);
const WORK = pinned('12 Mill Rd', 4000);
const ZIP_WORK = pinned('12 Mill Rd', 30, 'zip');
const RULED_OUT = { ...WORK, status: 'ruledOut' };
const TYPED = pinned('5 Oak St', 0, null);
const seenAt = (...fix) => ({ ...TYPED, seenAt: fixAt(...fix) });

it.each([
  ['the only address, with no fix', [HOME], null, HOME],
  ['the only address, however far', [RULED_OUT], fixAt(90_000), RULED_OUT],
  [
    'an unsent address where it was typed',
    [HOME, seenAt(900)],
    fixAt(900),
    seenAt(900),
  ],
  ['the nearest', [HOME, WORK], fixAt(3950), WORK],
  ['the clearly nearer of two far ones', [HOME, WORK], fixAt(1000), HOME],
  ['an exact pin over a nearer ZIP centre', [ZIP_WORK, HOME], fixAt(30), HOME],
  ['an exact pin over an address with none', [HOME, TYPED], fixAt(30), HOME],
  [
    'a ruled-out address that the fix is at',
    [HOME, RULED_OUT],
    fixAt(4000),
    RULED_OUT,
  ],
  [
    'a ZIP centre when the other is in another city',
    [ZIP_WORK, pinned('1 Elm St', 300_000, 'zip')],
    fixAt(900),
    ZIP_WORK,
  ],
])('proposes %s', (_, addresses, fix, address) => {
  expect(proposeAddress(addresses, fix)).toMatchObject({
    address,
    doubt: null,
  });
});

it.each([
  ['with no fix', [HOME, WORK], null, 'noFix'],
  [
    'between two units',
    [HOME, pinned('901 Bagby St #2', 12)],
    fixAt(0),
    'equallyNear',
  ],
  [
    'at an unsent address next door',
    [HOME, seenAt(40)],
    fixAt(20),
    'equallyNear',
  ],
  [
    'if a poor fix placed an unsent address',
    [HOME, seenAt(900, 300)],
    fixAt(900),
    'roughPin',
  ],
  ['halfway between two', [HOME, WORK], fixAt(1900), 'equallyNear'],
  ['with a fix too poor to tell', [HOME, WORK], fixAt(0, 2500), 'equallyNear'],
  [
    'between ZIP centres',
    [ZIP_WORK, pinned('1 Elm St', 6000, 'zip')],
    fixAt(0),
    'roughPin',
  ],
  ['away from the one exact pin', [HOME, ZIP_WORK], fixAt(-900), 'roughPin'],
  [
    'away from the pin, when another has none',
    [HOME, TYPED],
    fixAt(900),
    'roughPin',
  ],
  [
    'when another unit has no pin',
    [HOME, pinned('901 N Bagby Street #2', 0, null)],
    fixAt(0),
    'roughPin',
  ],
  [
    'when a ruled-out address is merely the nearest',
    [HOME, RULED_OUT],
    fixAt(5000),
    'ruledOut',
  ],
])('asks %s', (_, addresses, fix, doubt) => {
  expect(proposeAddress(addresses, fix).doubt).toBe(doubt);
});

it('calls a fix far only when no error of its own or of a pin could explain it', () => {
  expect(isFarFromAll([HOME, WORK, TYPED], fixAt(500))).toBe(true);
  expect(isFarFromAll([HOME, WORK], fixAt(3900))).toBe(false);
  expect(isFarFromAll([HOME], fixAt(500, 400))).toBe(false);
  expect(isFarFromAll([ZIP_WORK], fixAt(3000))).toBe(false);
});
