import { t } from 'i18next';

import {
  type Address,
  type Job,
  type JobInput,
  type Pin,
  distanceBetween,
  jobInputSchema,
  normalizedKey,
  parseCoordinates,
} from '@psf/core';

import { resolverFor } from './forms';
import { oneLine, parseAddress } from './parseAddress';
import { parseLines } from './parseText';

export interface JobValues extends Address {
  caseNumber: string;
  recipientName: string;
  county: string;
  /** An exact position, as typed or pasted. Blank leaves it to the backend. */
  coordinates: string;
  /** Names the doubtful pin that the coordinator has accepted, if any. */
  acceptedPin: string;
  /** Replaces a stored pin although the address is as it was. */
  isPinRenewed: boolean;
  clientId: string;
  /** One on each line. */
  documents: string;
  dueDate: string;
  assignedUserId: string;
  instructions: string;
}

export const jobValuesOf = (job?: Job): JobValues => ({
  caseNumber: job?.caseNumber ?? '',
  recipientName: job?.recipientName ?? '',
  addressLine: job?.addressLine ?? '',
  city: job?.city ?? '',
  postcode: job?.postcode ?? '',
  state: job?.state ?? '',
  county: job?.county ?? '',
  coordinates: job?.pinSource === 'manual' ? `${job.lat}, ${job.lon}` : '',
  acceptedPin: '',
  isPinRenewed: false,
  clientId: job?.clientId ?? '',
  documents: job?.documents.join('\n') ?? '',
  dueDate: job?.dueDate ?? '',
  assignedUserId: job?.assignedUserId ?? '',
  instructions: job?.instructions ?? '',
});

export const addressOf = (values: Address): Address => ({
  addressLine: oneLine(values.addressLine),
  city: values.city.trim(),
  state: values.state,
  postcode: values.postcode.trim(),
});

/** Moves the parts of a whole address out of the street's field, into theirs. */
export function splitFullAddress(
  values: JobValues,
  job?: Job
): Partial<JobValues> {
  const whole = parseAddress(values.addressLine);
  if (!whole || whole === 'unclear' || values.addressLine === job?.addressLine)
    return {};
  // Left from another city, a county would bring the wrong rules.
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

export type PinValues = Address &
  Pick<JobValues, 'coordinates' | 'isPinRenewed'>;

export const pinValuesOf = (values: JobValues): PinValues => ({
  ...addressOf(values),
  coordinates: values.coordinates,
  isPinRenewed: values.isPinRenewed,
});

export const addressKey = (values: Address) =>
  Object.values(addressOf(values)).join('\n').toLowerCase();

/** The pin that a save would send. Null has the backend find one. */
export function pinToSave(values: PinValues, job?: Job): Pin | null {
  const typed = parseCoordinates(values.coordinates);
  if (typed.ok) return { ...typed.point, pinSource: 'manual' };
  if (!job || job.pinSource === 'manual' || values.isPinRenewed) return null;
  const { lat, lon, pinSource } = job;
  return addressKey(values) === addressKey(job)
    ? { lat, lon, pinSource }
    : null;
}

/** Further than the edge of all but the largest ZIP codes. */
export const FAR_KM = 30;

const isStored = (pin: Pin, job?: Job) =>
  pin.lat === job?.lat && pin.lon === job.lon;

/** The address's own pin is wanted as the job's, or to check a new one against. */
export function needsGeocoding(values: PinValues, job?: Job) {
  const given = pinToSave(values, job);
  return !given || !isStored(given, job);
}

interface PinWarning {
  kind: 'zipCenter' | 'oldCoordinates' | 'farAway';
  /** What `acceptedPin` holds once the coordinator has accepted it. */
  key: string;
}

/** Why a pin may not be saved until the coordinator accepts it, if it may not. */
export function pinWarningFor(
  values: PinValues,
  job: Job | undefined,
  found: Pin | undefined
): PinWarning | null {
  const given = pinToSave(values, job);
  if (!given) {
    return found?.pinSource === 'zip'
      ? { kind: 'zipCenter', key: `${found.lat},${found.lon}` }
      : null;
  }
  const address = addressKey(values);
  if (job && isStored(given, job)) {
    return address === addressKey(job)
      ? null
      : { kind: 'oldCoordinates', key: address };
  }
  // Most often the last job's, still on the clipboard.
  return found && distanceBetween(given, found) > FAR_KM * 1000
    ? { kind: 'farAway', key: `${given.lat},${given.lon} ${address}` }
    : null;
}

export function toJobInput(values: JobValues, job?: Job): JobInput {
  const pin = pinToSave(values, job);
  return {
    ...addressOf(values),
    caseNumber: values.caseNumber.trim(),
    recipientName: values.recipientName.trim(),
    county: values.county,
    lat: pin?.lat ?? null,
    lon: pin?.lon ?? null,
    clientId: values.clientId,
    documents: parseLines(values.documents),
    dueDate: values.dueDate,
    assignedUserId: values.assignedUserId,
    instructions: values.instructions.trim(),
  };
}

/** What is wrong with text that the schema never sees, or words badly. */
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
