import { useTranslation } from 'react-i18next';

import type { RuleInput } from '@psf/core';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { sourceLine } from '@/lib/jobs/ruleClauses';
import { ruleLines, ruleTitle } from '@/lib/office/ruleText';

interface StarterCardProps {
  rule: RuleInput;
  isAdded: boolean;
}

export function StarterCard({ rule, isAdded }: StarterCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text
        role="heading"
        aria-level={2}
        variant="strong"
      >
        {ruleTitle(rule)}
      </Text>
      {isAdded && (
        <Tag
          label={t('rules.starters.isAdded')}
          variant="success"
        />
      )}
      <Text tone="strong">{ruleLines(rule).join('\n')}</Text>
      <Text
        variant="caption"
        tone="muted"
      >
        {sourceLine(rule.source)}
      </Text>
    </Card>
  );
}
