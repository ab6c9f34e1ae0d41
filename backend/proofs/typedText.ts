// What people typed, as a proof prints it. So a text of invisible characters
// counts as none, and no line break can pass for a new paragraph.
import { type AnswerFields, type Detail, answersOf } from '@psf/core';

import { toPrinted } from './pdf/text/families';

export const printedLine = (text: string) =>
  toPrinted(text).replace(/\n+/g, ' ');

export const printedLines = (texts: string[]) =>
  texts.map(printedLine).filter(Boolean);

/** These are printed in quotation marks, and keep their line breaks. */
const LONG_ANSWERS = ['notes', 'description'];

/**
 * One for each question, in a fixed order. A program can send two answers to one
 * question, and then the proof gives both, since it cannot know which is true.
 */
export function printedAnswers(attempt: AnswerFields): Detail[] {
  const byField = new Map<string, string[]>();
  for (const { field, value } of answersOf(attempt)) {
    const text = (LONG_ANSWERS.includes(field) ? toPrinted : printedLine)(
      value
    );
    const others = byField.get(field) ?? [];
    if (text && !others.some((it) => it.toLowerCase() === text.toLowerCase())) {
      byField.set(field, [...others, text]);
    }
  }
  return [...byField]
    .map(([field, texts]) => ({ field, value: texts.join('; ') }))
    .sort((a, b) => (a.field < b.field ? -1 : 1));
}

export { toPrinted as printedText };
