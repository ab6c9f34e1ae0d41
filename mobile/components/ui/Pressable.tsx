import type { ComponentProps } from 'react';

import { Pressable as NativePressable } from 'react-native';

import { useTapGuard } from './tapGuard';

type NativeProps = ComponentProps<typeof NativePressable>;

interface PressableProps extends Omit<NativeProps, 'onPress' | 'onPressIn'> {
  onPress: () => void;
}

/**
 * The base of everything that can be tapped. A tap meant for a control that
 * has just gone or moved never presses what took its place.
 */
export function Pressable({ onPress, ...props }: PressableProps) {
  const guarded = useTapGuard(onPress);
  return (
    <NativePressable
      {...props}
      {...guarded}
    />
  );
}
