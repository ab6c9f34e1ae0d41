import { type Job, normalizedKey, normalizedWords } from '@psf/core';

const LONGEST_WORD = 40;
const MOST_TERMS = 8;

export const firstChars = (word: string, count: number) =>
  [...word].slice(0, count).join('');

const clip = (word: string) => firstChars(word, LONGEST_WORD);

/** `2026-CV-01` gives `2026cv01`, `cv01` and `01`. */
const tails = (text: string) =>
  normalizedWords(text).map((_, start, words) => words.slice(start).join(''));

/** What a job is found by, so that a search may start at any of its parts. */
export function searchTextOf(job: Pick<Job, 'caseNumber' | 'recipientName'>) {
  const pieces = [job.caseNumber, ...job.recipientName.split(' ')];
  const words = new Set(pieces.flatMap(tails).map(clip));
  return [...words].map((word) => ` ${word}`).join('');
}

export const wordsIn = (searchText: string) => searchText.split(' ').slice(1);

/**
 * Each of these must begin one of a job's words. They come longest first, and
 * none begins another, so each needs a word of its own.
 */
export function termsIn(query: string) {
  const terms = query
    .split(/[\s,]+/)
    .map((piece) => clip(normalizedKey(piece)))
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  return terms
    .filter((term, at) => terms.findIndex((t) => t.startsWith(term)) === at)
    .slice(0, MOST_TERMS);
}
