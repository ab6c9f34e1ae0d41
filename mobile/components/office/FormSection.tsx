import { Children, type ReactNode } from 'react';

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

/** Fields that share a line at a desk, and stand one above another on a phone. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-x-6 gap-y-5">
      {Children.map(children, (field) => (
        <View className="max-w-full grow basis-[17rem]">{field}</View>
      ))}
    </View>
  );
}
