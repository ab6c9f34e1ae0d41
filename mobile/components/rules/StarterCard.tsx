import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { RuleInput } from '@psf/core';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { ruleLines, ruleTitle } from '@/lib/office/ruleText';

import { SourceNote } from './SourceNote';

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
      <View className="gap-1.5">
        {ruleLines(rule).map((line) => (
          <Text
            key={line}
            tone="strong"
          >
            {line}
          </Text>
        ))}
      </View>
      <SourceNote source={rule.source} />
    </Card>
  );
}
