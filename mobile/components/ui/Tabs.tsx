import { View } from 'react-native';

import { clsx } from 'clsx';

import { type ChoiceProps, asChoice } from './ChoiceRow';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TabsProps {
  label: string;
  tabs: ChoiceProps[];
}

/** One choice among a few, on the hairline at the head of a ruled list. */
export function Tabs({ label, tabs }: TabsProps) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap"
    >
      {tabs.map((tab) => (
        <Pressable
          key={tab.label}
          {...asChoice(tab)}
          className={clsx(
            'min-h-12 min-w-12 max-w-full grow items-center justify-center px-2 active:opacity-70 web:hover:bg-soft',
            // A thicker border takes its room from the padding.
            tab.isChosen
              ? 'border-b-[3px] border-accent'
              : 'border-b border-line pb-0.5'
          )}
        >
          <Text
            variant="value"
            tone={tab.isChosen ? 'accent' : 'muted'}
          >
            {tab.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
