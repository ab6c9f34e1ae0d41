// Core's conditions take up to four LIKEs on long texts, which is too slow for
// 200,000 jobs. So each is preceded by a prefilter on one short text. A prefilter
// passes every job that its condition does, and so changes no result.
import type { SearchCondition, SearchTexts } from '@psf/core';

import type { Db } from '../db';

const SAMPLED_JOBS = 50;

const toCompact = (text: string) => text.replace(/[ 0]+/g, '');

export function prefilterTextsOf({ words, casePhrases }: SearchTexts) {
  const numbers = `${words.replaceAll(' ', '')}${casePhrases}`.match(/\d+/g);
  return {
    compact: toCompact(words),
    numbers: ` ${[...new Set(numbers)].join(' ')} `,
  };
}

/** A number has its own text, since little of `2000` is left without zeros. */
export function prefilterOf(condition: SearchCondition) {
  const substrings = condition.map(({ substring }) => substring);
  const isNumber = substrings.every((text) => /^[\d ]+$/.test(text));
  const all = [...new Set(isNumber ? substrings : substrings.map(toCompact))];
  const holdsAnother = (text: string) =>
    all.some((other) => other !== text && text.includes(other));
  return all
    .filter((text) => !holdsAnother(text))
    .map(
      (substring) =>
        ({ of: isNumber ? 'numbers' : 'compact', substring }) as const
    );
}

/**
 * The prefilters of a query, with the rarest among the newest jobs first. A
 * database stops at the first that a row fails, so common words then cost little.
 */
export async function choosePrefilters(db: Db, conditions: SearchCondition[]) {
  const sample = await db
    .selectFrom('jobSearch')
    .select(['compact', 'numbers'])
    .orderBy('seq', 'desc')
    .limit(SAMPLED_JOBS)
    .execute();
  const countPassing = (prefilter: ReturnType<typeof prefilterOf>) =>
    sample.filter((row) =>
      prefilter.some(({ of, substring }) => row[of].includes(substring))
    ).length;
  return conditions
    .map(prefilterOf)
    .sort((a, b) => countPassing(a) - countPassing(b));
}
