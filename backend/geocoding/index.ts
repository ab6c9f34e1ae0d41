export { canonicalCounty, countiesOf } from './regions/counties';
export { canonicalState } from './regions/states';
export { requirePin } from './service';
export { requireTimeZone, timeZoneAt, zoneOffsetsOf } from './timeZones';
