import { useTranslation } from 'react-i18next';

import { ValueChanges } from '@/components/history/ValueChanges';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { earnedWarnings } from '@/lib/amendments/correctionRules';
import { jobEffectText } from '@/lib/amendments/jobEffect';
import { warningText } from '@/lib/attempts/warningWording';
import { correctionChanges } from '@/lib/history/amendmentText';
import type { CorrectionState } from '@/lib/hooks/useCorrection';

/** What Save would do to the record, its flags and its job. */
export function CorrectionSummary({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const { plan, subject } = state;
  const { attempt, job } = subject;
  const effect = jobEffectText(attempt, plan.corrected, job);
  // The attempt's copy of a rule and the office's can both raise one warning.
  const warnings = new Map(
    earnedWarnings(plan.corrected, subject)
      .map((warning) => warningText(warning, job?.clientName))
      .map((text) => [JSON.stringify(text), text])
  );
  return (
    <Section title={t('amendments.correct.summary')}>
      <Card variant="soft">
        {plan.isEmpty && (
          <Text tone="muted">{t('amendments.correct.nothingYet')}</Text>
        )}
        <ValueChanges changes={correctionChanges(plan, plan.zone)} />
        {effect !== '' && <Text variant="strong">{effect}</Text>}
      </Card>
      {[...warnings].map(([key, text]) => (
        <Banner
          key={key}
          {...text}
        />
      ))}
      {warnings.size > 0 && (
        <Text
          variant="caption"
          tone="muted"
        >
          {t('amendments.correct.flagged')}
        </Text>
      )}
    </Section>
  );
}
