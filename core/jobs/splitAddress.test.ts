import { expect, it } from 'vitest';

import { isUnknownTown, splitAddress } from './splitAddress';

const partsOf = (typed, towns?) => {
  const address = splitAddress(typed, towns && (() => towns));
  return address?.city ? Object.values(address).join('|') : address;
};

it.each([
  ['1001 Preston St, Houston, TX 77002', '1001 Preston St|Houston|TX|77002'],
  ['1001 preston st,houston,tx,77002', '1001 preston st|houston|TX|77002'],
  [
    ' 1 Elm St,\r\nApt 4\r\n\r\nWaco  Texas\u00a076701-1234 ',
    '1 Elm St, Apt 4|Waco|TX|76701-1234',
  ],
  ['1 Elm St, Waco, TX 76701, USA', '1 Elm St|Waco|TX|76701'],
  ['1 Elm St\nWaco TX 76701\nUnited States', '1 Elm St|Waco|TX|76701'],
  ['1 Elm St, Wheeling, West Virginia 26003', '1 Elm St|Wheeling|WV|26003'],
  ['300 E St NW, Washington, D.C. 20001', '300 E St NW|Washington|DC|20001'],
  [
    '1 Elm St, Houston, Harris County, Texas 77002',
    '1 Elm St|Houston|TX|77002',
  ],
  ['1 Elm St, Ste. Genevieve, MO 63670', '1 Elm St|Ste. Genevieve|MO|63670'],
  ['9 Calle Niño, Cañon City, CO', '9 Calle Niño|Cañon City|CO|'],
  ['1 Elm St, Waco, Tex. 767011234', '1 Elm St|Waco|TX|76701-1234'],
  ['1 Elm St, Waco TX, TX 76701', '1 Elm St|Waco|TX|76701'],
  ['1 Wall St, New York, NY 10005', '1 Wall St|New York|NY|10005'],
  ['1 Elm St, Allston, MA 2134', '1 Elm St|Allston|MA|02134'],
  ['1 Elm St, Front Royal, VA 22630', '1 Elm St|Front Royal|VA|22630'],
  ['1 Elm St, The Woodlands, TX 77380', '1 Elm St|The Woodlands|TX|77380'],
  [
    '\u202a1 E\u00adlm St,\u200b Waco,\u00a0T\u2060X 767\u200b01\u202c',
    '1 Elm St|Waco|TX|76701',
  ],
  ['PSC 3 Box 12, APO, AE 09012', 'PSC 3 Box 12|APO|AE|09012'],
  ['1001 Preston St Houston, TX 77002', '1001 Preston St|Houston|TX|77002'],
  [
    '901 Bagby St Apt 4 Houston TX 77002',
    '901 Bagby St Apt 4|Houston|TX|77002',
  ],
  ['12 Oak St, Apt B Houston, TX', '12 Oak St, Apt B|Houston|TX|'],
  ['1 Elm St, Ste B Waco, TX 76701', '1 Elm St, Ste B|Waco|TX|76701'],
  ['1 Elm St, #B San Angelo TX 76901', '1 Elm St, #B|San Angelo|TX|76901'],
  ['1 Elm St Rear Waco TX 76701', '1 Elm St Rear|Waco|TX|76701'],
  ['300 E St NW Washington DC 20001', '300 E St NW|Washington|DC|20001'],
])('splits %j', (typed, parts) => {
  expect(partsOf(typed)).toBe(parts);
});

it.each([
  '',
  '12 Oak Ct',
  '400 N Washington',
  'Tower B, Peachtree St NE',
  '12 Oak St, Apt 4, Fl',
  'PO Box 77002',
  '300 E St, NE',
  '12 Oak Ct 1204',
  '1 Plant Rd, Unit 10234',
])('takes %j for a street', (typed) => {
  expect(splitAddress(typed)).toBeNull();
});

it.each([
  '1 Elm St, Harris County, TX 77002',
  '12 Oak St, Rear, TX 77002',
  '12 Oak St, Oak Place Apartments, TX 77002',
  '12 Oak St, Upper Level, TX 77002',
  '12 Oak St, Back House, TX 77002',
  '12 Oak St, North Wing, TX 77002',
  '12 Oak St, Unit B, TX 77002',
  '12 Oak St, Ste B, TX 77002',
  '12 Oak St, 2nd Floor, TX 77002',
  '12 Oak St, Chase Tower, TX 77002',
  '12 Oak St, The Biltmore, TX 77002',
  '12 Oak St, c/o Ana Ruiz, TX 77002',
  '12 Oak St Oak Place Apartments TX 77002',
  '12 Oak St Apt 4 TX 77002',
  'Acme, Main Street, TX 77002',
  '12 Oak St Louis MO 63101',
  '12 Main St West Chester PA 19380',
  '12 Broadway New York NY 10004',
  'Houston, TX 77002',
])('does not guess the city of %j', (typed) => {
  expect(splitAddress(typed)).toBe('unclear');
});

it.each([
  [
    '12 Broadway New York NY 10004',
    ['New York'],
    '12 Broadway|New York|NY|10004',
  ],
  ['12 Oak St Louis MO 63101', ['Saint Louis'], '12 Oak|St Louis|MO|63101'],
  [
    '12 Main St W Chester PA 19380',
    ['West Chester', 'Chester'],
    '12 Main St|W Chester|PA|19380',
  ],
  [
    '1 Elm St, Hoffman Estates, IL 60169',
    ['Hoffman Estates'],
    '1 Elm St|Hoffman Estates|IL|60169',
  ],
  [
    '1 Elm St, Chase Tower Houston TX 77002',
    ['Houston'],
    '1 Elm St, Chase Tower|Houston|TX|77002',
  ],
  [
    '1 Elm St, South Houston, TX 77017',
    ['Houston'],
    '1 Elm St|South Houston|TX|77017',
  ],
  ['12 Main St W Chester PA 19013', ['Chester', 'West Chester'], 'unclear'],
  ['12 Oak St North Miami FL 33161', ['Miami'], 'unclear'],
  ['12 Oak St, Rear, TX 77002', ['Houston'], 'unclear'],
])('reads %j by the towns %j', (typed, towns, parts) => {
  expect(partsOf(typed, towns)).toBe(parts);
});

it.each([
  ['Willow Creek', ['Houston', 'Bellaire'], true],
  ['Houston Gardens', ['Houston'], true],
  ['Manhattan', ['Houston'], true],
  ['BELLAIRE', ['Houston', 'Bellaire'], false],
  ['St. Louis', ['Saint Louis'], false],
  ['McKinney', ['Mckinney'], false],
  ['Edison Twp.', ['Edison'], false],
  ['Manhattan', ['New York'], false],
  ['New York City', ['Brooklyn', 'New York'], false],
  ['San Juan', [], false],
])('doubts %j among the towns %j: %s', (city, towns, isDoubted) => {
  expect(isUnknownTown(city, towns)).toBe(isDoubted);
});

it.each([' ', ', ', ' ,', '\n', '\u200d', '1 ', 'a', 'apt ', 'x county '])(
  'gets through a very long run of %j',
  (piece) => {
    const typed = `1 Elm St ${piece.repeat(50_000)}, Waco, TX 76701`;
    expect(splitAddress(typed, () => ['Waco'])).toMatchObject({ city: 'Waco' });
  }
);
