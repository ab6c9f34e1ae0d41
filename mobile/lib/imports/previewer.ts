// Keeps a preview in step with what the coordinator has chosen.
import type {
  ImportPreview,
  PreviewRequest,
  PreviewRow,
  SheetRow,
} from '@psf/core';

import { isEqual } from '@/lib/office/forms';
import { Observable } from '@/lib/storage/observable';

import { type RowEdits, touchedRows } from './edits';
import { numbersOf } from './rows';

export interface Question {
  rows: SheetRow[];
  /** What can change every row. */
  choices: Omit<PreviewRequest, 'rows' | 'only' | keyof RowEdits>;
  edits: RowEdits;
  /** Goes up to ask again, as when the office's jobs or pins may have changed. */
  round: number;
}

export interface Answer {
  question: Question;
  preview: ImportPreview;
}

interface PreviewState {
  answer: Answer | null;
  /** Why the last question has no answer. */
  failure: unknown;
}

export const requestOf = ({ rows, choices, edits }: Question) => ({
  rows,
  ...choices,
  ...edits,
});

const differsOnlyInEdits = (a: Question, b: Question) =>
  a.rows === b.rows && a.round === b.round && isEqual(a.choices, b.choices);

export const isSameQuestion = (a: Question, b: Question) =>
  differsOnlyInEdits(a, b) &&
  (a.edits === b.edits || touchedRows(a.edits, b.edits).length === 0);

/** What is said of a repeat, or of a recipient's name, may be about another row. */
const dependsOnOthers = ({ duplicateOf, notices }: PreviewRow) =>
  (duplicateOf && 'row' in duplicateOf) ||
  notices.some(({ field }) => field === 'recipientName');

const rowsToAskAgain = ({ question, preview }: Answer, edits: RowEdits) => [
  ...new Set([
    ...touchedRows(question.edits, edits),
    ...numbersOf(preview.rows.filter(dependsOnOthers)),
  ]),
];

const readsAlike = (a: ImportPreview, b: ImportPreview) =>
  isEqual({ ...a, rows: null }, { ...b, rows: null });

export function createPreviewer(
  send: (request: PreviewRequest) => Promise<ImportPreview>
) {
  const state = new Observable<PreviewState>({ answer: null, failure: null });
  let latest: Question | null = null;

  async function previewOf(question: Question, known: Answer | null) {
    const request = requestOf(question);
    if (!known || !differsOnlyInEdits(known.question, question))
      return send(request);
    if (isSameQuestion(known.question, question)) return known.preview;

    const only = rowsToAskAgain(known, question.edits);
    const part = await send({ ...request, only });
    // Mending the last doubtful date, say, ends a question about every row.
    if (!readsAlike(part, known.preview)) return send(request);
    const renewed = new Map(part.rows.map((row) => [row.number, row]));
    const rows = known.preview.rows.map((it) => renewed.get(it.number) ?? it);
    return { ...part, rows };
  }

  /** Only the latest question's reply is kept, whenever the others arrive. */
  async function ask(question: Question) {
    if (latest && isSameQuestion(latest, question)) return;
    latest = question;
    const { answer, failure } = state.get();
    if (failure) state.patch({ failure: null });
    const outcome = await previewOf(question, answer).then(
      (preview) => ({ answer: { question, preview } }),
      (error: unknown) => ({ failure: error })
    );
    if (latest === question) state.patch(outcome);
  }

  return { state, ask };
}
