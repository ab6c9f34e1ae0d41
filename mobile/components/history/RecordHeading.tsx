import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { outcomeText } from '@/lib/attempts/wording';
import {
  type AttemptView,
  attemptAddressText,
  attemptTimeText,
  movedFromText,
} from '@/lib/history/attemptView';

import { FlagTags } from './FlagTags';

interface RecordHeadingProps {
  /** As amended. */
  attempt: AttemptView;
  /** A tag ahead of the flags. */
  tag: ReactNode;
}

/** What happened, when and where. */
export function RecordHeading({ attempt, tag }: RecordHeadingProps) {
  const { isVoid, lastMove } = attempt;
  return (
    <View className="gap-2">
      <Text
        variant="title"
        tone={isVoid ? 'muted' : 'strong'}
        isStruckOut={isVoid}
      >
        {outcomeText(attempt)}
      </Text>
      <View>
        <Text
          variant="large"
          isStruckOut={isVoid}
        >
          {attemptTimeText(attempt)}
        </Text>
        <Text selectable>{attemptAddressText(attempt)}</Text>
        {lastMove && <Text tone="muted">{movedFromText(attempt)}</Text>}
      </View>
      <View className="flex-row flex-wrap gap-1">
        {tag}
        <FlagTags {...attempt} />
      </View>
    </View>
  );
}
