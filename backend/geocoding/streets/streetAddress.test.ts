import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  houseKey,
  isSameLine,
  readHouse,
  readStreet,
  splitAddressLine,
  streetKey,
} from './streetAddress';
import { SHORT_SPELLINGS } from './streetWords';

function keyOf(line: string) {
  const parts = splitAddressLine(line);
  return (
    parts &&
    `${houseKey(readHouse(parts.house))}|${streetKey(readStreet(parts.street))}`
  );
}

describe('an address line', () => {
  it.each([
    ['100 N Main St', ' 100  north MAIN street. '],
    ['100 N Main St', '100 N. Main St., Apt. 4B'],
    ['100 N Main St', '100 N Main St Apt 4'],
    ['100 N Main St', '100 N Main St#E'],
    ['100 N Main St', '100 N Main St Unit E'],
    ['100 N Main St', '100 N Main St Bldg 2 Suite 300'],
    ['100 N Main St', '100 N Main St 2nd Floor'],
    ['100 N Main St', '100 N Main St 4B'],
    ['100 N Main St', '100 N Main St (gate code 4411)'],
    ['100 N Main St', 'Apt 4, 100 N Main St'],
    ['100 N Main St', 'Suite 300 100 N Main St'],
    ['100 N Main St', 'Acme Corp, 100, N Main St, Houston, TX 77002'],
    ['300 E St NW', '300 E Street, N.W.'],
    ['300 E St NW', '300 E St North West'],
    ['221B Baker St', '221-b Baker Street'],
    ['12 1/2 Main St', '12½ Main Street'],
    ['37-12 82nd St', '37-12 82 STREET'],
    ['W156N11500 Pilgrim Rd', 'W156 N11500 Pilgrim Road'],
    ['5 5th Ave', '5 Fifth Avenue'],
    ['9 Cañon Dr', '9 CANON DRIVE'],
    ["9 St. John's Pl", '9 Saint Johns Place'],
    ['9 Castle Mtn Rd', '9 Castle Mountain Road'],
    ['9 Space Center Blvd', '9 Space Center Boulevard Ste 2'],
    ['9 East Freeway', '9 E. Fwy'],
    ['9 West Loop S', '9 W Loop South'],
    ['9 US Hwy 12 E', '9 U.S. Highway #12 East'],
    ['9 US Hwy 12', '9 US-12'],
    ['9 I- 10', '9 Interstate 10'],
    ['9 Co Rd 58', '9 CR 58'],
    ['9 FM 1960 Rd W', '9 Farm to Market Road 1960 West'],
  ])('%j is also %j', (one, other) => {
    expect(keyOf(one)).toBeDefined();
    expect(keyOf(other)).toBe(keyOf(one));
  });

  it.each([
    ['100 N Main St', '100 S Main St'],
    ['100 N Main St', '100 Main St'],
    ['100 Main St', '100 Main Ave'],
    ['100 Main St', '100 Main St, NW'],
    ['100 E St', '100 East St'],
    ['100 Avenue N', '100 Avenue North'],
    ['100 Bay St', '100 Bayou St'],
    ['100 Brook St', '100 Brooks St'],
    ['100 Ranch Rd', '100 Ranch Rd 620'],
    ['100 US Hwy 12', '100 State Hwy 12'],
    ['100 Wood Ln', '100 Wood Lot Ln'],
    ['100 Avenue N', '100 Avenue N 1/2'],
    ['12 Main St', '12 1/2 Main St'],
    ['37-12 82nd St', '12 82nd St'],
  ])('%j is not %j', (one, other) => {
    expect(keyOf(other)).not.toBe(keyOf(one));
  });

  it.each([
    'PO Box 12',
    'Main St',
    'Main St & 5th Ave',
    '100 Main St, 200 Oak St',
    '100',
  ])('%j names no one door', (line) => {
    expect(splitAddressLine(line)).toBeUndefined();
  });
});

describe('an edited line', () => {
  it.each([
    ['100 North Main Street Apt 4', '100 N. Main St, Apt 4'],
    ['100 Ma\u200bin St', '100 Main St'],
  ])('%j is the same door as %j', (one, other) => {
    expect(isSameLine(one, other)).toBe(true);
  });

  it.each([
    ['100 Main St Upper', '100 Main St Lower'],
    ['100 Main St 4A', '100 Main St 4B'],
    ['100-102 Main St', '100 Main St'],
    ['0230 SW Gaines St', '230 SW Gaines St'],
  ])(
    '%j is another door than %j, though they may share a pin',
    (one, other) => {
      expect(isSameLine(one, other)).toBe(false);
    }
  );
});

// A change here needs a migration of the streets that are already imported.
it('shortens every word as stored street keys have it', () => {
  const pairs = [...SHORT_SPELLINGS]
    .filter(([word, short]) => word !== short)
    .map((pair) => pair.join(' '))
    .sort();
  expect([pairs.length, hash('sha256', pairs.join('\n'))]).toEqual([
    366,
    '6ca037e80868f567fcc3ae27536470627081aa0ecdd0a88ea3f7c37c422aa7b4',
  ]);
});
