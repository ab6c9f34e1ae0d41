import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { READY_MADE_WINDOWS } from '@psf/core';

import { FieldRow, FormSection } from '@/components/office/FormSection';
import { FormInput } from '@/components/ui/FormInput';
import { Text } from '@/components/ui/Text';
import {
  DILIGENCE_FIGURES,
  WINDOW_NAMES,
  isGap,
} from '@/lib/office/ruleDiligence';
import type { RuleValues } from '@/lib/office/ruleForm';
import { canUse } from '@/lib/office/ruleParts';
import { timeOfDayText } from '@/lib/utils/diligenceText';

import { CheckChips } from './CheckChips';
import { OwnWindows } from './OwnWindows';
import { VisitsReadBack } from './ReadBack';

function ReadyWindows({ control }: { control: Control<RuleValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'readyWindows',
  });
  return (
    <CheckChips
      label={t('rules.label.readyWindows')}
      hint={t('rules.hint.readyWindows')}
      error={fieldState.error?.message}
      items={WINDOW_NAMES}
      labelOf={(name) =>
        t(`rules.window.${name}`, {
          from: timeOfDayText(READY_MADE_WINDOWS[name].from),
          to: timeOfDayText(READY_MADE_WINDOWS[name].to),
        })
      }
      chosen={field.value}
      onChange={field.onChange}
    />
  );
}

/** Diligence: the visits that must come before a substitute or a posting. */
export function EarlierVisits({ control }: { control: Control<RuleValues> }) {
  const { t } = useTranslation();
  const target = useWatch({ control, name: 'appliesTo' });
  if (!canUse('diligence', target)) return null;
  return (
    <FormSection title={t('rules.section.diligence')}>
      <Text
        variant="caption"
        tone="muted"
      >
        {t(target === 'nonservice' ? 'rules.visitsOnly' : 'rules.visitsFirst')}
      </Text>
      <FieldRow>
        {DILIGENCE_FIGURES.map((name) => (
          <FormInput
            key={name}
            control={control}
            name={name}
            label={t(`rules.label.${name}`)}
            hint={t(`rules.hint.${name}`)}
            inputMode={isGap(name) ? 'decimal' : 'numeric'}
            autoComplete="off"
          />
        ))}
      </FieldRow>
      <ReadyWindows control={control} />
      <OwnWindows control={control} />
      <VisitsReadBack control={control} />
    </FormSection>
  );
}
