// Joins what a user typed in a form with what others have saved since it opened.
import { t } from 'i18next';

import { withoutInvisibles } from '@psf/core';

import { isEqual } from '../forms';

export interface Versions<Values> {
  opened: Values;
  mine: Values;
  theirs: Values;
}

export type Side = 'mine' | 'theirs';

/** By a conflict's key. One that is not settled yet keeps the user's value. */
export type Choices = Partial<Record<string, Side>>;

/** Something that someone else changed, in words. */
export interface Change {
  key: string;
  label: string;
  /** The backend's names for it, which say who changed it. */
  sources: string[];
  theirs: string;
  was?: string;
  /** Only a conflict has it: the user changed the same thing in another way. */
  mine?: string;
}

export const isConflicting = (change: Change) => change.mine !== undefined;

export interface Merged<Values> {
  values: Values;
  changes: Change[];
}

export type FieldOf<Values> = keyof Values & string;

/** Fields that are merged together. */
export interface Part<Values> {
  fields: FieldOf<Values>[];
  /** Typed values as they would be stored, where that depends on what was opened. */
  asSaved?: (values: Values, opened: Values) => Values;
  merge: (
    versions: Versions<Values>,
    choices: Choices
  ) => Merged<Partial<Values>>;
}

interface MergeOptions<Values> {
  choices?: Choices;
  /** Saves of this form whose reply was lost. Any of them may have been stored. */
  unconfirmed?: Values[];
  /** The sources that colleagues have edited since such a save. */
  editedSince?: string[];
}

export type Merge<Values> = (
  versions: Versions<Values>,
  options?: MergeOptions<Values>
) => Merged<Values>;

/** Equal for values that differ only in what the backend tidies. */
export const tidyKey = (value: unknown) =>
  JSON.stringify(value, (_, inner: unknown) =>
    typeof inner === 'string'
      ? withoutInvisibles(inner)
          .trim()
          .replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? '\n' : ' '))
          .replace(/,?\n/g, ', ')
      : inner
  );

const plainText = (value: unknown) =>
  typeof value === 'boolean'
    ? t(`fields.choice.${value ? 'yes' : 'no'}`)
    : String(value).trim();

interface ValueOptions<Values> {
  label: string;
  text?: (values: Values) => string;
  sources?: string[];
}

/** One value, in one field or in several that only make sense together. */
export function valuePart<Values>(
  fields: [FieldOf<Values>, ...FieldOf<Values>[]],
  { label, text, sources = fields }: ValueOptions<Values>
): Part<Values> {
  const [key] = fields;
  const pick = (values: Values) =>
    Object.fromEntries(
      fields.map((field) => [field, values[field]])
    ) as Partial<Values>;
  const isAlike = (a: Values, b: Values) =>
    tidyKey(pick(a)) === tidyKey(pick(b));
  const textOf = (values: Values) =>
    (text?.(values) ?? plainText(values[key])) || t('merging.blank');
  return {
    fields,
    merge: ({ opened, mine, theirs }, choices) => {
      if (isAlike(theirs, opened) || isAlike(theirs, mine)) {
        const isUntouched = isEqual(pick(mine), pick(opened));
        return { values: pick(isUntouched ? theirs : mine), changes: [] };
      }
      const isConflict = !isAlike(mine, opened);
      const isMine = isConflict && choices[key] !== 'theirs';
      const change: Change = {
        ...{ key, label, sources, theirs: textOf(theirs), was: textOf(opened) },
        ...(isConflict && { mine: textOf(mine) }),
      };
      return { values: pick(isMine ? mine : theirs), changes: [change] };
    },
  };
}

/** Whether the stored values have all that a save changed in this part. */
function wasStored<Values>(part: Part<Values>, versions: Versions<Values>) {
  const { opened, theirs } = versions;
  if (part.fields.every((it) => isEqual(theirs[it], opened[it]))) return false;
  const { values, changes } = part.merge(versions, {});
  if (changes.some(isConflicting)) return false;
  const joined = { ...theirs, ...values };
  const rest = part.merge({ opened: joined, mine: joined, theirs }, {});
  return rest.changes.length === 0;
}

/**
 * A lost save that left no trace may never have arrived, or a colleague may have
 * put the old value back. If one has edited that value since, the user chooses.
 */
function findUndoing<Values>(
  part: Part<Values>,
  versions: Versions<Values>,
  sent: Values,
  editedSince: string[]
) {
  const ifNeverStored = part.merge(versions, {});
  if (ifNeverStored.changes.some(isConflicting)) return undefined;
  const overSent = { ...versions, opened: sent };
  const keys = part.merge(overSent, {}).changes.map(({ key }) => key);
  const { values } = part.merge(
    overSent,
    Object.fromEntries(keys.map((key) => [key, 'theirs']))
  );
  const mine = { ...versions.theirs, ...ifNeverStored.values };
  const theirs = { ...versions.theirs, ...values };
  const changesFrom = (from: Values, to: Values) =>
    part.merge({ opened: from, mine: from, theirs: to }, {}).changes;
  const textOf = (changes: Change[]) =>
    changes.map((it) => it.theirs).join('\n');

  const undone = changesFrom(mine, theirs);
  const sources = undone.flatMap((it) => it.sources);
  if (!undone[0] || !sources.some((it) => editedSince.includes(it))) {
    return undefined;
  }
  const conflict: Change = {
    key: `${part.fields.join()} undone`,
    label: undone[0].label,
    sources,
    theirs: textOf(undone),
    mine: textOf(changesFrom(theirs, mine)),
  };
  return { conflict, values };
}

function mergePart<Values>(
  part: Part<Values>,
  { opened, mine, theirs }: Versions<Values>,
  { choices = {}, unconfirmed = [], editedSince = [] }: MergeOptions<Values>
) {
  const asSaved = (values: Values) => part.asSaved?.(values, opened) ?? values;
  const lost = unconfirmed.map(asSaved);
  // Starting from the user's own save keeps it from being taken for a colleague's.
  const start = lost.reduce(
    (last, sent) =>
      wasStored(part, { opened: last, mine: sent, theirs }) ? sent : last,
    opened
  );
  const versions = { opened: start, mine: asSaved(mine), theirs };
  const merged = part.merge(versions, choices);
  const sent = lost.at(-1) ?? start;
  const undoing =
    sent !== start && findUndoing(part, versions, sent, editedSince);
  if (!undoing) return merged;
  const { conflict, values } = undoing;
  return {
    values: choices[conflict.key] === 'theirs' ? values : merged.values,
    changes: [conflict, ...merged.changes],
  };
}

/** A field that is in none of the parts is one plain value. */
export const formMerge =
  <Values extends object>(
    labels: Record<string, string>,
    parts: Part<Values>[] = []
  ): Merge<Values> =>
  (versions, options = {}) => {
    const all = (Object.keys(versions.theirs) as FieldOf<Values>[]).map(
      (field) =>
        parts.find(({ fields }) => fields.includes(field)) ??
        valuePart<Values>([field], { label: labels[field] ?? field })
    );
    const results = [...new Set(all)].map((part) =>
      mergePart(part, versions, options)
    );
    return {
      values: results.reduce(
        (values, result) => ({ ...values, ...result.values }),
        versions.theirs
      ),
      changes: results.flatMap(({ changes }) => changes),
    };
  };
