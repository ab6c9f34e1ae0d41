import { t } from 'i18next';

import { hasOtherReason } from '@psf/core';

import { explanationHint } from '@/lib/attempts/warningWording';
import { requiredFieldHint } from '@/lib/attempts/wording';

import { AnswerField } from './AnswerField';
import { useAttemptContext, useAttemptState } from './AttemptContext';
import { WarningsAboveNotes } from './WarningBanners';

function NotesField() {
  const { clientName } = useAttemptContext();
  const hint = useAttemptState(({ draft, plan, warnings }) => {
    if (warnings.length > 0) return explanationHint(warnings);
    const required = plan.fields.find(({ value }) => value === 'notes');
    if (required) return requiredFieldHint(required, clientName);
    return t(
      hasOtherReason(draft) ? 'attempts.requiredForOther' : 'attempts.optional'
    );
  });
  return (
    <AnswerField
      field="notes"
      hint={hint}
      above={<WarningsAboveNotes />}
    />
  );
}

/** The fields that the rules require, each naming its rule, and the notes. */
export function RuleFields() {
  const { clientName } = useAttemptContext();
  const fields = useAttemptState(({ plan }) => plan.fields);
  return (
    <>
      {fields
        .filter(({ value }) => value !== 'notes')
        .map((requirement) => (
          <AnswerField
            key={requirement.value}
            field={requirement.value}
            hint={requiredFieldHint(requirement, clientName)}
          />
        ))}
      <NotesField />
    </>
  );
}
