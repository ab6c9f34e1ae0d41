import { describe, expect, it } from 'vitest';

import { chooseLayout } from './columns';
import { HOUSTON, asRows } from './testing/importOffice';

const layoutOf = (table: string[][], earlier = []) =>
  chooseLayout({ rows: asRows(table) }, earlier);
const guess = (...headings: string[]) => layoutOf([headings]).columns;

describe('guessing columns', () => {
  it.each([
    ['CAUSE NO.', 'caseNumber'],
    ['Index#', 'caseNumber'],
    ['case_num', 'caseNumber'],
    ['Our File #', 'clientReference'],
    ['Person to be Served', 'recipientName'],
    ["Tenant's Name", 'recipientName'],
    ['DebtorLastName', 'lastName'],
    ['ADDR1', 'address'],
    ['Apt #', 'unit'],
    ['City, State, ZIP', 'city'],
    ['Zipcode', 'postcode'],
    ['Serve By', 'dueDate'],
    ['Plaintiff Address', null],
    ['Attorney Name', null],
    ['Court Date', null],
    ['Balance Due', null],
    ['constructor', null],
  ])('takes "%s" for %s', (heading, field) => {
    expect(guess(heading, 'Hazard', 'Rush')[0]).toBe(field);
  });

  it('prefers the service address, with the city that follows it', () => {
    expect(guess('Mailing Address', 'City', 'Service Address', 'City')).toEqual(
      [...[null, null], ...['address', 'city']]
    );
  });

  it('joins a second line to the first', () => {
    expect(guess('Name', 'Address 1', 'Address 2')).toEqual([
      'recipientName',
      'address',
      'address',
    ]);
  });
});

describe('the row of headings', () => {
  it('is found below a title that has a known word', () => {
    const table = [
      ['Court', 'March'],
      ['Name', 'Address'],
      ['Ana', HOUSTON],
    ];
    expect(layoutOf(table).headingRow).toBe(2);
  });

  it('is the row above the jobs if no heading is known', () => {
    const table = [['Report'], ['DBTR_NM', 'LOC'], ['Ana', HOUSTON]];
    expect(layoutOf(table).headingRow).toBe(2);
  });

  it('is none if the sheet starts with its jobs', () => {
    expect(layoutOf([['Ana', HOUSTON]])).toMatchObject({
      headingRow: null,
      headings: ['', ''],
    });
  });
});

describe('a client’s earlier columns', () => {
  const earlier = [
    {
      headings: ['Who', 'Notes', 'Where'],
      columns: ['recipientName', null, 'address'],
    },
  ];

  it('are followed by heading, and new ones guessed unless their field is taken', () => {
    const layout = layoutOf(
      [['WHERE', 'Name', 'Notes', 'Who', 'Due']],
      earlier
    );
    expect(layout).toMatchObject({
      isRemembered: true,
      columns: ['address', null, null, 'recipientName', 'dueDate'],
    });
  });

  it('are not followed in another kind of sheet', () => {
    expect(layoutOf([['Name', 'Address', 'Notes']], earlier)).toMatchObject({
      isRemembered: false,
      columns: ['recipientName', 'address', 'instructions'],
    });
  });
});
