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

function mergePart<Values>(
  part: Part<Values>,
  { opened, mine, theirs }: Versions<Values>,
  { choices = {}, unconfirmed = [] }: MergeOptions<Values>
) {
  const asSaved = (values: Values) => part.asSaved?.(values, opened) ?? values;
  // Starting from the user's own save keeps it from being taken for a colleague's.
  const start = unconfirmed
    .map(asSaved)
    .reduce(
      (last, sent) =>
        wasStored(part, { opened: last, mine: sent, theirs }) ? sent : last,
      opened
    );
  return part.merge({ opened: start, mine: asSaved(mine), theirs }, choices);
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
