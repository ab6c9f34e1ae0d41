import { useState } from 'react';

import { answerTo } from '@psf/core';

import { AnswerField } from './AnswerField';
import { useAttemptState } from './AttemptContext';
import { CAUSE } from './CauseField';
import { MoreDetailsButton } from './MoreDetailsButton';

/** An answer that will be sent is never out of sight. */
function OptionalField({ field, isOpen }: { field: string; isOpen: boolean }) {
  const isFilled = useAttemptState(({ draft }) => !!answerTo(draft, field));
  // It stays while its text is being cleared and typed again.
  const [wasFilled, setWasFilled] = useState(isFilled);
  if (isFilled && !wasFilled) setWasFilled(true);
  return isOpen || wasFilled ? <AnswerField field={field} /> : null;
}

/** The fields that suit the outcome and that no rule requires. */
export function MoreDetails() {
  const fields = useAttemptState(({ plan }) => plan.optionalFields).filter(
    (field) => field !== 'notes' && field !== CAUSE
  );
  const filledCount = useAttemptState(
    ({ draft }) => fields.filter((field) => answerTo(draft, field)).length
  );
  const [isOpen, setIsOpen] = useState(false);
  if (fields.length === 0) return null;

  return (
    <>
      <MoreDetailsButton
        isOpen={isOpen}
        filledCount={filledCount}
        onPress={() => setIsOpen(!isOpen)}
      />
      {fields.map((field) => (
        <OptionalField
          key={field}
          field={field}
          isOpen={isOpen}
        />
      ))}
    </>
  );
}
