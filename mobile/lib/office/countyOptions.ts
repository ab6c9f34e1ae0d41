import { otherCountyNames } from '@psf/core';

const RESPELLINGS = [
  [/^St\. /, 'Saint '],
  [/^Ste\. /, 'Sainte '],
  [/^Fort /, 'Ft '],
  [/^(.+) city$/, 'City of $1'],
] as const;

/** A state's counties for a picker, beginning with those in `first`. */
export const countyOptions = (
  state: string,
  counties: readonly string[],
  first: readonly string[] = []
) =>
  [...new Set([...first, ...counties])].map((county) => ({
    value: county,
    label: county,
    otherNames: [
      ...otherCountyNames(state, county),
      ...RESPELLINGS.flatMap(([short, long]) =>
        short.test(county) ? county.replace(short, long) : []
      ),
    ],
  }));
