import { useState } from 'react';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { answersOf, choicesOf } from '@psf/core';

import { AnswerInput } from '@/components/attempts/AnswerInput';
import { MoreDetailsButton } from '@/components/attempts/MoreDetailsButton';
import { errorAt, isNeeded } from '@/lib/amendments/correctionCheck';
import { valueOf, withAnswer } from '@/lib/amendments/correctionValues';
import { requiredFieldHint } from '@/lib/attempts/wording';
import type { CorrectionState } from '@/lib/hooks/useCorrection';

import { FieldTarget } from './FieldTarget';

/** The answers that were given or are required, and then the outcome's others. */
export function CorrectionAnswers({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const { control, plan, errors, subject } = state;
  const { attempt, job } = subject;
  const { fields, shownAnswers, corrected } = plan;
  const typed = useController({ control, name: 'answers' }).field;
  const [isOpen, setIsOpen] = useState(false);

  // An answer that will be sent is never out of sight.
  const isTouched = (field: string) =>
    valueOf(typed.value, field) !== undefined;
  const hintOf = (field: string) => {
    // From the record, so that no hint goes and moves the choices under a thumb.
    const value = valueOf(answersOf(attempt), field);
    const choices: readonly string[] = choicesOf(field);
    // An older phone takes a newer field as typed text, which no choice shows.
    if (value && choices.length > 0 && !choices.includes(value)) {
      return t('amendments.correct.typedAs', { value });
    }
    if (field === fields.wanted && !value) {
      return t('amendments.correct.forProof');
    }
    if (!isNeeded(field, plan, attempt)) return undefined;
    const requirement = fields.required.find(({ value }) => value === field);
    return requirement
      ? requiredFieldHint(requirement, job?.clientName)
      : t('attempts.requiredForOther');
  };
  const input = (field: string) => (
    <FieldTarget
      key={field}
      part="answer"
      field={field}
    >
      <AnswerInput
        field={field}
        hint={hintOf(field)}
        error={errorAt(errors, 'answer', field)}
        value={valueOf(shownAnswers, field) ?? ''}
        onChange={(value) =>
          typed.onChange(withAnswer(typed.value, { field, value }))
        }
        // A choice that the record holds must stay on offer, so only the name is told.
        recipientKind={
          field === 'personServed' ? job?.recipientKind : undefined
        }
        recipientName={
          field === 'personServed' && corrected.outcome === 'personal'
            ? plan.papers.shown.recipientName.trim()
            : undefined
        }
      />
    </FieldTarget>
  );

  return (
    <>
      {fields.main.map(input)}
      {fields.more.length > 0 && (
        <MoreDetailsButton
          isOpen={isOpen}
          filledCount={
            fields.more.filter((it) => valueOf(typed.value, it)).length
          }
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
      {fields.more.filter((field) => isOpen || isTouched(field)).map(input)}
    </>
  );
}
