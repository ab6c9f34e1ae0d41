import { useState } from 'react';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AnswerInput } from '@/components/attempts/AnswerInput';
import { MoreDetailsButton } from '@/components/attempts/MoreDetailsButton';
import { isNeeded } from '@/lib/amendments/correctionCheck';
import { valueOf, withAnswer } from '@/lib/amendments/correctionForm';
import { requiredFieldHint } from '@/lib/attempts/wording';
import type { CorrectionState } from '@/lib/hooks/useCorrection';

import { ErrorTarget } from './FirstError';

/** The answers that were given or are required, and then the outcome's others. */
export function CorrectionAnswers({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const { control, plan, errors, subject } = state;
  const { attempt, job } = subject;
  const { fields, shownAnswers, corrected } = plan;
  const typed = useController({ control, name: 'answers' }).field;
  const [isOpen, setIsOpen] = useState(false);

  const hintOf = (field: string) => {
    if (!isNeeded(field, plan, attempt)) return undefined;
    const requirement = fields.required.find(({ value }) => value === field);
    return requirement
      ? requiredFieldHint(requirement, job?.clientName)
      : t('attempts.requiredForOther');
  };
  const input = (field: string) => (
    <ErrorTarget
      key={field}
      part="answer"
      field={field}
    >
      <AnswerInput
        field={field}
        hint={hintOf(field)}
        error={errors.find((error) => error.field === field)?.message}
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
            ? job?.recipientName
            : undefined
        }
      />
    </ErrorTarget>
  );
  // An answer that will be sent is never out of sight.
  const isTouched = (field: string) =>
    valueOf(typed.value, field) !== undefined;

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
