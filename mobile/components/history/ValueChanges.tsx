import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { ValueChange } from '@/lib/history/amendmentText';

function Value({ side, text }: { side: 'from' | 'to'; text: string | null }) {
  const { t } = useTranslation();
  const isNew = side === 'to' && text !== null;
  return (
    <View className="flex-row items-baseline gap-2">
      <Text
        variant="caption"
        tone="muted"
        className="min-w-9"
      >
        {t(`amendments.change.${side}`)}
      </Text>
      <Text
        selectable
        variant={isNew ? 'value' : 'body'}
        tone={isNew ? 'strong' : 'muted'}
        className="min-w-0 flex-1"
      >
        {text ?? t('amendments.change.empty')}
      </Text>
    </View>
  );
}

/** Each old value above its new one. */
export function ValueChanges({ changes }: { changes: ValueChange[] }) {
  return changes.map(({ label, from, to }, index) => (
    <View
      key={index}
      accessible
    >
      <Text variant="tag">{label}</Text>
      <Value
        side="from"
        text={from}
      />
      <Value
        side="to"
        text={to}
      />
    </View>
  ));
}
