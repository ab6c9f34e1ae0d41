import { type Job, searchKey, searchWords } from '@psf/core';

import type { Db } from '../db';

const LONGEST_WORD = 40;
const MOST_TERMS = 8;

const clip = (word: string) => [...word].slice(0, LONGEST_WORD).join('');

/** `2026-CV-01` gives `2026cv01`, `cv01` and `01`. */
const tails = (text: string) =>
  searchWords(text).map((_, start, words) => words.slice(start).join(''));

/** What a job is found by, so that a search may start at any of its parts. */
export function searchTextOf(job: Pick<Job, 'caseNumber' | 'recipientName'>) {
  const pieces = [job.caseNumber, ...job.recipientName.split(' ')];
  const words = new Set(pieces.flatMap(tails).map(clip));
  return [...words].map((word) => ` ${word}`).join('');
}

/** Each of these must begin one of a job's words. */
export const termsIn = (query: string) =>
  [
    ...new Set(
      query
        .split(/[\s,]+/)
        .map(searchKey)
        .map(clip)
    ),
  ]
    .filter(Boolean)
    .slice(0, MOST_TERMS);

export const wordsIn = (searchText: string) => searchText.split(' ').slice(1);

/** Moves the index from a job's old search text to its new one. */
export async function indexJob(
  db: Db,
  jobSeq: number,
  before: string,
  after: string
) {
  if (before === after) return;
  if (before) {
    await db
      .deleteFrom('jobWords')
      .where('word', 'in', wordsIn(before))
      .where('jobSeq', '=', jobSeq)
      .execute();
  }
  if (after) {
    await db
      .insertInto('jobWords')
      .values(wordsIn(after).map((word) => ({ word, jobSeq })))
      .execute();
  }
}
