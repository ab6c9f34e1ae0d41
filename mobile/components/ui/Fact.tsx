import { View } from 'react-native';

import { Text, type Tone } from './Text';

export interface FactProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function Fact({ label, value, tone = 'strong' }: FactProps) {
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
