// An address that a server types at the door has no pin, and perhaps no county,
// so its rules and its time zone are worked out from what the phone does know.
import {
  type AttemptAddress,
  type Fix,
  type Job,
  type Rule,
  type TypedAddress,
  addressesOf,
  distanceBetween,
  nearestAddress,
  rulesAt,
  stampInZone,
  stampWithOffset,
  withoutInvisibles,
  zoneOf,
} from '@psf/core';

/** Beyond this, the phone's own clock is the better guide to the time zone. */
const SAME_ZONE_M = 15_000;
const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;

export const BLANK_ADDRESS: TypedAddress = {
  addressLine: '',
  city: '',
  state: '',
  postcode: '',
  county: '',
  addressKind: null,
};

export const toDoorAddress = (
  typed: TypedAddress,
  addressId: string
): AttemptAddress => ({
  lat: null,
  lon: null,
  pinSource: null,
  addressLine: withoutInvisibles(typed.addressLine).trim(),
  city: withoutInvisibles(typed.city).trim(),
  state: typed.state,
  postcode: withoutInvisibles(typed.postcode).trim(),
  county: typed.county,
  addressId,
  addressKind: typed.addressKind ?? undefined,
});

const countiesOfJob = (job: Job, state: string) =>
  addressesOf(job).flatMap((it) => (it.state === state && it.county) || []);

/** The counties that the job's addresses name in a state, then those of its rules. */
export function countyChoices(job: Job, rules: readonly Rule[], state: string) {
  const withRules = rules
    .filter((rule) => rule.state === state)
    .filter(({ clientId }) => clientId === null || clientId === job.clientId)
    .flatMap(({ county }) => county ?? []);
  return [...new Set([...countiesOfJob(job, state), ...withRules.sort()])];
}

/**
 * The rules for a visit. Evidence that was not taken cannot be had later, so an
 * unknown county borrows the rules of the job's own counties in that state. It
 * borrows what they ask for, and not the exceptions that they allow.
 */
export function rulesForVisit(
  rules: readonly Rule[],
  job: Job,
  address: Pick<AttemptAddress, 'state' | 'county'>
) {
  const own = rulesAt(rules, job, address);
  if (address.county) return own;
  const { state } = address;
  const borrowed = [...new Set(countiesOfJob(job, state))]
    .flatMap((county) => rulesAt(rules, job, { state, county }))
    .filter((rule) => !own.includes(rule))
    .map((rule): Rule => ({ ...rule, exceptions: [] }));
  return [...own, ...borrowed];
}

/** Equal for two addresses at which the form asks the same. */
export const rulesKeyAt = (...args: Parameters<typeof rulesForVisit>) =>
  rulesForVisit(...args)
    .map(({ id, exceptions = [] }) => `${id} ${exceptions.length}`)
    .sort()
    .join();

const phoneOffsetFrom = (from: number) => ({
  from,
  minutes: 0 - new Date(from).getTimezoneOffset(),
  name: zoneOf(stampWithOffset(from)),
});

/** For a week each way, since an edited time can cross a change of the clocks. */
function phoneOffsetsAround(moment: number) {
  const hour = moment - (moment % HOUR_MS);
  const first = phoneOffsetFrom(hour - WEEK_MS);
  const isAsFirst = (at: number) =>
    new Date(at).getTimezoneOffset() === -first.minutes;
  if (isAsFirst(hour + WEEK_MS)) return [{ ...first, from: 0 }];
  let change = first.from;
  while (isAsFirst(change)) change += HOUR_MS;
  return [{ ...first, from: 0 }, phoneOffsetFrom(change)];
}

/**
 * That of a job's address in the same state, if it is near the fix or keeps the
 * phone's time. Otherwise the phone's own, which has no name.
 */
export function zoneAtTheDoor(
  job: Job | undefined,
  state: string,
  { fix, at }: { fix: Fix | null; at: string }
): Pick<AttemptAddress, 'timeZone' | 'zoneOffsets'> {
  const moment = Date.parse(at);
  const nearest = job && fix && nearestAddress(job, fix);
  const isNear = nearest && distanceBetween(fix, nearest) <= SAME_ZONE_M;
  const onPhoneTime = (job ? addressesOf(job) : []).filter(
    ({ zoneOffsets }) =>
      zoneOf(stampInZone(moment, zoneOffsets)) ===
      zoneOf(stampWithOffset(moment))
  );
  const known = [...(isNear ? [nearest] : []), ...onPhoneTime].find(
    (it) => it.state === state && it.zoneOffsets?.length
  );
  return {
    timeZone: known?.timeZone,
    zoneOffsets: known?.zoneOffsets ?? phoneOffsetsAround(moment),
  };
}
