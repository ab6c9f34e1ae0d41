export { canonicalCounty, countiesOf, findCounty } from './regions/counties';
export { canonicalState, findStateCode } from './regions/states';
export { suggestCounty } from './regions/suggestCounty';
export { townsOfZip } from './regions/zipCentres';
export { findPin, requirePin } from './service';
export { isSameLine } from './streets/streetAddress';
export {
  requireTimeZone,
  timeZoneAt,
  zoneOffsetsAround,
  zoneOffsetsOf,
} from './timeZones';
