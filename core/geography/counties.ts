import { type InferType, array, object, string } from 'yup';

/** Full names. `possible` begins with `likely`, and is empty if nothing is known. */
export const countySuggestionSchema = object({
  likely: string().nullable().defined(),
  possible: array(string().required()).required(),
});
export type CountySuggestion = InferType<typeof countySuggestionSchema>;

/**
 * By state and county: its former names, and the borough, city or island that
 * is the same place. A city that only lies in a county is not here.
 */
const OTHER_NAMES: Record<string, string[]> = {
  'AK Chugach Census Area': ['Valdez-Cordova'],
  'AK Copper River Census Area': ['Valdez-Cordova'],
  'AK Hoonah-Angoon Census Area': ['Skagway-Hoonah-Angoon'],
  'AK Kusilvak Census Area': ['Wade Hampton'],
  'AK Petersburg Borough': ['Wrangell-Petersburg'],
  'AK Prince of Wales-Hyder Census Area': ['Prince of Wales-Outer Ketchikan'],
  'AK Skagway Municipality': ['Skagway-Hoonah-Angoon'],
  'AK Wrangell City and Borough': ['Wrangell-Petersburg'],
  'DC District of Columbia': ['Washington', 'DC'],
  'FL Duval County': ['Jacksonville'],
  'FL Miami-Dade County': ['Dade'],
  'GA Bibb County': ['Macon-Bibb'],
  'GA Clarke County': ['Athens', 'Athens-Clarke'],
  'GA Muscogee County': ['Columbus'],
  'GA Richmond County': ['Augusta', 'Augusta-Richmond'],
  'HI Hawaii County': ['Big Island'],
  'HI Honolulu County': ['Oahu'],
  'IN Marion County': ['Indianapolis'],
  'KS Wyandotte County': ['Kansas City'],
  'KY Fayette County': ['Lexington', 'Lexington-Fayette'],
  'KY Jefferson County': ['Louisville'],
  'LA Orleans Parish': ['New Orleans'],
  'MA Barnstable County': ['Cape Cod'],
  'MA Dukes County': ['Martha’s Vineyard'],
  'MT Deer Lodge County': ['Anaconda', 'Anaconda-Deer Lodge'],
  'MT Silver Bow County': ['Butte', 'Butte-Silver Bow'],
  'NV Carson City': ['Ormsby'],
  'NY Bronx County': ['The Bronx', 'New York City', 'NYC'],
  'NY Kings County': ['Brooklyn', 'New York City', 'NYC'],
  'NY New York County': ['Manhattan', 'New York City', 'NYC'],
  'NY Queens County': ['New York City', 'NYC'],
  'NY Richmond County': ['Staten Island', 'New York City', 'NYC'],
  'SD Oglala Lakota County': ['Shannon'],
  'TN Davidson County': ['Nashville'],
};

export const otherCountyNames = (state: string, county: string) =>
  OTHER_NAMES[`${state} ${county}`] ?? [];
