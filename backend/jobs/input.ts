import {
  CLOCK_TOLERANCE_MS,
  FEDERAL,
  type JobInput,
  addressInputSchema,
  jobInputSchema,
  normalizedKey,
  withoutInvisibles,
} from '@psf/core';

import type { Db } from '../db';
import { canonicalState } from '../geocoding';
import { invalid, renameFields } from '../http/errors';
import { collapseSpaces } from '../http/validation';
import { resolveAddress, resolveOtherAddresses } from './addressInput';
import type { JobFields } from './rows';

/** What a new job has where its input is silent, and what a null resets to. */
const EMPTY_FIELDS = {
  caseNumber: '',
  assignedUserId: null,
  instructions: '',
  court: '',
  plaintiff: '',
  defendant: '',
  clientReference: '',
  receivedAt: null,
  recipientKind: 'person',
  isRush: false,
  hazard: '',
} satisfies Partial<JobFields>;

/** Taken from the schema, so that a new field needs only its migration. */
const PLAIN_FIELDS = Object.keys(jobInputSchema.fields).filter(
  (name) =>
    !(name in addressInputSchema.fields) &&
    !['id', 'updatedAt', 'otherAddresses', 'jurisdictionSource'].includes(name)
) as (keyof JobInput & keyof JobFields)[];

const MULTILINE_FIELDS = ['instructions', 'hazard'];

function tidied(name: string, value: unknown, stored: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map((item) => tidied(name, item, stored)).filter(Boolean);
  }
  // Tidying what an earlier version stored would count as an edit.
  if (typeof value !== 'string' || [stored].flat().includes(value))
    return value;
  const text = withoutInvisibles(value);
  return MULTILINE_FIELDS.includes(name) ? text.trim() : collapseSpaces(text);
}

/** A field that was left out keeps its stored value. */
function plainFields(input: JobInput, stored?: JobFields) {
  const empty: Partial<JobFields> = EMPTY_FIELDS;
  const entries = PLAIN_FIELDS.map((name) => {
    const value = input[name] === undefined ? stored?.[name] : input[name];
    return [name, tidied(name, value ?? empty[name], stored?.[name])];
  });
  return Object.fromEntries(entries) as JobFields;
}

/** Empty follows the address's state, and so does an input that only repeats that. */
async function chooseJurisdiction(
  { jurisdiction, jurisdictionSource }: JobInput,
  state: string,
  stored?: JobFields
) {
  if (jurisdiction === undefined) return stored?.jurisdiction ?? '';
  const typed = jurisdiction?.trim();
  if (!typed) return '';
  if (normalizedKey(typed) === FEDERAL) return FEDERAL;
  const code = await renameFields(
    () => 'jurisdiction',
    () => canonicalState(typed)
  );
  if (stored?.jurisdiction !== '' || jurisdictionSource === 'manual')
    return code;
  const followed = jurisdictionSource === 'address' ? stored.state : state;
  return code === followed ? '' : code;
}

/** What a coordinator typed, in the one spelling that phones compare. */
export async function jobFields(
  db: Db,
  input: JobInput,
  stored?: JobFields
): Promise<JobFields> {
  const fields = plainFields(input, stored);
  if (!fields.recipientName) throw invalid({ recipientName: 'Required' });
  const received = Date.parse(input.receivedAt ?? '');
  if (received > Date.now() + CLOCK_TOLERANCE_MS) {
    throw invalid({ receivedAt: 'Is in the future' });
  }
  // The same moment in another zone's words is no edit.
  if (stored?.receivedAt && Date.parse(stored.receivedAt) === received) {
    fields.receivedAt = stored.receivedAt;
  }
  const usualKind = fields.recipientKind === 'business' ? 'work' : 'home';
  const main = await resolveAddress(
    db,
    input,
    { stored, job: stored },
    usualKind
  );
  return {
    ...fields,
    ...main,
    // Apps up to 1.3.0 cannot save an attempt at a pin of a source they do not know.
    ...(main.pinSource === 'visit' && { pinSource: 'manual' }),
    jurisdiction: await chooseJurisdiction(input, main.state, stored),
    otherAddresses: await resolveOtherAddresses(
      db,
      input.otherAddresses,
      main,
      stored
    ),
  };
}
