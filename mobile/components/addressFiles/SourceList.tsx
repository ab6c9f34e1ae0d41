import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { AddressSource } from '@psf/core';

import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useAddressFileChanges } from '@/lib/hooks/office/useAddressFiles';
import { foundText, sourceTitle } from '@/lib/office/pinSourceText';
import { localTime } from '@/lib/utils/timeText';

const linesOf = (source: AddressSource) => [
  [foundText(source), source.fileName].filter(Boolean).join(' · '),
  localTime(source.importedAt, 'datetime'),
];

const byTitle = (one: AddressSource, other: AddressSource) =>
  sourceTitle(one).localeCompare(sourceTitle(other));

export function SourceList({ sources }: { sources: AddressSource[] }) {
  const { t } = useTranslation();
  const { remove } = useAddressFileChanges();
  const [removing, setRemoving] = useState<AddressSource | null>(null);
  return (
    <Section title={t('addressFiles.sources.title')}>
      <View>
        {[...sources].sort(byTitle).map((source) => (
          <ListRow
            key={source.id}
            title={sourceTitle(source)}
            lines={linesOf(source)}
            trailing={
              <Button
                label={t('addressFiles.sources.remove')}
                spokenLabel={t('addressFiles.sources.removeSpoken', {
                  name: `${sourceTitle(source)}, ${foundText(source)}`,
                })}
                variant="ghost"
                size="snug"
                onPress={() => setRemoving(source)}
              />
            }
          />
        ))}
        {sources.length === 0 && (
          <Notice
            message={t('addressFiles.sources.empty')}
            detail={t('addressFiles.sources.emptyDetail')}
          />
        )}
      </View>
      {removing && (
        <ConfirmDialog
          title={t('addressFiles.sources.removeTitle', {
            name: sourceTitle(removing),
          })}
          message={t('addressFiles.sources.removeDetail', {
            found: foundText(removing),
          })}
          label={t('addressFiles.sources.remove')}
          isDestructive
          onConfirm={() => remove(removing.id)}
          doneMessage={t('addressFiles.sources.removed')}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}
