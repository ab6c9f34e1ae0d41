import { useTranslation } from 'react-i18next';

import { type Requirement, hasOtherReason } from '@psf/core';

import { requirementSource } from '@/lib/attempts/wording';

import { AnswerField } from './AnswerField';
import { useAttemptContext, useAttemptState } from './AttemptContext';
import { WarningBanners } from './WarningBanners';

/** The fields that the rules require, each naming its rule, and the notes. */
export function RuleFields() {
  const { t } = useTranslation();
  const { clientName } = useAttemptContext();
  const fields = useAttemptState(({ plan }) => plan.fields);
  const ownNotesHint = useAttemptState(({ draft, warnings }) => {
    if (warnings.length > 0) return 'required';
    return hasOtherReason(draft) ? 'requiredForOther' : 'optional';
  });

  const requiredBy = (requirement: Requirement<string>) =>
    t('attempts.requiredBy', {
      source: requirementSource(requirement, clientName),
    });
  const notes = fields.find(({ value }) => value === 'notes');

  return (
    <>
      {fields
        .filter((requirement) => requirement !== notes)
        .map((requirement) => (
          <AnswerField
            key={requirement.value}
            field={requirement.value}
            hint={requiredBy(requirement)}
          />
        ))}
      <AnswerField
        field="notes"
        hint={notes ? requiredBy(notes) : t(`attempts.${ownNotesHint}`)}
        above={<WarningBanners />}
      />
    </>
  );
}
