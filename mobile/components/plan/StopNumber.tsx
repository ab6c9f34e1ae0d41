import { View } from 'react-native';

import { clsx } from 'clsx';

import { Text } from '@/components/ui/Text';

interface StopNumberProps {
  number: number;
  isNext: boolean;
}

export function StopNumber({ number, isNext }: StopNumberProps) {
  return (
    <View
      className={clsx(
        'min-h-8 min-w-8 items-center justify-center rounded-full px-1.5',
        isNext ? 'bg-lime' : 'bg-soft'
      )}
    >
      <Text
        variant="strong"
        tone={isNext ? 'onLime' : 'ink'}
      >
        {number}
      </Text>
    </View>
  );
}
