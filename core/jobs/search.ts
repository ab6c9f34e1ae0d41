// The one rule for finding jobs. A job becomes a few texts, and a query becomes
// substrings to look for in them, so that `includes` on a phone and LIKE in a
// database give the same answer.
import { LIMITS } from '../common/limits';
import { fold } from '../common/text';
import type { Address } from './address';
import type { Job } from './job';

const ADDRESS_FIELDS = ['addressLine', 'city', 'state', 'postcode'] as const;
export const SEARCHED_FIELDS = [
  'recipientName',
  'caseNumber',
  ...ADDRESS_FIELDS,
  'clientName',
  'clientReference',
] as const;
type SearchedJob = Pick<Job, (typeof SEARCHED_FIELDS)[number]> & {
  otherAddresses?: Address[];
};

const MAX_QUERY_WORDS = 16;
const MAX_PHRASE_WORDS = 10;
/** PostgreSQL refuses to index a very long value. */
const MAX_CASE_KEY_LENGTH = 100;

/** Short words after a serial number. The `cv` of `2026 cv` follows a year. */
const JUDGE_INITIALS =
  /([a-z] ?\d+|\d \d{3,}|\d{5}) ?[a-z]{1,4}( [a-z]{1,4})*$/;
/** Initials as in `26-cv-12 (ABC)` or `(ABC/DEF)`, also while they are being typed. */
const BRACKETED_INITIALS = /(\d)(\s*\([a-z]{1,4}([/-][a-z]{0,4})*(\)|$))+/gi;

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
  /** `ana de la cruz|26 cv 012`. A match may start anywhere in a word. */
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
  const fields = [
    ...SEARCHED_FIELDS.map((field) => job[field] ?? ''),
    ...(job.otherAddresses ?? []).flatMap((address) =>
      ADDRESS_FIELDS.map((field) => address[field])
    ),
  ].map(fold);
  const phrases = fields
    .map((field) => field.split(' '))
    .map((words) => phrasesOf(words, words.length - 1))
    .join('');
  const caseNumber = fold(job.caseNumber);
  const casePhrases = [...new Set([caseNumber, withoutInitials(caseNumber)])]
    .map((spelling) => `${phrasesOf(unpadded(spelling))} `)
    .join('');
  return {
    words: fields.join('|'),
    phrases,
    casePhrases,
    caseKey: caseKeyOf(caseNumber),
  };
}

/** A job meets a condition if it contains one of these substrings. */
export type SearchCondition = { of: keyof SearchTexts; substring: string }[];

/** Takes one folded word of a query, in which punctuation has become spaces. */
function conditionOf(folded: string) {
  const word = folded.replaceAll(' ', '');
  const condition: SearchCondition = [
    { of: 'words', substring: word },
    { of: 'phrases', substring: ` ${word}` },
  ];
  const caseStart = unpadded(folded).join('');
  if (!caseStart || !/\d/.test(word)) return condition;

  // Taken as the start of a number, 00020 would find every case of 2026.
  const isPaddedNumber = /^0\d+$/.test(folded);
  if (!isPaddedNumber) {
    condition.push({ of: 'casePhrases', substring: ` ${caseStart}` });
  }
  // Initials show that the number before them has been typed to its end.
  if (isPaddedNumber || withoutInitials(folded) !== folded) {
    condition.push({ of: 'casePhrases', substring: ` ${caseKeyOf(folded)} ` });
  }
  return condition;
}

interface ParsedQuery {
  /** A job must meet them all. They hold only letters, digits and spaces. */
  conditions: SearchCondition[];
  /** A match whose `caseKey` is one of these comes first. */
  caseKeys: string[];
}

export function parseQuery(query: string): ParsedQuery {
  const words = query
    .slice(0, LIMITS.textLength)
    .replace(BRACKETED_INITIALS, '$1 ')
    .split(/[\s,]+/)
    .map(fold)
    .filter(Boolean)
    .slice(0, MAX_QUERY_WORDS);
  return {
    conditions: words.map(conditionOf),
    // A case number may be typed with spaces, or beside a name.
    caseKeys: [words.join(' '), ...words].map(caseKeyOf).filter(Boolean),
  };
}

/**
 * The jobs that match, in their given order but with exact case numbers first.
 * A caller that searches the same jobs often can keep their texts in `textsOf`.
 */
export function searchJobs<Found extends SearchedJob>(
  jobs: Found[],
  query: string,
  textsOf: (job: Found) => SearchTexts = searchTextsOf
) {
  const { conditions, caseKeys } = parseQuery(query);
  if (conditions.length === 0) return jobs;
  const exact: Found[] = [];
  const others: Found[] = [];
  for (const job of jobs) {
    const texts = textsOf(job);
    const isMatch = conditions.every((condition) =>
      condition.some(({ of, substring }) => texts[of].includes(substring))
    );
    if (isMatch) (caseKeys.includes(texts.caseKey) ? exact : others).push(job);
  }
  return exact.concat(others);
}
