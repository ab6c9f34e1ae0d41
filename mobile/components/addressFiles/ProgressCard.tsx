import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

interface ProgressCardProps {
  title: string;
  fraction: number;
  detail?: string;
  /** A way to stop it. */
  children?: ReactNode;
}

export function ProgressCard({
  title,
  fraction,
  detail,
  children,
}: ProgressCardProps) {
  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <ProgressBar
        label={title}
        fraction={fraction}
      />
      {detail !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <Text
            variant="caption"
            tone="muted"
            className="shrink"
          >
            {detail}
          </Text>
          {children}
        </View>
      )}
    </Card>
  );
}
