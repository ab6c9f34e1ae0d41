import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sourceLine } from '@/lib/jobs/ruleClauses';

/** Where a rule comes from, set apart from what it asks. It is never cut short. */
export function SourceNote({ source }: { source?: string | null }) {
  if (!source) return null;
  return (
    <View className="w-full rounded-sm bg-soft px-3 py-2">
      <Text
        variant="caption"
        tone="muted"
      >
        {sourceLine(source)}
      </Text>
    </View>
  );
}
