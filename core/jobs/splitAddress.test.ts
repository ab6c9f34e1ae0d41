import { expect, it } from 'vitest';

import { splitAddress } from './splitAddress';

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
])('splits %j', (typed, parts) => {
  expect(Object.values(splitAddress(typed)).join('|')).toBe(parts);
});

it.each([
  '',
  '12 Oak Ct',
  '400 N Washington',
  'Tower B, Peachtree St NE',
  '12 Oak St, Apt 4, Fl',
  'PO Box 77002',
  '1 Plant Rd, Unit 10234',
])('takes %j for a street', (typed) => {
  expect(splitAddress(typed)).toBeNull();
});

it.each([
  '1 Elm St, Harris County, TX 77002',
  '12 Oak St, Rear, TX 77002',
  '12 Oak St, Oak Place Apartments, TX 77002',
])('does not guess the city of %j', (typed) => {
  expect(splitAddress(typed)).toBe('unclear');
});
