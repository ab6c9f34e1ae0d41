// Reads an address from one column or from several.
import {
  type Address,
  LIMITS,
  addressText,
  findStateCode,
  isUnknownTown,
  sameWords,
  splitAddress,
} from '@psf/core';

import { findZipCentre, townsOfZip } from '../../geocoding/regions/zipCentres';
import { joinLines } from '../../http/validation';
import type { RowCells } from './cells';

const BARE_UNIT = /^([a-z]{0,2}[ -]?\d[\w-]*|[a-z])$/i;
const STATE_AND_ZIP = /\b[A-Z]{2},? \d{5}(-\d{4})?[,;] \d+ \p{L}/u;
const PO_BOX = /^(p\.? ?o\.? ?box|post office box)\b/i;
const SECOND_STREET = /([,;&/]| or| and) \d+ \p{L}+ \p{L}/u;
const HOUSE_NUMBER = /\d|^one /i;
const LAST_UNIT =
  /(?:#|\b(?:apt|apartment|unit|suite|ste)\b\.?) ?#?([\w-]{1,10})$/i;

/** A spreadsheet takes a ZIP code for a number: it drops zeros, and adds marks. */
function restoreZip(written: string) {
  const digits = written
    .replace(/^'|[.,]0{1,2}$/g, '')
    .replace(/[\s,.–-]/g, '')
    // Excel's ZIP+4 format shows 77002 as 00007-7002.
    .replace(/^0000(?=\d{5}$)/, '');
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
    // The house number may have a column of its own.
    addressLine: joinLines(cells.lines('address').replace(/^(\d\S*)\n/, '$1 ')),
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
  const zip = findZipCentre(columns.postcode.slice(0, 5));
  // A short ZIP code may have lost another digit than its zero.
  const isSure =
    /^\d{5}/.test(cells.text('postcode')) ||
    sameWords(zip?.town ?? '', columns.city);
  return { ...columns, state: columns.state || (isSure && zip?.state) || '' };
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

function doubtAbout(line: string) {
  if (PO_BOX.test(line)) return 'A post office box has no door to serve at.';
  if (!HOUSE_NUMBER.test(line)) return 'This has no house number.';
  if (/^\d/.test(line) && SECOND_STREET.test(line)) {
    return 'This may be two addresses.';
  }
}

/** A sheet may give the unit both in the street line and in a column. */
function withUnit(line: string, written: string) {
  const unit = written.replace(BARE_UNIT, 'Unit $&');
  const [inLine, inColumn] = [line, unit].map((it) => LAST_UNIT.exec(it)?.[1]);
  if (inLine && inColumn && sameWords(inLine, inColumn)) return line;
  return [line, unit].filter(Boolean).join(' ');
}

/** A city that was split off the address may be a building's name. */
function doubtCity(cells: RowCells, { city, postcode }: Address) {
  if (!city || cells.text('city')) return;
  const zip = postcode.slice(0, 5);
  const towns = townsOfZip(zip);
  if (!isUnknownTown(city, towns)) return;
  cells.notice(
    'address',
    `${city} is taken as the city, but no town of that name is known near ${zip}. If it is a building, add ${towns[0]} after it.`
  );
}

export function readAddress(cells: RowCells): Address {
  const address = readParts(cells);
  requireParts(cells, address);
  const hasFault = cells.faults.some(({ field }) => field === 'address');
  const doubt = !hasFault && doubtAbout(address.addressLine);
  if (doubt) cells.notice('address', doubt);
  else if (!hasFault) doubtCity(cells, address);
  return {
    ...address,
    addressLine: withUnit(address.addressLine, cells.numberText('unit')),
    state: findStateCode(address.state) ?? address.state,
  };
}
