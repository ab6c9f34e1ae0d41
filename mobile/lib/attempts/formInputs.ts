import type { UseFormReturn } from 'react-hook-form';

import { type Draft, type ExceptionKind, chosenVisit } from '@psf/core';

import { toLocalTime, toTimestamp } from './attemptTime';
import type { CheckedForm } from './formCheck';
import {
  type AttemptFormValues,
  exceptionName,
  suggestedAnswers,
} from './formValues';
import type { GpsTracker } from './gpsTracker';

interface FormInputOptions {
  form: Pick<
    UseFormReturn<AttemptFormValues, unknown, Draft>,
    'getValues' | 'setValue'
  >;
  gps: Pick<GpsTracker, 'choose'>;
  getState(): CheckedForm;
}

/** The inputs that do more than set one value of the form. */
export const createFormInputs = ({
  form,
  gps,
  getState,
}: FormInputOptions) => ({
  /** Takes the time field's text. Until it is whole, the last time stands. */
  setLocalTime(text: string) {
    const { address, recordedAt } = getState();
    const time = toTimestamp(text, address.basis.zoneOffsets);
    const isPutBack = text === toLocalTime(recordedAt);
    if (time) form.setValue('editedTime', isPutBack ? null : time);
    form.setValue('partialTime', time ? null : text);
  },

  claimException(kind: ExceptionKind, isClaimed: boolean) {
    form.setValue(`${exceptionName(kind)}.isClaimed`, isClaimed);
    // Once the visit is chosen, a later reading cannot take the claim's place.
    const visit = chosenVisit(getState().visits);
    if (visit && kind === 'noGps' && isClaimed) gps.choose(visit.positions);
  },

  /** Fills a copy of another job's visit with what happened there. */
  takeSuggestion() {
    const suggestion = getState().draft.sameVisit?.suggestion;
    if (!suggestion) return;
    const answers = suggestedAnswers(form.getValues(), suggestion);
    for (const { index, value } of answers) {
      form.setValue(`answers.${index}.value`, value);
    }
    form.setValue('nonServiceReason', suggestion.nonServiceReason);
    form.setValue('outcome', suggestion.outcome);
  },
});
