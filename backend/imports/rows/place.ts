// Gives a row's job its pin and county, and holds it to the rules of any job.
import {
  type CoordinatesProblem,
  IMPORT_FIELDS,
  type ImportField,
  type Pin,
  type PreviewJob,
  jobInputSchema,
  parseCoordinates,
} from '@psf/core';

import type { Db } from '../../db';
import {
  canonicalCounty,
  findCounty,
  requirePin,
  suggestCounty,
} from '../../geocoding';
import { HttpError } from '../../http/errors';
import { readInput } from '../../http/validation';
import { canonicalAddress } from '../../jobs/addressInput';
import type { RowCells } from './cells';

const ADDRESS_FIELDS = ['address', 'city', 'state', 'postcode', 'coordinates'];
/** Looking for the nearest spelling of a longer text would take seconds. */
const LONGEST_COUNTY = 60;

/** The rest are chosen, or were checked as they were read. */
const typedFieldsSchema = jobInputSchema.pick([
  ...(['caseNumber', 'recipientName', 'documents', 'clientReference'] as const),
  ...(['court', 'plaintiff', 'defendant', 'instructions', 'hazard'] as const),
  ...(['addressLine', 'city', 'state', 'postcode'] as const),
]);

const hasAddressFault = ({ faults }: RowCells) =>
  faults.some(({ field }) => ADDRESS_FIELDS.includes(field));

/** A part of the address is mended where the sheet has it. */
function fieldOf(cells: RowCells, path: string): ImportField {
  const field = IMPORT_FIELDS.find((it) => it === path.replace(/\[.*/, ''));
  const isPart = !field || ADDRESS_FIELDS.includes(field);
  return field && (!isPart || cells.text(field)) ? field : 'address';
}

/** Turns what a check refuses into the row's faults. */
async function orFaults<Value>(cells: RowCells, check: () => Value) {
  try {
    return await check();
  } catch (error) {
    if (!(error instanceof HttpError && error.fields)) throw error;
    for (const [path, fault] of Object.entries(error.fields)) {
      // An empty field has been named already.
      if (fault === 'Required') continue;
      cells.fault(fieldOf(cells, path), fault.replace(/(?<![.?])$/, '.'));
    }
  }
}

const COORDINATES_FAULTS: Partial<Record<CoordinatesProblem, string>> = {
  outOfRange: 'This is outside the United States. Check the minus sign.',
  mapCenter:
    'This link holds only the middle of the map. Give the place itself.',
  swapped: 'Give the latitude first.',
};

function givenPin(cells: RowCells): Pin | undefined {
  const text = cells.text('coordinates');
  if (!text) return;
  const parsed = parseCoordinates(text);
  if (parsed.ok) return { ...parsed.point, pinSource: 'manual' };
  cells.fault(
    'coordinates',
    COORDINATES_FAULTS[parsed.reason] ??
      'Give the latitude and longitude, such as 29.7604, -95.3698.'
  );
}

/** A county that the sheet gives is never replaced, and one that is mended is believed. */
function chooseCounty(cells: RowCells, job: PreviewJob, pin: Pin) {
  const { likely, possible } = suggestCounty(job, pin);
  if (job.county) {
    const typed = job.county.slice(0, LONGEST_COUNTY);
    // The address is a better guide than the nearest spelling.
    if (likely && !findCounty(job.state, typed)) {
      cells.fault(
        'county',
        `"${typed}" could not be read as a county. The address is in ${likely}.`,
        possible
      );
      return job.county;
    }
    const county = canonicalCounty(job.state, typed);
    if (likely && !possible.includes(county) && !cells.isFixed('county')) {
      cells.fault(
        'county',
        `The address is in ${likely}, not ${county}. The county decides the rules.`,
        [...possible, county]
      );
    }
    return county;
  }
  if (!likely) cells.fault('county', 'The county is missing.', possible);
  else if (possible.length > 1) {
    const others = possible.filter((county) => county !== likely);
    cells.notice(
      'county',
      `Taken as ${likely}, but the address is near ${others.join(' and ')}.`,
      possible
    );
  }
  return likely ?? '';
}

/** Completes `job`. Without a pin, `cells` has a fault. */
export async function placeJob(db: Db, cells: RowCells, job: PreviewJob) {
  await orFaults(cells, () => readInput(typedFieldsSchema, job));
  const given = givenPin(cells);
  if (hasAddressFault(cells)) return;
  return orFaults(cells, async () => {
    Object.assign(job, canonicalAddress(job));
    const pin = given ?? (await requirePin(db, job));
    job.pinSource = pin.pinSource;
    job.county = chooseCounty(cells, job, pin);
    return pin;
  });
}
