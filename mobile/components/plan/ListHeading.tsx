import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface ListHeadingProps {
  title: string;
  detail?: string;
  /** Sits at the right. */
  action?: ReactNode;
}

/** Heads a run of cards inside a list. */
export function ListHeading({ title, detail, action }: ListHeadingProps) {
  return (
    <View className="flex-row items-center gap-2 pb-2 pt-1">
      <View className="flex-1">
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
      {action}
    </View>
  );
}
