import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  return (
    <View className="gap-3">
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
