import type { ComponentProps } from 'react';

import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

/** The empty or error state of one part of a page. */
export function PartNotice({
  message,
  detail,
  action,
}: ComponentProps<typeof Notice>) {
  return (
    <View className="flex-row items-center gap-3 rounded-md bg-soft px-4 py-3">
      <View className="flex-1">
        <Text
          role="status"
          variant="label"
        >
          {message}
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
      {action && (
        <Button
          variant="outline"
          size="small"
          {...action}
        />
      )}
    </View>
  );
}
