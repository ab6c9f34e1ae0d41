import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Section } from '@/components/ui/Section';

interface FormSectionProps {
  title: string;
  children: ReactNode;
}

/** A heading over fields, which stand further apart than cards do. */
export function FormSection({ title, children }: FormSectionProps) {
  return (
    <View className="mt-3">
      <Section title={title}>
        <View className="gap-5">{children}</View>
      </Section>
    </View>
  );
}
