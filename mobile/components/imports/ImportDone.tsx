import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';
import { useClients } from '@/lib/hooks/office/useClients';
import { outcomeLines } from '@/lib/imports/rowText';

interface ImportDoneProps {
  work: SheetImport;
  clientId: string;
  result: ImportResult;
  onSeeJobs: () => void;
  onAnother: () => void;
}

/** What was made, and what became of every other row. */
export function ImportDone({
  work,
  clientId,
  result,
  onSeeJobs,
  onAnother,
}: ImportDoneProps) {
  const { t } = useTranslation();
  // A later preview would call these rows duplicates.
  const [lines] = useState(() => outcomeLines(work.groups));
  const client = useClients().data?.find(({ id }) => id === clientId);
  const { name, sheets } = work.source;
  const hasMore = sheets.length > 1 || work.groups.omitted.length > 0;
  return (
    <Screen title={t('imports.title')}>
      <View
        role="status"
        className="items-center gap-2 pt-6"
      >
        <View className="size-14 items-center justify-center rounded-full bg-successWash">
          <Icon
            name="tick"
            color="success"
            size={30}
          />
        </View>
        <Text
          variant="title"
          className="text-center"
        >
          {t('imports.done.title', { count: result.created })}
        </Text>
        <Text
          tone="muted"
          className="max-w-full text-center"
        >
          {[client?.name, name].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Card variant="soft">
        {lines.map((line) => (
          <LabeledValue
            key={line.label}
            {...line}
          />
        ))}
      </Card>
      <Button
        label={t('imports.done.seeJobs')}
        icon="arrow"
        onPress={onSeeJobs}
      />
      <View className="flex-row flex-wrap justify-center gap-3">
        {hasMore && (
          <Button
            label={t('imports.done.resume')}
            variant="outline"
            size="small"
            onPress={work.resume}
          />
        )}
        <Button
          label={t('imports.done.another')}
          variant="outline"
          size="small"
          onPress={onAnother}
        />
      </View>
    </Screen>
  );
}
