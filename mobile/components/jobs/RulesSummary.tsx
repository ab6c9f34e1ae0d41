import { View } from 'react-native';

import { type JobScope, type Rule, rulesInScope } from '@psf/core';

import { Metrics } from '@/components/ui/Metrics';
import { Text } from '@/components/ui/Text';
import { summarizeRules } from '@/lib/jobs/summarizeRules';

interface RulesSummaryProps {
  rules: readonly Rule[];
  job: JobScope & { clientName?: string };
}

export function RulesSummary({ rules, job }: RulesSummaryProps) {
  return (
    <View className="gap-4">
      {summarizeRules(rulesInScope(rules, job), job.clientName).map(
        (summary) => (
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
        )
      )}
    </View>
  );
}
