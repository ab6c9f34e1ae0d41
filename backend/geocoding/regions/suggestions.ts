const MAX_SUGGESTIONS = 5;
const MIN_SIMILARITY = 0.5;

const letterPairs = (key: string) =>
  new Set(Array.from(`${key}$`, (letter, at) => (key[at - 1] ?? '^') + letter));

/** Dice's coefficient: 1 for the same letter pairs, 0 for none in common. */
function similarity(one: string, other: string) {
  const [pairs, otherPairs] = [letterPairs(one), letterPairs(other)];
  const shared = [...pairs].filter((pair) => otherPairs.has(pair)).length;
  return (2 * shared) / (pairs.size + otherPairs.size);
}

export const listChoices = (names: string[]) =>
  new Intl.ListFormat('en-US', { type: 'disjunction' }).format(names);

/** A sentence offering the places spelled most like `typed`, if any is close. */
export function suggest(
  typed: string,
  places: { name: string; key: string }[]
) {
  const close = places
    .map(({ name, key }) => ({
      name,
      score: typed && key.startsWith(typed) ? 1 : similarity(typed, key),
    }))
    .filter(({ score }) => score >= MIN_SIMILARITY)
    .sort((one, other) => other.score - one.score)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name }) => name);
  return close.length > 0 ? `Did you mean ${listChoices(close)}?` : undefined;
}
