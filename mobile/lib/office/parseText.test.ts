import { describe, expect, it } from 'vitest';

import { METERS, PHOTOS, YEARS, parseLines, parseNumber } from './parseText';

describe('parseNumber', () => {
  it.each([
    ['200', 200],
    [' 200 m', 200],
    ['200M', 200],
    ['200 Meters.', 200],
    ['1,000', 1000],
    ['1 000 m', 1000],
    ['1\u00a0000', 1000],
    ['２００', 200],
    ['200.0', 200],
    ['1.5 km', 1500],
    ['2.01km', 2010],
    ['0', 0],
    ['', null],
    ['  ', null],
  ])('reads %j as %j meters', (typed, meters) => {
    expect(parseNumber(typed, METERS)).toBe(meters);
  });

  it.each([
    '1,5',
    '1.000',
    '0,200',
    '10 20',
    '500 ft',
    '1 mile',
    '-5',
    '1e3',
    '0x10',
    'm',
    '100-200',
  ])('does not guess at %j', (typed) => {
    expect(parseNumber(typed, METERS)).toBeNaN();
  });

  it('takes only the unit that the field is in', () => {
    expect(parseNumber('2 photos', PHOTOS)).toBe(2);
    expect(parseNumber('18+', YEARS)).toBe(18);
    expect(parseNumber('16 years old', YEARS)).toBe(16);
    expect(parseNumber('2 m', PHOTOS)).toBeNaN();
  });
});

describe('parseLines', () => {
  it('drops blank lines, padding and bullets', () => {
    expect(
      parseLines(' Summons \r\n\r\n• Complaint\r- Exhibit A\n-\n')
    ).toEqual(['Summons', 'Complaint', 'Exhibit A']);
  });

  it('drops the numbers of a list, and not those of a title', () => {
    expect(
      parseLines('1. Summons\n2)\tOrder\n(3) Notice\n30 Day Notice\n1.5 Form')
    ).toEqual(['Summons', 'Order', 'Notice', '30 Day Notice', '1.5 Form']);
  });

  it('keeps a quantity', () => {
    expect(parseLines('Summons\n(2) Subpoenas')).toEqual([
      'Summons',
      '(2) Subpoenas',
    ]);
  });

  it('leaves the punctuation of a title alone', () => {
    const title = '*Amended* Petition, Exhibits A-C; Order';
    expect(parseLines(title)).toEqual([title]);
  });
});
