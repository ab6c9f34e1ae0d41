export { canonicalCounty, countiesOf, findCounty } from './regions/counties';
export { canonicalState, findStateCode } from './regions/states';
export { findPin, requirePin } from './service';
export { isSameLine } from './streets/streetAddress';
export {
  requireTimeZone,
  timeZoneAt,
  zoneOffsetsAround,
  zoneOffsetsOf,
} from './timeZones';
