/** Splits a list wherever an item does not belong with the one before it. */
export function groupNeighbors<Item>(
  items: Item[],
  belongTogether: (last: Item, next: Item) => boolean
) {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const last = group?.at(-1);
    if (group && last && belongTogether(last, item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
