import { isCatalogueField } from './catalogue';

/**
 * What two spellings of one question share. Case, spacing, Unicode form and the
 * curl of a quote make no difference. Accents and punctuation can carry meaning.
 */
export const questionKey = (question: string) =>
  question
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    // Going through both cases makes `ß` and `SS` alike, and `ς` and `σ`.
    .toLowerCase()
    .toUpperCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/ ?(\p{P}) ?/gu, '$1')
    .trim();

/**
 * A question's key is in capitals, so it is never a catalogue field's name:
 * `Age` takes any text, where `age` takes a number.
 */
export const fieldKey = (field: string) =>
  isCatalogueField(field) ? field : questionKey(field);

/** Each field once, as it was first spelled. */
export function distinctFields(fields: readonly string[]) {
  const keys = fields.map(fieldKey);
  return fields.filter((field, at) => keys.indexOf(fieldKey(field)) === at);
}
