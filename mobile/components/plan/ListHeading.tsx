import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface ListHeadingProps {
  title: string;
  detail?: string;
}

/** Heads a run of cards inside a list. */
export function ListHeading({ title, detail }: ListHeadingProps) {
  return (
    <View className="pb-2 pt-1">
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text
          variant="caption"
          tone="muted"
        >
          {detail}
        </Text>
      )}
    </View>
  );
}
