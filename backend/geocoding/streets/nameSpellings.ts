// The other ways in which a file may spell a street's name, in short words.
import { NUMBER_WORDS, TENS } from './numberWords';
import { DIRECTIONS, STREET_TYPES, shortWord } from './streetWords';

const list = (text: string) => text.split(', ');

const KING = list(
  'martin luther king, martin l king, m l king, ml king, mlk, m l k, ml k'
).flatMap((name) =>
  ['', 'dr '].flatMap((title) => [title + name, `${title}${name} jr`])
);

/** `21` is also `twenty one`, and `twenty 1` once Twenty-First is short. */
const NUMBERS = NUMBER_WORDS.map((words, at) => {
  const [tens, units] = [Math.floor((at + 1) / 10), (at + 1) % 10];
  const ten = TENS[tens - 2];
  const ordinal = units ? `${ten} ${units}` : `${ten?.slice(0, -1)}ieth`;
  return [`${at + 1}`, words, ...(ten ? [ordinal] : [])];
});

const SAME_PHRASES = new Map(
  [
    KING,
    list('john f kennedy, john kennedy, j f kennedy, jfk, j f k, jf k'),
    list('franklin d roosevelt, franklin delano roosevelt, fdr, f d r, fd r'),
    list('lyndon b johnson, lyndon baines johnson, lbj, l b j, lb j'),
    list('cesar e chavez, cesar chavez'),
    list('rosa l parks, rosa parks'),
    list('general, gen'),
    list('sainte, ste'),
    ...NUMBERS,
  ].flatMap((phrases) => phrases.map((phrase) => [phrase, phrases] as const))
);
const LONGEST_PHRASE = 5;

/** Respells the longest phrase of the name that has other spellings. */
function withPhrases(name: string) {
  const words = name.split(' ');
  for (let size = Math.min(LONGEST_PHRASE, words.length); size > 0; size--) {
    for (let at = 0; at + size <= words.length; at++) {
      const same = SAME_PHRASES.get(words.slice(at, at + size).join(' '));
      if (same)
        return same.map((it) => words.toSpliced(at, size, it).join(' '));
    }
  }
  return [];
}

const PARTICLE = /\b(mc|mac|o|d|del|de|di|du|la|le|van)( ?)([a-z]{3,})/;

/** `Mc Pherson` and `McPherson`, `De La Cruz` and `Delacruz`. */
const withParticles = (name: string) => [
  name.replace(PARTICLE, (_all, particle: string, gap: string, rest: string) =>
    gap ? particle + rest : `${particle} ${shortWord(rest)}`
  ),
  name.replace(/\bde( ?)la\1/, (_all, gap: string) =>
    gap ? 'dela' : 'de la '
  ),
];

/** `Otter Creek South Rd`. Not `Avenue N`, which is named for a letter. */
function withDirections(name: string) {
  const words = name.split(' ');
  const at = words.findIndex((word) => DIRECTIONS.has(word));
  const isName = (word: string) =>
    !DIRECTIONS.has(word) && !STREET_TYPES.includes(word);
  if (at < 0 || !words.some(isName)) return [];
  return [...DIRECTIONS]
    .filter(([, short]) => short === DIRECTIONS.get(words[at] ?? ''))
    .map(([word]) => words.with(at, word).join(' '));
}

export const nameSpellings = (name: string) => [
  name,
  ...withPhrases(name),
  ...withParticles(name),
  ...withDirections(name),
];
