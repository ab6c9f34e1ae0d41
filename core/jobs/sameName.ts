import { fold } from '../common/text';

const TITLES = ['mr', 'mrs', 'ms', 'miss', 'mx', 'dr', 'esq'];
const GENERATIONS = ['jr', 'sr', 'ii', 'iii', 'iv'];

const wordsOf = (name: string) =>
  fold(name.replace(/['’]/g, ''))
    .split(' ')
    .filter((word) => word && !TITLES.includes(word));

const isInitialOf = (letter: string, word: string) =>
  letter.length === 1 && word.startsWith(letter);

/** Two words at least, since a surname alone could be a relative's. */
const isWithin = (shorter: string[], longer: string[]) =>
  shorter.length >= 2 &&
  shorter.some((word) => word.length > 1) &&
  shorter.every((word) =>
    longer.some((other) => other === word || isInitialOf(word, other))
  );

/**
 * Whether a name given at the door can be the recipient's. Case, accents, order,
 * titles and middle names make no difference. A Jr. or Sr. that is added does.
 */
export function isRecipientName(given: string, recipientName: string) {
  const [said, named] = [wordsOf(given), wordsOf(recipientName)];
  if (said.join('') === named.join('')) return true;
  const addsGeneration = said.some(
    (word) => GENERATIONS.includes(word) && !named.includes(word)
  );
  const bare = named.filter((word) => !GENERATIONS.includes(word));
  return !addsGeneration && (isWithin(said, named) || isWithin(bare, said));
}
