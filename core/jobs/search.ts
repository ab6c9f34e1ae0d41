// The one rule for finding jobs. A job becomes a few texts, and a query becomes
// substrings to look for in them, so that `includes` on a phone and LIKE in a
// database give the same answer.
import { LIMITS } from '../common/limits';
import { fold } from '../common/text';
import type { Job } from './job';

export const SEARCHED_FIELDS = [
  'recipientName',
  'caseNumber',
  'addressLine',
  'city',
  'state',
  'postcode',
  'clientName',
] as const;
type SearchedJob = Pick<Job, (typeof SEARCHED_FIELDS)[number]>;

const MAX_QUERY_WORDS = 16;
const MAX_PHRASE_WORDS = 10;
/** PostgreSQL refuses to index a very long value. */
const MAX_CASE_KEY_LENGTH = 100;

/** Short words after a serial number. The `cv` of `2026 cv` follows a year. */
const JUDGE_INITIALS =
  /([a-z] ?\d+|\d \d{3,}|\d{5}) ?[a-z]{1,4}( [a-z]{1,4})*$/;
/** Initials as in `26-cv-12 (ABC)`, also while they are still being typed. */
const BRACKETED_INITIALS = /(\d)(\s*\([a-z]{1,4}(\)|$))+/gi;

const withoutInitials = (folded: string) =>
  folded.replace(JUDGE_INITIALS, '$1');

/** Runs of letters, and numbers without their leading zeros. */
const unpadded = (folded: string): string[] =>
  folded.match(/[1-9]\d*|[^\d ]+/g) ?? [];

const caseKeyOf = (folded: string) =>
  unpadded(withoutInitials(folded)).join('').slice(0, MAX_CASE_KEY_LENGTH);

/** The words run together, starting at each of the first `count`. */
function phrasesOf(words: string[], count = words.length) {
  let phrases = '';
  for (let start = 0; start < count; start++) {
    phrases += ` ${words.slice(start, start + MAX_PHRASE_WORDS).join('')}`;
  }
  return phrases;
}

/** What a job is found by. The examples are for Ana De La Cruz, 26-CV-012. */
export interface SearchTexts {
  /** `ana de la cruz 26 cv 012`. A match may start anywhere in a word. */
  words: string;
  /** ` anadelacruz delacruz lacruz 26cv012 cv012`. A match starts at a space. */
  phrases: string;
  /** ` 26cv12 cv12 12 `. These lack zero padding, and a judge's initials too. */
  casePhrases: string;
  /** `26cv12`, which is equal for all ways of writing one case number. */
  caseKey: string;
}

/**
 * The backend stores these texts, so a change to them needs a migration that
 * empties the jobSearch table. The backend then fills it again when it starts.
 */
export function searchTextsOf(job: SearchedJob): SearchTexts {
  const fields = SEARCHED_FIELDS.map((field) => fold(job[field] ?? ''));
  const caseNumber = fold(job.caseNumber);
  const spellings = new Set([caseNumber, withoutInitials(caseNumber)]);
  return {
    words: fields.join(' '),
    phrases: fields
      .map((field) => field.split(' '))
      .map((words) => phrasesOf(words, words.length - 1))
      .join(''),
    casePhrases: [...spellings]
      .map((spelling) => `${phrasesOf(unpadded(spelling))} `)
      .join(''),
    caseKey: caseKeyOf(caseNumber),
  };
}

/** One word of a query. A job has it if it has any one of these substrings. */
type Term = { of: keyof SearchTexts; substring: string }[];

export interface ParsedQuery {
  /** A job must have them all. They hold only letters, digits and spaces. */
  terms: Term[];
  /** A match whose `caseKey` is one of these comes first. */
  caseKeys: string[];
}

/** Takes a folded word, in which punctuation has become spaces. */
function termOf(folded: string) {
  const word = folded.replaceAll(' ', '');
  const term: Term = [{ of: 'words', substring: word }];
  if (word.length > 1) term.push({ of: 'phrases', substring: ` ${word}` });
  const caseStart = unpadded(folded).join('');
  if (caseStart && /\d/.test(word)) {
    term.push({ of: 'casePhrases', substring: ` ${caseStart}` });
  }
  // Initials show that the number before them has been typed to its end.
  if (withoutInitials(folded) !== folded) {
    term.push({ of: 'casePhrases', substring: ` ${caseKeyOf(folded)} ` });
  }
  return term;
}

export function parseQuery(query: string): ParsedQuery {
  const words = query
    .slice(0, LIMITS.textLength)
    .replace(BRACKETED_INITIALS, '$1 ')
    .split(/[\s,]+/)
    .map(fold)
    .filter(Boolean)
    .slice(0, MAX_QUERY_WORDS);
  // A case number may be typed with spaces, or beside a name.
  const caseKeys = new Set([words.join(' '), ...words].map(caseKeyOf));
  return {
    // The longest word is the likeliest to rule a job out, so it goes first.
    terms: [...new Set(words)].sort((a, b) => b.length - a.length).map(termOf),
    caseKeys: [...caseKeys].filter(Boolean),
  };
}

const hasTerm = (texts: SearchTexts, term: Term) =>
  term.some(({ of, substring }) => texts[of].includes(substring));

/**
 * The jobs that match, in their given order but with exact case numbers first.
 * A caller that searches the same jobs often can keep their texts in `textsOf`.
 */
export function searchJobs<Found extends SearchedJob>(
  jobs: Found[],
  query: string,
  textsOf: (job: Found) => SearchTexts = searchTextsOf
) {
  const { terms, caseKeys } = parseQuery(query);
  if (terms.length === 0) return jobs;
  const matches = terms.reduce(
    (remaining, term) => remaining.filter((job) => hasTerm(textsOf(job), term)),
    jobs
  );
  const isExact = (job: Found) => caseKeys.includes(textsOf(job).caseKey);
  const exact = matches.filter(isExact);
  return exact.length === 0
    ? matches
    : [...exact, ...matches.filter((job) => !isExact(job))];
}
