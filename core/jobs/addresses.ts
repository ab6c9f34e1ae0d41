import { type Point, distanceBetween } from '../geography/distance';
import type {
  Address,
  AddressFields,
  JobAddress,
  OtherAddress,
} from './address';
import { sameAddress } from './sameAddress';

export type JobAddresses = AddressFields & { otherAddresses: OtherAddress[] };

export const mainAddressOf = (job: AddressFields): JobAddress => ({
  id: null,
  addressLine: job.addressLine,
  city: job.city,
  state: job.state,
  postcode: job.postcode,
  county: job.county,
  addressKind: job.addressKind,
  isRuledOut: job.isRuledOut,
  lat: job.lat,
  lon: job.lon,
  pinSource: job.pinSource,
  timeZone: job.timeZone,
  timeZoneSource: job.timeZoneSource,
  zoneOffsets: job.zoneOffsets,
});

/** The main address first. */
export const addressesOf = (job: JobAddresses): JobAddress[] => [
  mainAddressOf(job),
  ...job.otherAddresses,
];

/** The addresses that are not ruled out or, if all are, every one. */
export function addressesToTry(job: JobAddresses) {
  const all = addressesOf(job);
  const left = all.filter(({ isRuledOut }) => !isRuledOut);
  return left.length > 0 ? left : all;
}

/** Goes by the words, since an edit can give an id to another place. */
export const findAddress = (job: JobAddresses, wanted: Address) =>
  addressesOf(job).find((address) => sameAddress(address, wanted));

/** Of two equally near, the first. With no position, the first still to try. */
export function nearestAddress(job: JobAddresses, position: Point | null) {
  if (!position) return addressesToTry(job)[0] ?? mainAddressOf(job);
  return addressesOf(job).reduce((nearest, next) =>
    distanceBetween(position, next) < distanceBetween(position, nearest)
      ? next
      : nearest
  );
}
