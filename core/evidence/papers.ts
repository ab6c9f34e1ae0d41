import { type InferType, array, object } from 'yup';

import { LIMITS } from '../common/limits';
import { filledText } from '../common/primitives';

export const papersSchema = object({
  recipientName: filledText(),
  documents: array(filledText()).max(LIMITS.documentsPerJob).required(),
});
/** What was to be served, and on whom. */
export type Papers = InferType<typeof papersSchema>;

export const NO_PAPERS: Papers = { recipientName: '', documents: [] };

interface WithPapers {
  /** From a correction, or from before it was moved away and back. */
  papers?: Papers;
  basis?: Partial<Papers> | null;
  filing?: object;
  lastMove: object | null;
}

/**
 * The papers that the phone showed at the door, whatever the office has changed
 * since, unless they were another job's. Takes an attempt as amended.
 */
export function recordedPapersOf(attempt: WithPapers): Papers | undefined {
  const shown = attempt.lastMove || attempt.filing ? null : attempt.basis;
  const { recipientName, documents = [] } = attempt.papers ?? shown ?? {};
  return recipientName === undefined ? undefined : { recipientName, documents };
}

/** The same, with the job's standing in for what the attempt did not record. */
export function papersOfAttempt(attempt: WithPapers, job: Papers): Papers {
  const { recipientName, documents } = recordedPapersOf(attempt) ?? job;
  return {
    recipientName,
    documents: documents.length > 0 ? documents : job.documents,
  };
}
