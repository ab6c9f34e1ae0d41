import { keyMatcher, searchKey } from '@psf/core';

/**
 * The options that hold every word of a query. First comes one that it names
 * by its value, as `in` does Indiana, then those that begin with it.
 */
export function findOptions<Option extends { value: string; label: string }>(
  options: readonly Option[],
  query: string
) {
  const sought = searchKey(query);
  const matches = keyMatcher(query);
  const rankOf = ({ value, label }: Option) => {
    const key = searchKey(label);
    return [
      key === sought || searchKey(value) === sought,
      key.startsWith(sought),
      matches(key),
    ].indexOf(true);
  };
  return options
    .map((option) => ({ option, rank: rankOf(option) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ option }) => option);
}
