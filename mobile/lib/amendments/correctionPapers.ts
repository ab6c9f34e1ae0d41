import { NO_PAPERS, type Papers, papersOfAttempt } from '@psf/core';

import { parseLines } from '@/lib/office/parseText';

import type { CorrectionSubject, CorrectionValues } from './correctionValues';

/** As much of them as is known, once the job has left this device. */
export const jobPapersOf = ({ attempt, job }: CorrectionSubject): Papers =>
  job ?? {
    ...NO_PAPERS,
    recipientName: attempt.lastMove?.to.recipientName ?? '',
  };

/** The papers as their two fields hold them, and as a correction would ask for them. */
export function planPapers(
  { recipientName, documents }: CorrectionValues,
  subject: CorrectionSubject
) {
  const present = papersOfAttempt(subject.attempt, jobPapersOf(subject));
  const isTouched = recipientName !== null || documents !== null;
  const asked: Papers = {
    recipientName: recipientName?.trim() ?? present.recipientName,
    documents:
      documents === null
        ? present.documents
        : parseLines(documents, present.documents),
  };
  return {
    shown: {
      recipientName: recipientName ?? present.recipientName,
      documents: documents ?? present.documents.join('\n'),
    },
    asked: isTouched ? asked : undefined,
    hasDocuments: present.documents.length > 0,
  };
}
