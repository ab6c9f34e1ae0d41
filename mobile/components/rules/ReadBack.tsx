import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection } from '@/components/office/FormSection';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useClientName } from '@/lib/hooks/office/useOfficeRules';
import { diligenceLine } from '@/lib/jobs/ruleClauses';
import { fieldForPath, invalidFieldLabels } from '@/lib/office/forms';
import { findDiligenceFaults } from '@/lib/office/ruleDiligence';
import { findTypingFaults } from '@/lib/office/ruleFaults';
import { type RuleValues, toRuleInput } from '@/lib/office/ruleForm';
import { withoutStrandedParts } from '@/lib/office/ruleParts';
import { ruleSentence } from '@/lib/office/ruleSentence';

interface PanelProps {
  text: string;
  /** By the form's path. The text may leave these fields out. */
  faults: Record<string, string>;
}

function Panel({ text, faults }: PanelProps) {
  const { t } = useTranslation();
  const errors = Object.fromEntries(
    Object.keys(faults).map((path) => [fieldForPath(path), true])
  );
  const labels = t('rules.label', { returnObjects: true });
  const fields = invalidFieldLabels({ errors }, labels).join(', ');
  if (!text) return null;
  return (
    <Card variant="soft">
      <Text
        selectable
        tone="strong"
      >
        {text}
      </Text>
      {fields ? (
        <Text
          variant="label"
          tone="warning"
        >
          {t('rules.sentence.unsettled', { fields })}
        </Text>
      ) : null}
    </Card>
  );
}

/** The earlier visits in words, beside the fields that set them. */
export function VisitsReadBack({ control }: { control: Control<RuleValues> }) {
  const panel = useWatch({
    control,
    compute: (values: RuleValues) => ({
      text: diligenceLine(toRuleInput(values)),
      faults: Object.fromEntries(findDiligenceFaults(values)),
    }),
  });
  return <Panel {...panel} />;
}

/** The whole rule in words, as it is typed. */
export function ReadBack({ control }: { control: Control<RuleValues> }) {
  const { t } = useTranslation();
  const clientName = useClientName();
  const { rule, faults } = useWatch({
    control,
    compute: (values: RuleValues) => ({
      rule: toRuleInput(withoutStrandedParts(values)),
      faults: findTypingFaults(values),
    }),
  });
  return (
    <FormSection title={t('rules.section.sentence')}>
      <Panel
        text={ruleSentence(rule, clientName(rule))}
        faults={faults}
      />
    </FormSection>
  );
}
