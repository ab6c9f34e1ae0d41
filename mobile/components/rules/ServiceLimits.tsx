import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/components/office/FormSection';
import { FormInput } from '@/components/ui/FormInput';
import { WEEK } from '@/lib/office/ruleDiligence';
import type { RuleValues } from '@/lib/office/ruleForm';
import { canUse } from '@/lib/office/ruleParts';
import { weekdayName } from '@/lib/utils/timeText';

import { CheckChips } from './CheckChips';

/** The days on which, and the people to whom, papers may not be served. */
export function ServiceLimits({ control }: { control: Control<RuleValues> }) {
  const { t } = useTranslation();
  const { field: days } = useController({ control, name: 'noServiceDays' });
  const target = useWatch({ control, name: 'appliesTo' });
  return (
    <FormSection title={t('rules.section.limits')}>
      <CheckChips
        label={t('rules.label.noServiceDays')}
        items={WEEK}
        labelOf={weekdayName}
        chosen={days.value}
        onChange={days.onChange}
      />
      {canUse('minRecipientAge', target) && (
        <FormInput
          control={control}
          name="minRecipientAge"
          label={t('rules.label.minRecipientAge')}
          hint={t('office.form.optional')}
          inputMode="numeric"
        />
      )}
    </FormSection>
  );
}
