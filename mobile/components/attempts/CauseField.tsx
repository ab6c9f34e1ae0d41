import { t } from 'i18next';

import { choicesOf } from '@psf/core';

import { Select } from '@/components/ui/Select';
import { choiceLabel, fieldLabel } from '@/lib/attempts/wording';

import { useAnswer } from './AttemptContext';

export const CAUSE = 'nonServiceCause';

/** The optional cause beneath a reason. One row keeps the camera close by. */
export function CauseField() {
  const { value, onChange } = useAnswer(CAUSE);
  // Where the cause is optional, leaving it blank already says "not known".
  // It can still come from another address, whose rules required an answer.
  const options = choicesOf(CAUSE)
    .filter((choice) => choice !== 'notKnown' || choice === value)
    .map((choice) => ({
      value: choice,
      label: choiceLabel(choice),
    }));
  const none = { value: '', label: t('attempts.noCause') };

  return (
    <Select
      field={{
        label: fieldLabel(CAUSE),
        hint: t('attempts.optional'),
        shown: undefined,
      }}
      options={value === '' ? options : [...options, none]}
      value={value}
      onChange={onChange}
    />
  );
}
