/** The address that a job has unless a test gives another. */
export const HARRIS_ADDRESS = {
  addressLine: '1001 Preston St',
  city: 'Houston',
  state: 'TX',
  county: 'Harris',
  postcode: '77002',
  lat: 29.7615,
  lon: -95.3602,
};

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

/** A position for `setGeolocation`, due north of that address. */
export const metresAway = (metres: number, accuracy = 8) => ({
  latitude: HARRIS_ADDRESS.lat + metres / METRES_PER_DEGREE,
  longitude: HARRIS_ADDRESS.lon,
  accuracy,
});

/** Where the phone is when a test starts. */
export const AT_THE_DOOR = metresAway(0);
