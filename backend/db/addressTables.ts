/** One import of one address file. Its rows count only while it is `live`. */
export interface AddressSourceRow {
  id: string;
  /** A later import under the same name replaces this one. */
  name: string;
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

export interface AddressTables {
  addressSources: AddressSourceRow;
  addressPoints: AddressPointRow;
  addressRanges: AddressRangeRow;
}
