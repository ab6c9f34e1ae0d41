import { stateName } from '@psf/core';

import { invalid } from '../../http/errors';
import { type County, countiesIn } from './countyAtlas';
import { placeWords } from './placeWords';
import { listChoices, suggest } from './suggestions';

const KIND =
  'county|parish|city and (?:borough|county)|borough|census area|municipality|municipio|city';
const KIND_FIRST = new RegExp(`^(?:the )?(${KIND}) (?:of|de) (.+)`);
const KIND_LAST = new RegExp(`^(.+?) (${KIND})$`);

/** Words in one spelling, with `County of Harris` turned round. */
const canonicalWords = (text: string) =>
  placeWords(text).join(' ').replace(KIND_FIRST, '$2 $1');

/** Without spaces, since `De Kalb` and `DeKalb` are one county. */
const withoutSpaces = (words: string) => words.replaceAll(' ', '');
const keyOf = (name: string) => withoutSpaces(canonicalWords(name));

/** Tries ever looser matches, and gives the counties of the first that finds any. */
function candidatesFor(words: string, counties: County[]) {
  const key = withoutSpaces(words);
  const bareKey = withoutSpaces(words.replace(KIND_LAST, '$1'));
  const matchers: ((county: County) => boolean)[] = [
    ({ name }) => keyOf(name) === key,
    ({ shortName }) => keyOf(shortName) === key,
    ({ otherNames }) => otherNames.some((name) => keyOf(name) === key),
    // `Orleans County` can only be the parish. But a city is often outside
    // the county of its name, as Houston is, so that word is never dropped.
    ({ shortName, otherNames }) =>
      !words.endsWith(' city') &&
      [shortName, ...otherNames].some((name) => keyOf(name) === bareKey),
  ];
  return matchers.map((fits) => counties.filter(fits)).find((c) => c.length);
}

const sortedNames = (counties: County[]) =>
  counties.map(({ name }) => name).sort(new Intl.Collator('en-US').compare);

/** The full names of a state's counties, in alphabetical order. */
export const countiesOf = (stateCode: string): string[] =>
  sortedNames(countiesIn(stateCode));

/** The words of a typed county without its state, and the counties that they fit. */
function matchCounty(stateCode: string, text: string) {
  const counties = countiesIn(stateCode);
  if (counties.some(({ name }) => name === text)) {
    return { withoutState: text, names: [text] };
  }
  const words = canonicalWords(text);
  const state = [stateCode, stateName(stateCode)].map(canonicalWords).join('|');
  const withoutState = words.replace(new RegExp(` (${state})$`), '');
  const names = sortedNames(
    candidatesFor(words, counties) ??
      candidatesFor(withoutState, counties) ??
      []
  );
  return { withoutState, names };
}

/** As `canonicalCounty`, but undefined unless the text fits exactly one. */
export function findCounty(stateCode: string, text: string) {
  const { names } = matchCounty(stateCode, text);
  return names.length === 1 ? names[0] : undefined;
}

/** A county's full name, such as `Harris County`, however it is typed. */
export function canonicalCounty(stateCode: string, text: string): string {
  const { withoutState, names } = matchCounty(stateCode, text);
  const [only, another] = names;
  if (only && !another) return only;

  const advice = only
    ? `Choose ${listChoices(names)}.`
    : (suggest(
        withoutSpaces(withoutState.replace(KIND_LAST, '$1')),
        countiesIn(stateCode).map(({ name, shortName }) => ({
          name,
          key: keyOf(shortName),
        }))
      ) ?? 'Choose one from the list.');
  const problem = only ? 'fits more than one county' : 'is not a county';
  throw invalid({
    county: `"${text.trim()}" ${problem} in ${stateName(stateCode)}. ${advice}`,
  });
}
