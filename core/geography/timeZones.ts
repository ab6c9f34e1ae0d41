/**
 * The IANA zones of the United States, grouped by the clock that they keep
 * today. The first of each group is the one that the office can choose.
 */
export const US_TIME_ZONES = {
  eastern: [
    'America/New_York',
    'America/Detroit',
    'America/Indiana/Indianapolis',
    'America/Indiana/Marengo',
    'America/Indiana/Petersburg',
    'America/Indiana/Vevay',
    'America/Indiana/Vincennes',
    'America/Indiana/Winamac',
    'America/Kentucky/Louisville',
    'America/Kentucky/Monticello',
  ],
  central: [
    'America/Chicago',
    'America/Indiana/Knox',
    'America/Indiana/Tell_City',
    'America/Menominee',
    'America/North_Dakota/Beulah',
    'America/North_Dakota/Center',
    'America/North_Dakota/New_Salem',
  ],
  mountain: ['America/Denver', 'America/Boise'],
  arizona: ['America/Phoenix'],
  pacific: ['America/Los_Angeles'],
  alaska: [
    'America/Anchorage',
    'America/Juneau',
    'America/Metlakatla',
    'America/Nome',
    'America/Sitka',
    'America/Yakutat',
  ],
  aleutian: ['America/Adak'],
  hawaii: ['Pacific/Honolulu'],
  atlantic: ['America/Puerto_Rico'],
  samoa: ['Pacific/Pago_Pago'],
  chamorro: ['Pacific/Guam'],
} as const;

export type ZoneGroup = keyof typeof US_TIME_ZONES;
export const ZONE_GROUPS = Object.keys(US_TIME_ZONES) as ZoneGroup[];

/** Undefined for a zone outside the United States. */
export const zoneGroupOf = (timeZone: string) =>
  ZONE_GROUPS.find((group) =>
    US_TIME_ZONES[group].some((zone) => zone === timeZone)
  );
