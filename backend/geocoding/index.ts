export { canonicalCounty, countiesOf } from './counties';
export { findPin } from './findPin';
export { canonicalState } from './states';
