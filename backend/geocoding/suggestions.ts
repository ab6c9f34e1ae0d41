const MAX_SUGGESTIONS = 5;
const MIN_LIKENESS = 0.5;

const letterPairs = (key: string) =>
  new Set(Array.from(`${key}$`, (letter, at) => (key[at - 1] ?? '^') + letter));

/** Dice's coefficient: 1 for the same letter pairs, 0 for none in common. */
function likeness(one: string, other: string) {
  const [ours, theirs] = [letterPairs(one), letterPairs(other)];
  const shared = [...ours].filter((pair) => theirs.has(pair)).length;
  return (2 * shared) / (ours.size + theirs.size);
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
      score: typed && key.startsWith(typed) ? 1 : likeness(typed, key),
    }))
    .filter(({ score }) => score >= MIN_LIKENESS)
    .sort((one, other) => other.score - one.score)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name }) => name);
  return close.length > 0 ? `Did you mean ${listChoices(close)}?` : undefined;
}
