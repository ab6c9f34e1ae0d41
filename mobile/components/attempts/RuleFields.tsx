import { useTranslation } from 'react-i18next';

import { type Demand, hasOtherReason } from '@psf/core';

import { demandSource } from '@/lib/attempts/wording';

import { AnswerField } from './AnswerField';
import { useAttemptState, useOpenAttempt } from './AttemptContext';
import { ConcernBanners } from './ConcernBanners';

/** The fields that the rules require, each naming its rule, and the notes. */
export function RuleFields() {
  const { t } = useTranslation();
  const { clientName } = useOpenAttempt();
  const fields = useAttemptState(({ plan }) => plan.fields);
  const ownNotesHint = useAttemptState(({ draft, concerns }) => {
    if (concerns.length > 0) return 'required';
    return hasOtherReason(draft) ? 'requiredForOther' : 'optional';
  });

  const requiredBy = (demand: Demand<string>) =>
    t('attempts.requiredBy', { source: demandSource(demand, clientName) });
  const notes = fields.find(({ value }) => value === 'notes');

  return (
    <>
      {fields
        .filter((demand) => demand !== notes)
        .map((demand) => (
          <AnswerField
            key={demand.value}
            field={demand.value}
            hint={requiredBy(demand)}
          />
        ))}
      <AnswerField
        field="notes"
        hint={notes ? requiredBy(notes) : t(`attempts.${ownNotesHint}`)}
        above={<ConcernBanners />}
      />
    </>
  );
}
