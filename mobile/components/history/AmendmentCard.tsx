import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { AmendmentEntry } from '@/lib/history/amendmentEntries';
import { linesOf } from '@/lib/history/attemptSections';

import { AttemptLines } from './AttemptLines';
import { ValueChanges } from './ValueChanges';

export function AmendmentCard({ entry }: { entry: AmendmentEntry }) {
  const { t } = useTranslation();
  const { title, byline, reason, changes, gainedFlags } = entry;
  return (
    <Card>
      <View>
        <Text variant="strong">{title}</Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {byline}
        </Text>
      </View>
      <ValueChanges changes={changes} />
      <AttemptLines
        lines={linesOf({ why: reason, gainedFlags }, (id) =>
          t(`amendments.${id}`)
        )}
      />
    </Card>
  );
}
