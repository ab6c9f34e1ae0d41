import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { RuleValues } from '@/lib/office/ruleForm';
import {
  EMPTY_PARTS,
  type RulePart,
  strandedParts,
} from '@/lib/office/ruleParts';

/** What the form still holds, out of sight, since its outcome was changed. */
export function StrandedParts({ form }: { form: UseFormReturn<RuleValues> }) {
  const { t } = useTranslation();
  const stranded = useWatch({ control: form.control, compute: strandedParts });
  const remove = (part: RulePart) => {
    for (const [field, value] of Object.entries(EMPTY_PARTS[part])) {
      form.setValue(field as keyof RuleValues, value, { shouldDirty: true });
    }
  };
  return stranded.map(({ part, reason }) => (
    <Banner
      key={part}
      title={t(`rules.unusable.title.${part}`)}
      detail={t('rules.unusable.detail', { reason })}
      actionLabel={t('rules.unusable.remove')}
      onPress={() => remove(part)}
    />
  ));
}
