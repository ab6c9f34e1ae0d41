// Reads an address from one column or from several.
import {
  type Address,
  LIMITS,
  addressText,
  findStateCode,
  sameWords,
  splitAddress,
} from '@psf/core';

import { findZipCentre, townsOfZip } from '../../geocoding/regions/zipCentres';
import { joinLines } from '../../http/validation';
import type { RowCells } from './cells';

const BARE_UNIT = /^([a-z]{0,2}[ -]?\d[\w-]*|[a-z])$/i;
const STATE_AND_ZIP = /\b[A-Z]{2},? \d{5}(-\d{4})?[,;] \d+ \p{L}/u;
const PO_BOX = /^(p\.? ?o\.? ?box|post office box)\b/i;

/** A spreadsheet takes a ZIP code for a number: it drops zeros, and adds marks. */
function restoreZip(written: string) {
  const digits = written
    .replace(/^'|[.,]0{1,2}$/g, '')
    .replace(/[\s,.–-]/g, '');
  if (!/^(\d{3,5}|\d{7,9})$/.test(digits)) return written;
  return digits.length > 5
    ? digits.padStart(9, '0').replace(/\d{4}$/, '-$&')
    : digits.padStart(5, '0');
}

function split(text: string) {
  const parts = splitAddress(text, townsOfZip);
  return parts === 'unclear' ? null : parts;
}

/** A whole address wins over a column that says the same, but never over a fix. */
function fromWhole(cells: RowCells, whole: Address, columns: Address) {
  const address = { ...whole };
  const agrees = {
    city: sameWords(columns.city, whole.city),
    state: findStateCode(columns.state) === whole.state,
    postcode: columns.postcode.startsWith(whole.postcode.slice(0, 5)),
  };
  for (const part of ['city', 'state', 'postcode'] as const) {
    if (!columns[part]) continue;
    if (cells.isFixed(part) || !whole[part]) address[part] = columns[part];
    else if (!agrees[part]) {
      cells.fault(part, `The address says ${whole[part]}.`, [
        whole[part],
        columns[part],
      ]);
    }
  }
  return address;
}

function readParts(cells: RowCells): Address {
  const columns = {
    addressLine: joinLines(cells.lines('address')),
    city: cells.text('city'),
    state: cells.text('state'),
    postcode: restoreZip(cells.text('postcode')),
  };
  if (columns.addressLine.length > LIMITS.textLength) return columns;
  const whole = split(columns.addressLine);
  if (whole) return fromWhole(cells, whole, columns);
  if (columns.city && columns.state) return columns;
  // The city may stand with the street, or the state with the city.
  const joined = split(addressText(columns));
  if (joined) return joined;
  const zip = findZipCentre(cells.text('postcode').slice(0, 5));
  return { ...columns, state: columns.state || (zip?.state ?? '') };
}

function requireParts(cells: RowCells, address: Address) {
  const { addressLine, city, state, postcode } = address;
  if (!addressLine) return cells.fault('address', 'The address is missing.');
  if (STATE_AND_ZIP.test(addressLine)) {
    return cells.fault('address', 'This holds two addresses. Keep one.');
  }
  if (!city && !cells.hasColumn('city') && !postcode) {
    return cells.fault(
      'address',
      'Write it as street, city, state and ZIP code, with a comma before the city.'
    );
  }
  const town = findZipCentre(postcode.slice(0, 5))?.town;
  if (!city) cells.fault('city', 'The city is missing.', town ? [town] : []);
  if (!state) cells.fault('state', 'The state is missing.');
  if (!postcode) cells.fault('postcode', 'The ZIP code is missing.');
}

export function readAddress(cells: RowCells): Address {
  const address = readParts(cells);
  requireParts(cells, address);
  if (PO_BOX.test(address.addressLine)) {
    cells.notice('address', 'A post office box has no door to serve at.');
  }
  const unit = cells.text('unit').replace(BARE_UNIT, 'Unit $&');
  return {
    ...address,
    addressLine: [address.addressLine, unit].filter(Boolean).join(' '),
    state: findStateCode(address.state) ?? address.state,
  };
}
