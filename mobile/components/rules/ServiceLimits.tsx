import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/components/office/FormSection';
import { FormInput } from '@/components/ui/FormInput';
import { type RuleValues, coversSubstitute } from '@/lib/office/ruleForm';
import { weekdayName } from '@/lib/utils/timeText';

import { CheckChips } from './CheckChips';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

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
      {coversSubstitute(target) && (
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
