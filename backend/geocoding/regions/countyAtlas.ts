import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { findStateCode, otherCountyNames } from '@psf/core';

export interface County {
  /** Five digits, of which the first two are the state's. */
  fips: string;
  /** As people read it: `Harris County`, `Orleans Parish`, `Baltimore city`. */
  name: string;
  /** The state's two-letter code. */
  state: string;
  /** Without the kind: `Harris`. */
  shortName: string;
  /** Such as `Brooklyn`, or a name that it once had. */
  otherNames: string[];
}

interface Area {
  /** The FIPS code: two digits for a state, five for a county. */
  id: string;
  properties: { name: string };
}

interface Atlas {
  objects: Record<'states' | 'counties', { geometries: Area[] }>;
}

/** The atlas predates Alaska's split of Valdez-Cordova in 2019. */
const VALDEZ_CORDOVA = '02261';
const VALDEZ_CORDOVA_SUCCESSORS: Area[] = [
  { id: '02063', properties: { name: 'Chugach' } },
  { id: '02066', properties: { name: 'Copper River' } },
];

/** The atlas has short names only. The first pattern that fits a code wins. */
const KINDS: [RegExp, string][] = [
  [/^(11001|32510|66010)$/, ''],
  [/^(24|29|51)[5-9]/, 'city'],
  [/^02(020|230)$|^69/, 'Municipality'],
  [/^02(110|220|275|282)$/, 'City and Borough'],
  [/^02(016|050|063|066|070|105|158|180|198|240|290)$/, 'Census Area'],
  [/^02/, 'Borough'],
  [/^22/, 'Parish'],
  [/^60/, 'District'],
  [/^72/, 'Municipio'],
  [/^78/, 'Island'],
];

function toCounty({ id, properties }: Area, state: string): County {
  const kind = KINDS.find(([codes]) => codes.test(id))?.[1] ?? 'County';
  const name = `${properties.name} ${kind}`.trim();
  return {
    fips: id,
    state,
    name,
    shortName: properties.name,
    otherNames: otherCountyNames(state, name),
  };
}

/** Read, not imported: the module cache would keep all of it in memory. */
export function readAtlasFile(): unknown {
  const path = createRequire(import.meta.url).resolve(
    'us-atlas/counties-10m.json'
  );
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** The code under which the atlas draws a county. */
export const outlineIdOf = ({ fips }: County) =>
  VALDEZ_CORDOVA_SUCCESSORS.some(({ id }) => id === fips)
    ? VALDEZ_CORDOVA
    : fips;

function readAtlas() {
  const { objects } = readAtlasFile() as Atlas;
  const areas = objects.counties.geometries
    .filter(({ id }) => id !== VALDEZ_CORDOVA)
    .concat(VALDEZ_CORDOVA_SUCCESSORS);
  return objects.states.geometries.map((state) => {
    const code = findStateCode(state.properties.name) ?? '';
    const own = areas.filter(({ id }) => id.startsWith(state.id));
    return {
      fips: state.id,
      code,
      counties: own.map((it) => toCounty(it, code)),
    };
  });
}

let states: ReturnType<typeof readAtlas> | undefined;
const atlas = () => (states ??= readAtlas());

export const countiesIn = (stateCode: string) =>
  atlas().find(({ code }) => code === stateCode)?.counties ?? [];

export const stateOfFips = (countyFips: string) =>
  atlas().find(({ fips }) => countyFips.startsWith(fips))?.code;

export const allCounties = () => atlas().flatMap(({ counties }) => counties);

export const countyOfFips = (code: string) =>
  allCounties().find(({ fips }) => fips === code);
