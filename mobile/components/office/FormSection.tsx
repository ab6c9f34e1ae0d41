import { Children, type ReactNode } from 'react';

import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { useIsAtDesk } from '@/components/ui/desk';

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
        <View className="max-w-full grow basis-60">{field}</View>
      ))}
    </View>
  );
}

/** Two parts of a form: side by side at the desk, where Tab goes down each in turn. */
export function FormColumns({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}) {
  const isAtDesk = useIsAtDesk();
  return (
    <View className={isAtDesk ? 'max-w-[90rem] flex-row gap-8' : 'gap-5'}>
      <View className={isAtDesk ? 'flex-1 gap-4' : 'gap-5'}>{first}</View>
      <View
        className={
          isAtDesk ? '-mt-3 flex-1 gap-4 border-l border-line pl-8' : 'gap-5'
        }
      >
        {second}
      </View>
    </View>
  );
}
