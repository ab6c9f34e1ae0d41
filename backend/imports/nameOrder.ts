// Clients write one name as `Ana Ruiz` and as `Ruiz, Ana`.
import { fold } from '@psf/core';

const SUFFIX = /^(jr|sr|ii|iii|iv)$/;
/** A longer name is a business's, or several people's. */
const MAX_WORDS = 6;

function splitOffSuffix(name: string) {
  const words = fold(name).split(' ').filter(Boolean);
  return {
    words: words.filter((word) => !SUFFIX.test(word)),
    suffix: words.filter((word) => SUFFIX.test(word)),
  };
}

/** `Ruiz Jr., Ana` as `ana ruiz jr`. Without a comma the order is not known, and stays. */
export function givenNameFirst(name: string) {
  if (!name.includes(',')) return name;
  const [surname = '', ...rest] = name.split(',');
  const { words, suffix } = splitOffSuffix([...rest, surname].join(' '));
  return [...words, ...suffix].join(' ');
}

/** The same for a name's words in any order. */
export const sortedWords = (name: string) =>
  fold(name).split(' ').sort().join('');

/** The ways in which a stored job may have this name, without their punctuation. */
export function ordersOf(name: string) {
  const { words, suffix } = splitOffSuffix(name);
  if (words.length > MAX_WORDS) return [name];
  const turned = words.flatMap((_, at) => {
    const [first, last] = [words.slice(at), words.slice(0, at)];
    return [
      [...first, ...last, ...suffix],
      [...first, ...suffix, ...last],
    ];
  });
  return [...new Set([name, ...turned.map((order) => order.join(' '))])];
}
