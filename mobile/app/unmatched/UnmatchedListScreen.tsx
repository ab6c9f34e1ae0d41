import { useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { TRAY_STATUSES, type TrayStatus, addressText } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { NextPageButton } from '@/components/office/NextPageButton';
import { OfficeList } from '@/components/office/OfficeList';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { attemptHeading, attemptTimeText } from '@/lib/history/attemptView';
import { useUnmatchedList } from '@/lib/hooks/office/useUnmatched';
import { causeText, unmatchedTitle } from '@/lib/office/unmatched';

export default function UnmatchedListScreen({
  navigation,
}: ScreenProps<'Unmatched'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TrayStatus>('waiting');
  const { query, rows } = useUnmatchedList(status, useIsFocused());
  return (
    <Screen
      isList
      title={t('unmatched.title')}
    >
      <OfficeList
        query={query}
        rows={rows}
        header={
          <ChipGroup label={t('unmatched.listLabel')}>
            {TRAY_STATUSES.map((name) => (
              <Chip
                key={name}
                label={t(`unmatched.list.${name}.name`)}
                isChosen={name === status}
                onPress={() => setStatus(name)}
              />
            ))}
          </ChipGroup>
        }
        renderRow={(unmatched) => (
          <ListRow
            title={unmatchedTitle(unmatched)}
            lines={[
              attemptHeading(unmatched.attempt),
              addressText(unmatched.attempt.basis),
              t('office.incoming.by', { name: unmatched.userName }),
              attemptTimeText(unmatched.attempt),
              unmatched.voiding
                ? t('unmatched.voided', { reason: unmatched.voiding.reason })
                : '',
            ].filter(Boolean)}
            onPress={() =>
              navigation.navigate('UnmatchedAttempt', {
                unmatchedId: unmatched.id,
              })
            }
          >
            <Tag
              label={causeText(unmatched).name}
              variant="warning"
            />
          </ListRow>
        )}
        offlineMessage={t('unmatched.offline')}
        emptyMessage={t(`unmatched.list.${status}.empty`)}
        emptyDetail={t(`unmatched.list.${status}.emptyDetail`)}
        footer={
          <NextPageButton
            label={t('office.incoming.older')}
            query={query}
          />
        }
      />
    </Screen>
  );
}
