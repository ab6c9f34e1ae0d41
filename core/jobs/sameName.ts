import { fold } from '../common/text';

const TITLES = ['mr', 'mrs', 'ms', 'miss', 'mx', 'dr', 'esq'];
const GENERATIONS = ['jr', 'sr', 'ii', 'iii', 'iv'];

const wordsOf = (name: string) =>
  fold(name.replace(/['’]/g, ''))
    .split(' ')
    .filter((word) => word && !TITLES.includes(word));

const isInitialOf = (letter: string, word: string) =>
  letter.length === 1 && word.startsWith(letter);

/** Each word is one of the name's, or its initial. A surname alone could be a relative's. */
function isShortFor(short: string[], name: string[]) {
  const others = name.filter((word) => !short.includes(word));
  const unmatched = short.filter((word) => !name.includes(word));
  return (
    short.length >= 2 &&
    unmatched.length < short.length &&
    unmatched.every((letter) => others.some((it) => isInitialOf(letter, it)))
  );
}

/** The same first and last words, with middle names added between them. */
const isLongFor = (long: string[], name: string[]) =>
  long[0] === name[0] && long.at(-1) === name.at(-1) && isShortFor(name, long);

/**
 * Whether a name given at the door can be the recipient's. Case, accents, order,
 * titles and middle names make no difference. A Jr. or Sr. that is added does.
 */
export function isRecipientName(given: string, recipientName: string) {
  const [said, named] = [wordsOf(given), wordsOf(recipientName)];
  if (said.join('') === named.join('')) return said.length > 0;
  const addsGeneration = said.some(
    (word) => GENERATIONS.includes(word) && !named.includes(word)
  );
  const bare = named.filter((word) => !GENERATIONS.includes(word));
  return !addsGeneration && (isShortFor(said, named) || isLongFor(said, bare));
}
