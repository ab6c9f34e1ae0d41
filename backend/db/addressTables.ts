import type { AddressUpload } from '@psf/core';

/** One import of one address file. Its rows count only while it is `live`. */
export interface AddressSourceRow {
  id: string;
  /** No two that are live have the same. */
  name: string;
  fileName: string;
  /** Where its points lie. Empty for ranges, and in a source of 1.5.0 or earlier. */
  area: string;
  kind: 'points' | 'ranges';
  count: number;
  status: 'loading' | 'live' | 'retired';
  /** Renewed while loading, which tells a running import from a dead one. */
  touchedAt: string;
}

/** Text is held as match keys, and is empty where the file gave none. */
interface StreetRow {
  sourceId: string;
  street: string;
  state: string;
  postcode: string;
}

export interface AddressPointRow extends StreetRow {
  house: string;
  city: string;
  lat: number;
  lon: number;
}

/** The house numbers along one side of one stretch of street. */
export interface AddressRangeRow extends StreetRow {
  /** The fixed part before the number: `37-` in Queens, `n` in Wisconsin. */
  housePrefix: string;
  firstHouse: number;
  lastHouse: number;
  parity: 'odd' | 'even' | 'both';
  side: 'left' | 'right';
  /** JSON: `[lon, lat]` pairs, from the first house to the last. */
  path: string;
}

export interface AddressUploadRow extends Omit<AddressUpload, 'result'> {
  sourceId: string;
  /** Renewed while it is read, which tells a running worker from a dead one. */
  touchedAt: number;
  /** Unique, so that one file is read at a time. */
  isReading: 1 | null;
  /** The `ImportedFile`, as JSON. */
  result: string | null;
}

export interface AddressTables {
  addressSources: AddressSourceRow;
  addressUploads: AddressUploadRow;
  addressPoints: AddressPointRow;
  addressRanges: AddressRangeRow;
}
