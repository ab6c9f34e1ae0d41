import { t } from 'i18next';

import {
  type Job,
  type JobInput,
  jobInputSchema,
  normalizedKey,
  parseCoordinates,
} from '@psf/core';

import { resolverFor } from './forms';
import { type PinValues, addressOf, pinToSave } from './jobPin';
import { type ZoneValues, zoneToSave } from './jobZone';
import { parseAddress } from './parseAddress';
import { parseLines } from './parseText';

/** The fields of a job's body that the form does not edit as plain text. */
const OTHER_FIELDS = [
  'id',
  'updatedAt',
  'lat',
  'lon',
  'documents',
  'timeZone',
  'timeZoneSource',
  'addressKind',
  'isRuledOut',
  'jurisdiction',
  'receivedAt',
  'recipientKind',
  'isRush',
  'otherAddresses',
] as const;

type TextField = Exclude<keyof JobInput, (typeof OTHER_FIELDS)[number]>;
type TextValues = Record<TextField, string>;

// These come from the schema, so a new text field needs no change in this file.
const TEXT_FIELDS = Object.keys(
  jobInputSchema.omit(OTHER_FIELDS).fields
) as TextField[];

const mapTextFields = (read: (field: TextField) => string) =>
  Object.fromEntries(
    TEXT_FIELDS.map((field) => [field, read(field)])
  ) as TextValues;

export interface JobValues extends TextValues, PinValues, ZoneValues {
  /** One on each line. */
  documents: string;
  /** The key of the pin warning that the coordinator has accepted, if any. */
  acceptedPin: string;
}

export const jobValuesOf = (job?: Job): JobValues => ({
  ...mapTextFields((field) => job?.[field] ?? ''),
  documents: job?.documents.join('\n') ?? '',
  coordinates: job?.pinSource === 'manual' ? `${job.lat}, ${job.lon}` : '',
  acceptedPin: '',
  isPinRenewed: false,
  timeZone: job?.timeZoneSource === 'manual' ? (job.timeZone ?? '') : '',
  isZonePicked: false,
});

/** The form for a new job of which some fields are known. */
export const prefilledJobValues = (fields: Partial<JobInput>): JobValues => ({
  ...jobValuesOf(),
  ...mapTextFields((field) => fields[field] ?? ''),
  documents: fields.documents?.join('\n') ?? '',
  coordinates: fields.lat == null ? '' : `${fields.lat}, ${fields.lon}`,
  timeZone: fields.timeZone ?? '',
});

/** Moves the parts of a whole address out of the street's field, into theirs. */
export function splitFullAddress(
  values: JobValues,
  job?: Job
): Partial<JobValues> {
  const whole = parseAddress(values.addressLine);
  if (!whole || whole === 'unclear' || values.addressLine === job?.addressLine)
    return {};
  // A county left over from another city would bring the wrong rules.
  const fits = (part: 'city' | 'state') =>
    values[part] === '' ||
    normalizedKey(values[part]) === normalizedKey(whole[part]);
  const kept = fits('city') && fits('state') ? values : undefined;
  return {
    ...whole,
    postcode: whole.postcode || (kept?.postcode ?? ''),
    county: kept?.county ?? '',
  };
}

export function toJobInput(values: JobValues, job?: Job): JobInput {
  const pin = pinToSave(values, job);
  const timeZone = zoneToSave(values, job);
  return {
    ...mapTextFields((field) => values[field].trim()),
    ...addressOf(values),
    documents: parseLines(values.documents),
    assignedUserId: values.assignedUserId || null,
    lat: pin?.lat ?? null,
    lon: pin?.lon ?? null,
    timeZone,
    timeZoneSource: timeZone ? 'manual' : 'pin',
  };
}

/** Errors that the schema cannot see, or would word badly. */
function inputErrors(values: JobValues, job?: Job) {
  const { addressLine, coordinates, dueDate } = values;
  const isStreetNew = addressLine !== job?.addressLine;
  const typed = parseCoordinates(coordinates);
  return {
    ...(isStreetNew &&
      parseAddress(addressLine) === 'unclear' && {
        addressLine: t('office.job.unclearAddress'),
      }),
    ...(!typed.ok &&
      coordinates.trim() !== '' && {
        coordinates: t(`office.pin.fault.${typed.reason}`),
      }),
    // A date box reports February 30 as blank.
    ...(!jobInputSchema.pick(['dueDate']).isValidSync({ dueDate }) && {
      dueDate: t('office.job.notADay'),
    }),
  };
}

export const jobResolverFor = (job?: Job) =>
  resolverFor<JobValues>(jobInputSchema, toJobInput, (values) =>
    inputErrors(values, job)
  );
