import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { type Job, type JobScope, type Rule, rulesInScope } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Metrics } from '@/components/ui/Metrics';
import { Text } from '@/components/ui/Text';
import { sourceLine } from '@/lib/jobs/ruleClauses';
import { summarizeRules } from '@/lib/jobs/summarizeRules';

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

/** Takes only the rules that fit. */
export function FittingRules({ rules, job }: SummaryProps) {
  return (
    <View className="gap-4">
      {summarizeRules(rules, job).map((summary) => (
        <View
          key={summary.title}
          className="gap-1.5"
        >
          <Text variant="strong">{summary.title}</Text>
          <Metrics items={summary.figures} />
          {summary.lines.map((line) => (
            <Text
              key={line}
              tone="strong"
            >
              {line}
            </Text>
          ))}
          <Text
            variant="caption"
            tone="muted"
          >
            {summary.sources}
          </Text>
        </View>
      ))}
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
