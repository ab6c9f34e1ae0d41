import { t } from 'i18next';

import {
  CLOSING_FIELDS,
  FEDERAL,
  GENERAL_WORDING,
  STATE_NAMES,
  type Wording,
  type WordingChange,
  fillClosing,
  stateName,
  wordingChangeSchema,
} from '@psf/core';

import { jurisdictionText } from '@/lib/jobs/jobText';

import { resolverFor } from './forms';

export type WordingValues = Wording['standard'];

export const wordingValuesOf = (wording: WordingValues): WordingValues => ({
  closing: wording.closing,
  hasNotaryBlock: wording.hasNotaryBlock,
});

export const wordingResolver = resolverFor<WordingValues>(
  wordingChangeSchema,
  (values) => values
);

/** A standard value goes as null, so that it follows the standard from now on. */
export const toWordingChange = (
  { closing, hasNotaryBlock }: Partial<WordingValues>,
  { standard, updatedAt }: Wording
): WordingChange => ({
  closing: closing === standard.closing ? null : closing,
  hasNotaryBlock:
    hasNotaryBlock === standard.hasNotaryBlock ? null : hasNotaryBlock,
  updatedAt,
});

export const differsFromStandard = (
  { closing, hasNotaryBlock }: WordingValues,
  { standard }: Wording
) => closing !== standard.closing || hasNotaryBlock !== standard.hasNotaryBlock;

export const isEdited = (wording: Wording) =>
  differsFromStandard(wording, wording);

export const wordingName = (jurisdiction: string) =>
  jurisdiction === GENERAL_WORDING
    ? t('wordings.general')
    : jurisdictionText(jurisdiction);

export const wordingTitle = (jurisdiction: string) =>
  t('wordings.editorTitle', { jurisdiction: wordingName(jurisdiction) });

/** A state that has no standard of its own. */
export const followsGeneral = ({ jurisdiction, law }: Wording) =>
  law === null && jurisdiction !== GENERAL_WORDING;

/** The list leaves out the states that only repeat the general wording. */
export const isListed = (wording: Wording) =>
  !followsGeneral(wording) || isEdited(wording);

const rankOf = ({ jurisdiction }: Wording) =>
  [FEDERAL, GENERAL_WORDING].indexOf(jurisdiction);

/** The general wording, the federal one, and then the states by name. */
export const byJurisdiction = (a: Wording, b: Wording) =>
  rankOf(b) - rankOf(a) ||
  wordingName(a.jurisdiction).localeCompare(wordingName(b.jurisdiction));

export const previewClosing = (closing: string, jurisdiction: string) =>
  fillClosing(closing.trim(), {
    ...t('wordings.sample', { returnObjects: true }),
    ...(jurisdiction in STATE_NAMES && { state: stateName(jurisdiction) }),
  });

export const FIELDS_IN_BRACES = CLOSING_FIELDS.map((field) => `{${field}}`);

/** What is in braces but is no field, such as `{Name}`. */
export const findUnknownFields = (closing: string) =>
  [...new Set(closing.match(/\{[^{}]*\}/g))].filter(
    (braced) => !FIELDS_IN_BRACES.includes(braced)
  );

export interface TextRange {
  start: number;
  end: number;
}

/** Puts a field in place of the selection, with a space where it would touch a word. */
export function insertField(text: string, selection: TextRange, field: string) {
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);
  const head = before + (/[^\s([“"]$/.test(before) ? ' ' : '') + field;
  const tail = (/^[\p{L}\p{N}{]/u.test(after) ? ' ' : '') + after;
  return { text: head + tail, caret: head.length };
}
