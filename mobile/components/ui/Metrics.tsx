import { View } from 'react-native';

import { LabeledValue, type LabeledValueProps } from './LabeledValue';

/** A soft strip of figures, which wraps when the text is large. */
export function Metrics({ items }: { items: LabeledValueProps[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2 rounded-md bg-soft px-4 py-3">
      {items.map((item) => (
        <View
          key={item.label}
          className="max-w-full grow"
        >
          <LabeledValue {...item} />
        </View>
      ))}
    </View>
  );
}
