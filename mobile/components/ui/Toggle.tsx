import { View } from 'react-native';

import { clsx } from 'clsx';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { pressOnSpace } from './spaceKey';

interface ToggleProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which a bare platform switch is too small for. */
export function Toggle({ label, hint, isOn, onChange }: ToggleProps) {
  const toggle = () => onChange(!isOn);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className="min-h-12 flex-row items-center gap-4 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint !== undefined && (
          <Text
            variant="caption"
            tone="muted"
          >
            {hint}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'h-8 w-13 justify-center rounded-full border-2 px-1',
          isOn ? 'items-end border-accent bg-lime' : 'border-edge bg-page'
        )}
      >
        <View
          className={clsx(
            'size-5 rounded-full',
            isOn ? 'bg-onLime' : 'bg-edge'
          )}
        />
      </View>
    </Pressable>
  );
}
