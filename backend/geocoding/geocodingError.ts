/** A place that cannot be told from what was typed into `field`. */
export class GeocodingError extends Error {
  constructor(
    readonly field: 'state' | 'county' | 'postcode',
    message: string
  ) {
    super(message);
    this.name = 'GeocodingError';
  }
}
