import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EXCEPTION_KINDS } from '@psf/core';

import { FormSection } from '@/components/office/FormSection';
import { Text } from '@/components/ui/Text';
import { flagLabel } from '@/lib/attempts/wording';
import type { RuleValues } from '@/lib/office/ruleForm';

import { CheckChips } from './CheckChips';

/** What a server may go without, given a written statement. */
export function AllowedExceptions({
  control,
}: {
  control: Control<RuleValues>;
}) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'exceptions' });
  return (
    <FormSection title={t('rules.section.exceptions')}>
      <CheckChips
        label={t('rules.label.exceptions')}
        // A rule from a newer backend may allow a kind that this app lacks.
        items={[...new Set([...EXCEPTION_KINDS, ...field.value])]}
        labelOf={flagLabel}
        chosen={field.value}
        onChange={field.onChange}
      />
      <Text
        variant="caption"
        tone="muted"
      >
        {t('rules.exceptionsDetail')}
      </Text>
    </FormSection>
  );
}
