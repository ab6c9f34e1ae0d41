import { View } from 'react-native';

import type { Rule } from '@psf/core';

import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useIsAtDesk } from '@/components/ui/desk';
import { ruleLines, ruleTitle } from '@/lib/office/ruleText';

import { SourceNote } from './SourceNote';

interface RuleRowProps {
  rule: Rule;
  clientName: string;
  href: string | undefined;
  onPress: () => void;
}

/** No table's row: all that a rule asks is shown, however many lines that takes. */
export function RuleRow({ rule, clientName, href, onPress }: RuleRowProps) {
  const isAtDesk = useIsAtDesk();
  const client = rule.clientId !== null && (
    <Tag
      label={clientName}
      variant="success"
    />
  );
  const source = <SourceNote source={rule.source} />;
  if (!isAtDesk) {
    return (
      <ListRow
        title={ruleTitle(rule)}
        lines={ruleLines(rule)}
        onPress={onPress}
      >
        {client}
        {source}
      </ListRow>
    );
  }
  return (
    <Pressable
      href={href}
      onPress={onPress}
      className="flex-row gap-6 border-b border-line px-6 py-2.5 web:-outline-offset-2 web:hover:bg-soft"
    >
      <View className="flex-1 gap-1">
        <Text
          variant="tag"
          tone="strong"
        >
          {ruleTitle(rule)}
        </Text>
        {client}
      </View>
      <View className="flex-[2] gap-1">
        <Text
          variant="caption"
          tone="muted"
        >
          {ruleLines(rule).join('\n')}
        </Text>
        {source}
      </View>
    </Pressable>
  );
}
