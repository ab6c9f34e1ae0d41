import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import {
  type Job,
  type JobScope,
  OUTCOMES,
  type Rule,
  rulesInScope,
} from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Metrics } from '@/components/ui/Metrics';
import { Text } from '@/components/ui/Text';
import { sourceLine } from '@/lib/jobs/ruleClauses';
import { type RuleGroup, summarizeRules } from '@/lib/jobs/summarizeRules';

interface SummaryProps<Scope = object> {
  rules: readonly Rule[];
  job: Scope & Partial<Pick<Job, 'clientName' | 'recipientKind'>>;
}

/** Folded away, since a source can be a paragraph. */
function Sources({ rules }: { rules: readonly Rule[] }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const lines = [
    ...new Set(rules.flatMap((it) => sourceLine(it.source) || [])),
  ];
  if (lines.length === 0) return null;
  return (
    <View className="gap-2">
      <Button
        label={t(isShown ? 'rules.hideSources' : 'rules.showSources')}
        variant="secondary"
        size="small"
        className="self-start"
        onPress={() => setIsShown(!isShown)}
      />
      {isShown &&
        lines.map((line) => (
          <Text
            key={line}
            selectable
            variant="caption"
            tone="muted"
          >
            {line}
          </Text>
        ))}
    </View>
  );
}

/** The figures that all outcomes share get a strip, and the others a line. */
function Group({ outcomes, title, figures, lines }: RuleGroup) {
  const { t } = useTranslation();
  const hasStrip = outcomes.length === OUTCOMES.length && figures.length > 0;
  const figureLines = figures.map((figure) => t('jobs.rules.figure', figure));
  return (
    <View className="gap-1.5">
      <Text variant="strong">{title}</Text>
      {hasStrip && <Metrics items={figures} />}
      {(hasStrip ? lines : [...figureLines, ...lines]).map((line) => (
        <Text
          key={line}
          tone="strong"
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

/** Takes only the rules that fit. */
export function FittingRules({ rules, job }: SummaryProps) {
  const { groups, sources } = summarizeRules(rules, job);
  return (
    <View className="gap-4">
      {groups.map((group) => (
        <Group
          key={group.title}
          {...group}
        />
      ))}
      <Text
        variant="caption"
        tone="muted"
      >
        {sources.join('\n')}
      </Text>
      <Sources rules={rules} />
    </View>
  );
}

/** Takes all of the office's rules. */
export function RulesSummary({ rules, job }: SummaryProps<JobScope>) {
  return (
    <FittingRules
      rules={rulesInScope(rules, job)}
      job={job}
    />
  );
}
