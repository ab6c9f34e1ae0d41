export { canonicalCounty, countiesOf } from './regions/counties';
export { canonicalState } from './regions/states';
export { findPin, requirePin } from './service';
export {
  requireTimeZone,
  timeZoneAt,
  zoneOffsetsAround,
  zoneOffsetsOf,
} from './timeZones';
