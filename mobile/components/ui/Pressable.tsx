import type { ComponentProps } from 'react';

import { Pressable as NativePressable } from 'react-native';

import { asLink } from './link';
import { useTapGuard } from './tapGuard';

type NativeProps = ComponentProps<typeof NativePressable>;

interface PressableProps extends Omit<NativeProps, 'onPress' | 'onPressIn'> {
  onPress: () => void;
  /** Makes it a link, which a browser can copy or open in another tab. */
  href?: string;
}

/**
 * The base of everything that can be tapped. A tap meant for a control that
 * has just gone or moved never presses what took its place.
 */
export function Pressable({ onPress, href, ...props }: PressableProps) {
  const guarded = useTapGuard(onPress);
  return (
    <NativePressable
      {...props}
      {...guarded}
      {...(href !== undefined && asLink(href, guarded))}
    />
  );
}
