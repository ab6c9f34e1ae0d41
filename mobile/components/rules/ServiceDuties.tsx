import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { YES_NO_FIELDS } from '@psf/core';

import { FormSection } from '@/components/office/FormSection';
import { Banner } from '@/components/ui/Banner';
import { FormInput } from '@/components/ui/FormInput';
import { fieldLabel } from '@/lib/attempts/wording';
import type { RuleValues } from '@/lib/office/ruleForm';
import { canUse } from '@/lib/office/ruleParts';

import { CheckChips } from './CheckChips';

/** The answers that a service needs, and the mailing that follows it. */
export function ServiceDuties({ control }: { control: Control<RuleValues> }) {
  const { t } = useTranslation();
  const { field: yeses } = useController({ control, name: 'mustBeYes' });
  const [target, mailing] = useWatch({
    control,
    name: ['appliesTo', 'mailWithinDays'],
  });
  if (!canUse('mustBeYes', target)) return null;
  const isSet = yeses.value.length > 0 || mailing.trim() !== '';
  return (
    <FormSection title={t('rules.section.duties')}>
      <CheckChips
        label={t('rules.label.mustBeYes')}
        hint={t('rules.hint.mustBeYes')}
        // A rule from a newer backend may name a field that this app lacks.
        items={[...new Set([...YES_NO_FIELDS, ...yeses.value])]}
        labelOf={(field) => t('rules.yesTo', { field: fieldLabel(field) })}
        chosen={yeses.value}
        onChange={yeses.onChange}
      />
      <FormInput
        control={control}
        name="mailWithinDays"
        label={t('rules.label.mailWithinDays')}
        hint={t('rules.hint.mailWithinDays')}
        placeholder={t('rules.noMailing')}
        inputMode="numeric"
        autoComplete="off"
      />
      {isSet && (target === 'any' || target === 'service') && (
        <Banner
          title={t('rules.unanswerable.atPersonal')}
          detail={t('rules.unanswerable.detail')}
        />
      )}
    </FormSection>
  );
}
