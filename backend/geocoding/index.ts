export { canonicalCounty, countiesOf } from './counties';
export { findPin } from './findPin';
export { GeocodingError } from './geocodingError';
export { canonicalState } from './states';
