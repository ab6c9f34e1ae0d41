import { foldedKey, keyMatcher } from '@psf/core';

/**
 * The options that have every word of a query. An exact label or value comes
 * first, such as Indiana for `in`, and then the labels that begin with it.
 */
export function findOptions<Option extends { value: string; label: string }>(
  options: readonly Option[],
  query: string
) {
  const queryKey = foldedKey(query);
  const matches = keyMatcher(query);
  const rankOf = ({ value, label }: Option) => {
    const key = foldedKey(label);
    return [
      key === queryKey || foldedKey(value) === queryKey,
      key.startsWith(queryKey),
      matches(key),
    ].indexOf(true);
  };
  return options
    .map((option) => ({ option, rank: rankOf(option) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ option }) => option);
}
