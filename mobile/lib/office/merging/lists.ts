// A list keeps both people's additions and removals.
import { t } from 'i18next';

import { isEqual } from '../forms';
import { parseLines } from '../parseText';
import {
  type Change,
  type Choices,
  type FieldOf,
  type Merged,
  type Part,
  type Versions,
  tidyKey,
} from './merge';

interface ListOptions<Item> {
  label: string;
  text: (item: Item) => string;
  sources?: string[];
  /** What makes two items the same one. */
  keyOf?: (item: Item) => string;
  /** An item holds more than its key, so two people can edit one differently. */
  hasDetails?: boolean;
  /** Items are typed, not ticked, so one in another's place is its rewording. */
  isTyped?: boolean;
}

const mapVersions = <From, To>(
  { opened, mine, theirs }: Versions<From>,
  read: (values: From) => To
) => ({ opened: read(opened), mine: read(mine), theirs: read(theirs) });

/** A repeated item counts each time, as two subpoenas do. */
function byKey<Item>(items: Item[], keyOf: (item: Item) => string) {
  const keyed = new Map<string, Item>();
  for (const item of items) {
    let key = keyOf(item);
    while (keyed.has(key)) key += '\n';
    keyed.set(key, item);
  }
  return keyed;
}

/** Gives an item that both people reworded its old key, so that one wording is chosen. */
function pairRewordings<Item>(lists: Versions<Map<string, Item>>) {
  const all = Object.values(lists);
  const holders = (key: string) => all.filter((it) => it.has(key)).length;
  // What only one version has, by its place after an item that all have.
  const { opened, mine, theirs } = mapVersions(lists, (items) => {
    const byPlace = new Map<string, string>();
    let place = '';
    for (const key of items.keys()) {
      if (holders(key) === all.length) place = `${key}\0`;
      if (holders(key) === 1) byPlace.set((place += '+'), key);
    }
    return byPlace;
  });
  const oldKeys = new Map<string | undefined, string>();
  for (const [place, key] of opened) {
    if (!mine.has(place) || !theirs.has(place)) continue;
    oldKeys.set(mine.get(place), key).set(theirs.get(place), key);
  }
  return mapVersions(
    lists,
    (items) =>
      new Map([...items].map(([key, item]) => [oldKeys.get(key) ?? key, item]))
  );
}

function mergeList<Item>(
  name: string,
  lists: Versions<Item[]>,
  choices: Choices,
  options: ListOptions<Item>
): Merged<Item[]> {
  const { label, text, sources = [name], keyOf = tidyKey } = options;
  const keyed = mapVersions(lists, (items) => byKey(items, keyOf));
  const { opened, mine, theirs } = options.isTyped
    ? pairRewordings(keyed)
    : keyed;
  const contentOf = options.hasDetails ? tidyKey : keyOf;
  const isAlike = (a?: Item, b?: Item) =>
    a === undefined || b === undefined
      ? a === b
      : contentOf(a) === contentOf(b);
  const textOf = (item?: Item) =>
    item === undefined ? t('merging.removed') : text(item);

  // The order is theirs only if the user left the list alone.
  const order = isEqual(lists.mine, lists.opened)
    ? [theirs, mine]
    : [mine, theirs];
  const keys = new Set([...order, opened].flatMap((it) => [...it.keys()]));
  const values: Item[] = [];
  const conflicts: Change[] = [];
  const news: string[] = [];
  for (const itemKey of keys) {
    const [was, my, their] = [opened, mine, theirs].map((it) =>
      it.get(itemKey)
    );
    let kept = their;
    if (isAlike(their, was) || isAlike(their, my)) {
      if (!isEqual(my, was)) kept = my;
    } else if (isAlike(my, was)) {
      const verb =
        their === undefined ? 'gone' : was === undefined ? 'added' : 'edited';
      news.push(t(`merging.item.${verb}`, { item: textOf(their ?? was) }));
    } else {
      const key = `${name} ${itemKey}`;
      conflicts.push({
        ...{ key, label, sources, mine: textOf(my), theirs: textOf(their) },
        ...(was !== undefined && { was: text(was) }),
      });
      if (choices[key] !== 'theirs') kept = my;
    }
    if (kept !== undefined) values.push(kept);
  }
  const summary = { key: name, label, sources, theirs: news.join('\n') };
  return {
    values,
    changes: [...conflicts, ...(news.length > 0 ? [summary] : [])],
  };
}

export const listPart = <Values, Item>(
  field: FieldOf<Values>,
  options: ListOptions<Item>
): Part<Values> => ({
  fields: [field],
  merge: (versions, choices) => {
    const lists = mapVersions(versions, (values) => values[field] as Item[]);
    const { values, changes } = mergeList(field, lists, choices, options);
    return { values: { [field]: values } as Partial<Values>, changes };
  },
});

/** A text with one item on each line. */
export const linesPart = <Values>(
  field: FieldOf<Values>,
  options: Omit<ListOptions<string>, 'text'> & { split?: typeof parseLines }
): Part<Values> => ({
  fields: [field],
  merge: (versions, choices) => {
    const { split = parseLines } = options;
    const texts = mapVersions(versions, (values) => String(values[field]));
    const stored = texts.theirs.split('\n');
    const lists = mapVersions(texts, (text) => split(text, stored));
    const { values, changes } = mergeList(field, lists, choices, {
      ...options,
      text: String,
      isTyped: true,
    });
    // What was typed stays as it is, unless there is something to put in it.
    const text = isEqual(values, lists.mine) ? texts.mine : values.join('\n');
    return { values: { [field]: text } as Partial<Values>, changes };
  },
});
