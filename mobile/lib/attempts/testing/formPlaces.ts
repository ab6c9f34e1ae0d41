// The addresses of a simulated job, and what must hold at each. Nothing here
// calls the form's logic.
import { aRule } from '@/testing/fixtures';

import { CENTRAL } from '../../../../core/testing/zones';
import { JOB, UNSENT_ADDRESS, north, openJob, workAt } from './openForm';

export const HOME = JOB.addressLine;
export const WORK = workAt(0).addressLine;
export const UNSENT = UNSENT_ADDRESS.addressLine;
export const NEW_STREET = '77 Elm St';

const MOUNTAIN = CENTRAL.map(({ from, minutes, name }) => ({
  from: from + 3_600_000,
  minutes: minutes - 60,
  name: name.replace('C', 'M'),
}));

export function openAt({ rule, pin, work, hasUnsent }) {
  const workPin = work && { pinSource: work.pin.source, zoneOffsets: MOUNTAIN };
  const job = {
    ...{ lat: north(pin.metres), pinSource: pin.source, zoneOffsets: CENTRAL },
    otherAddresses: work ? [workAt(work.pin.metres, workPin)] : [],
  };
  const rules = [rule, work && { ...work.rule, county: 'Fort Bend County' }];
  return openJob(job, rules.filter(Boolean).map(aRule), {
    doorAddresses: hasUnsent ? [UNSENT_ADDRESS] : [],
  });
}

export const streetsOf = ({ work, hasUnsent }) =>
  [HOME, work && WORK, hasUnsent && UNSENT].filter(Boolean);

/** The job's pinned addresses, the nearest to so many metres north first. */
export const pinsNear = ({ pin, work }, metres) =>
  [
    { street: HOME, zone: 'America/Chicago', ...pin },
    ...(work ? [{ street: WORK, zone: 'America/Denver', ...work.pin }] : []),
  ]
    .map((it) => ({ ...it, distance: Math.abs(it.metres - metres) }))
    .sort((a, b) => a.distance - b.distance);

/** With no county, all that any of the job's counties asks, and no exception. */
export function ruleIn({ rule, work }, county) {
  if (county) return county === JOB.county ? rule : work.rule;
  const rules = work ? [rule, work.rule] : [rule];
  const all = (name) => rules.flatMap((it) => it[name]);
  return {
    minPhotos: Math.max(...all('minPhotos')),
    maxAccuracyM: Math.min(...all('maxAccuracyM')),
    noServiceDays: all('noServiceDays'),
    requiredFields: all('requiredFields'),
    exceptions: [],
  };
}

/** `fixMetres` is undefined with no fix, and `pin` for a typed address. */
export function placeOf(setting, { addressLine, county }, fixMetres) {
  const pins = pinsNear(setting, fixMetres);
  const pin = pins.find(({ street }) => street === addressLine);
  const zoneOfDoor = fixMetres === undefined ? setting.phoneZone : pins[0].zone;
  return { pin, rule: ruleIn(setting, county), zone: pin?.zone ?? zoneOfDoor };
}

const TEXT_FIELDS = {
  personal: ['personServed', 'description'],
  substitute: ['personServed', 'description', 'vehicles'],
  posted: ['doorColor', 'vehicles'],
  nonservice: ['doorColor', 'newAddress'],
};

export const textFieldsOf = (outcome, rule) =>
  outcome ? [...TEXT_FIELDS[outcome], ...rule.requiredFields] : [];
