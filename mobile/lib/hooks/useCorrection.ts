import { useForm, useWatch } from 'react-hook-form';

import { type Attempt, applyAmendments } from '@psf/core';

import { checkCorrection } from '@/lib/amendments/correctionCheck';
import { planCorrection } from '@/lib/amendments/correctionForm';
import {
  type CorrectionValues,
  UNTOUCHED,
  withoutReverted,
} from '@/lib/amendments/correctionValues';
import { reasonResolver } from '@/lib/amendments/reasonResolver';
import type { SendResult } from '@/lib/amendments/sendAmendment';

import { useResumableForm, useUnsavedForm } from './office/useUnsavedForms';
import { useAmendmentSender } from './useAmendmentSender';
import { useJobDetail } from './useJobDetail';
import { useRules } from './useJobs';

const resolver = reasonResolver<CorrectionValues>('correct');

/** The state of the form that corrects this attempt. */
export function useCorrection(
  opened: Attempt,
  onDone: () => void,
  wantedField?: string
) {
  const resumed = useUnsavedForm('correction', opened.id);
  const sender = useAmendmentSender(
    resumed?.record?.original ?? opened,
    onDone,
    resumed?.newId
  );
  const attempt = applyAmendments(sender.seen);
  const { job } = useJobDetail(attempt.jobId);
  const subject = { attempt, job, officeRules: useRules(), wantedField };
  const form = useForm<CorrectionValues>({
    defaultValues: UNTOUCHED,
    resolver,
    shouldFocusError: false,
  });
  const values = useWatch({
    control: form.control,
    compute: (all: CorrectionValues) => all,
  });
  const { isDirty, submitCount, errors: formErrors } = form.formState;
  const hasUnsavedChanges = isDirty && !sender.isDone;
  const record = { id: opened.id, original: sender.seen, field: wantedField };
  useResumableForm(form, resumed, () =>
    hasUnsavedChanges ? { kind: 'correction', record, newId: sender.id } : null
  );
  const isSubmitted = submitCount > 0;
  const plan = planCorrection(values, subject);
  const errors = checkCorrection(plan, attempt);

  /** Whether nothing is left to save. */
  const settle = ({ status, latest }: SendResult) => {
    const typed = form.getValues();
    if (status === 'overtaken') {
      const correction = planCorrection(typed, subject);
      form.reset(withoutReverted(typed, attempt, correction), {
        keepDefaultValues: true,
        keepSubmitCount: true,
      });
      return false;
    }
    // The user may have typed on, during this try or since one that seemed lost.
    const saved = { ...subject, attempt: applyAmendments(latest) };
    return planCorrection(typed, saved).isEmpty;
  };

  const isReady = errors.length === 0 && !plan.isEmpty;
  const submit = () =>
    void form.handleSubmit(
      ({ reason }) =>
        isReady &&
        sender.send({ kind: 'correct', changes: plan.request, reason }, settle),
      // The reason comes last on the form, so any other error goes first.
      () => isReady && form.setFocus('reason')
    )();

  return {
    control: form.control,
    sender,
    subject,
    plan,
    errors: errors.filter(({ isBlank }) => isSubmitted || !isBlank),
    hasReasonError: formErrors.reason !== undefined,
    submitCount,
    hasUnsavedChanges,
    isResumed: resumed !== undefined,
    submit,
  };
}

export type CorrectionState = ReturnType<typeof useCorrection>;
