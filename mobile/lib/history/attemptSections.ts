import { t } from 'i18next';

import {
  type AttemptAddress,
  addressOfAttempt,
  addressText,
  mergeRules,
  offsetsOfRecord,
  pointOf,
} from '@psf/core';

import {
  accuracyText,
  answerText,
  distanceText,
  fieldLabel,
  flagLabel,
  lengthText,
} from '@/lib/attempts/wording';
import {
  caseNumberText,
  coordinatesText,
  documentsText,
} from '@/lib/jobs/jobText';
import { recordedTime } from '@/lib/utils/timeText';

import { type PartialView, decisionText } from './attemptView';

export interface AttemptLine {
  id: string;
  label: string;
  value: string;
  tone?: 'danger';
}

/** One line for each value that is not empty, in the order given. */
export const linesOf = <Id extends string>(
  values: Record<Id, string | null | undefined>,
  labelOf: (id: Id) => string
): AttemptLine[] =>
  (Object.keys(values) as Id[]).flatMap((id) => {
    const value = values[id];
    return value ? { id, label: labelOf(id), value } : [];
  });

/** Its distance and accuracy, worded against the limits that it was held to. */
export function measurementsOf(attempt: PartialView) {
  const {
    basis,
    outcome = 'nonservice',
    distanceM = null,
    accuracyM = null,
  } = attempt;
  const { maxDistanceM, maxAccuracyM } = mergeRules(
    basis?.rules ?? [],
    outcome
  );
  const address = addressOfAttempt<Partial<AttemptAddress>>(attempt);
  return {
    distance:
      address || distanceM === null
        ? distanceText(distanceM, address?.pinSource, maxDistanceM?.value)
        : t('history.fromFormerPin', { distance: lengthText(distanceM) }),
    /** False where only the lack of a position explains the lack of a distance. */
    isDistanceTold: distanceM !== null || address?.pinSource === null,
    accuracy:
      accuracyM === null ? null : accuracyText(accuracyM, maxAccuracyM.value),
  };
}

/** Each exception that was claimed, with its statement. */
export const exceptionLines = ({
  exceptions = [],
}: PartialView): AttemptLine[] =>
  exceptions.map(({ kind, statement }) => ({
    id: kind,
    label: flagLabel(kind),
    value: statement,
  }));

export function answerLines(attempt: PartialView) {
  const { personServed, description, notes, details = [] } = attempt;
  return [
    ...linesOf({ personServed, description }, fieldLabel),
    ...details.flatMap((detail) =>
      linesOf({ [detail.field]: answerText(detail) }, fieldLabel)
    ),
    ...linesOf({ notes }, fieldLabel),
  ];
}

/** Only once they are corrected. The trail has those that the phone showed. */
const papersLines = ({ papers }: PartialView) =>
  linesOf(
    {
      correctedRecipient: papers?.recipientName,
      correctedDocuments: papers?.documents.join('\n'),
    },
    (id) => t(`history.record.${id}`)
  );

const hazardLines = ({ hazard }: PartialView) =>
  linesOf({ hazard }, () => t('history.record.hazard')).map(
    (line): AttemptLine => ({ ...line, tone: 'danger' })
  );

/**
 * An attempt in words: where it was, what was answered and how it was recorded.
 * Nothing here comes from the job, which may have been edited since.
 */
export function attemptSections(attempt: PartialView) {
  const { basis, fixAt, receivedAt, filing } = attempt;
  const { distance, accuracy, isDistanceTold } = measurementsOf(attempt);
  const point = pointOf(attempt);
  const noPosition = attempt.lat === null ? t('fields.noPosition') : null;
  const zone = offsetsOfRecord(attempt);
  const timeText = (stamp?: string | null) =>
    stamp && recordedTime(stamp, 'datetime', zone);
  return {
    place: linesOf(
      {
        position: point ? coordinatesText(point) : noPosition,
        accuracy,
        distance: isDistanceTold ? distance : null,
      },
      (id) => t(`history.record.${id}`)
    ),
    exceptions: exceptionLines(attempt),
    answers: [
      ...hazardLines(attempt),
      ...answerLines(attempt),
      ...papersLines(attempt),
    ],
    trail: linesOf(
      {
        server: attempt.userName,
        recipient:
          basis?.recipientName &&
          `${basis.recipientName}, ${addressText(basis)}`,
        caseNumber:
          basis?.caseNumber === undefined
            ? null
            : caseNumberText(basis.caseNumber),
        documents: basis?.documents
          ? documentsText(basis.documents)
          : t('history.record.notRecorded'),
        started: timeText(attempt.createdAt),
        fixAt: timeText(fixAt),
        received: timeText(receivedAt),
        filed: filing && decisionText(filing, attempt),
      },
      (id) => t(`history.record.${id}`)
    ),
  };
}
