import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { outcomeText } from '@/lib/attempts/wording';
import type { PhotoAttempt } from '@/lib/history/photoGroups';
import { recordedTime } from '@/lib/utils/timeText';

import { FlagTags } from './FlagTags';

/** The outcome and time of the attempt that some photos belong to. */
export function PhotoAttemptHeading({ attempt }: { attempt: PhotoAttempt }) {
  const { attemptedAt, zoneOffsets, isVoid } = attempt;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="shrink">
        <Text
          role="heading"
          aria-level={3}
          variant="strong"
          isStruckOut={isVoid}
        >
          {outcomeText(attempt)}
        </Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {recordedTime(attemptedAt, 'datetime', zoneOffsets)}
        </Text>
      </View>
      <FlagTags isVoid={isVoid} />
    </View>
  );
}
