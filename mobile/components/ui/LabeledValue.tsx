import { View } from 'react-native';

import { Text, type Tone } from './Text';

export interface LabeledValueProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function LabeledValue({
  label,
  value,
  tone = 'strong',
}: LabeledValueProps) {
  return (
    <View accessible>
      <Text
        variant="caption"
        tone="muted"
      >
        {label}
      </Text>
      <Text
        selectable
        variant="value"
        tone={tone}
      >
        {value}
      </Text>
    </View>
  );
}
