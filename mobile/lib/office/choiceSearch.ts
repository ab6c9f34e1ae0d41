import { foldedKey, keyMatcher } from '@psf/core';

interface Searchable {
  value: string;
  label: string;
  /** Other names that find it, such as Brooklyn for Kings County. */
  otherNames?: readonly string[];
}

/**
 * The options that have every word of a query. An exact label or value comes
 * first, such as Indiana for `in`, and then the labels that begin with it.
 */
export function findOptions<Option extends Searchable>(
  options: readonly Option[],
  query: string
) {
  const queryKey = foldedKey(query);
  const matches = keyMatcher(query);
  const rankOf = ({ value, label, otherNames = [] }: Option) => {
    const key = foldedKey(label);
    const otherKeys = otherNames.map(foldedKey);
    return [
      key === queryKey || foldedKey(value) === queryKey,
      key.startsWith(queryKey),
      otherKeys.some((other) => other.startsWith(queryKey)),
      [key, ...otherKeys].some(matches),
    ].indexOf(true);
  };
  return options
    .map((option) => ({ option, rank: rankOf(option) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ option }) => option);
}
