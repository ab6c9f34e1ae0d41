import { useMemo } from 'react';

import { View } from 'react-native';

import { useIsFocused, useLinkBuilder } from '@react-navigation/native';

import { t } from 'i18next';

import {
  TRAY_STATUSES,
  type TrayStatus,
  type UnmatchedAttempt,
  addressText,
} from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { ListScreen } from '@/components/office/ListScreen';
import { NextPageButton } from '@/components/office/NextPageButton';
import { CellText } from '@/components/table/CellText';
import type { Column } from '@/components/table/Table';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { attemptHeading, attemptTimeText } from '@/lib/history/attemptView';
import { useUnmatchedList } from '@/lib/hooks/office/useUnmatched';
import { causeText, unmatchedTitle } from '@/lib/office/unmatched';

const twoLines = (first: string, second: string) => (
  <View className="flex-1">
    <CellText>{first}</CellText>
    <CellText tone="muted">{second}</CellText>
  </View>
);

const columnsOf = (status: TrayStatus): Column<UnmatchedAttempt>[] => [
  {
    key: 'job',
    title: t('jobs.detail.title'),
    share: 3,
    cell: ({ attempt }) =>
      twoLines(attemptHeading(attempt), addressText(attempt.basis)),
  },
  {
    key: 'result',
    title: t('navigation.column.result'),
    share: 3,
    cell: (unmatched) =>
      twoLines(unmatchedTitle(unmatched), attemptTimeText(unmatched.attempt)),
  },
  {
    key: 'why',
    title: t(`navigation.column.why.${status}`),
    share: 2,
    cell: (unmatched) =>
      twoLines(
        unmatched.voiding?.reason ?? causeText(unmatched).name,
        t('office.incoming.by', { name: unmatched.userName })
      ),
  },
];

export default function UnmatchedListScreen({
  route,
  navigation,
}: ScreenProps<'Unmatched'>) {
  const { buildHref } = useLinkBuilder();
  const status = route.params?.status ?? 'waiting';
  const columns = useMemo(() => columnsOf(status), [status]);
  const { query, rows } = useUnmatchedList(status, useIsFocused());
  const open = ({ id }: UnmatchedAttempt) =>
    navigation.navigate('UnmatchedAttempt', { unmatchedId: id });

  return (
    <ListScreen
      title={t('unmatched.title')}
      table={{
        columns,
        rowHeight: 56,
        onOpen: open,
        hrefOf: ({ id }) =>
          buildHref('UnmatchedAttempt', { unmatchedId: id }) ?? '',
        onEndReached: () => {
          if (query.hasNextPage && !query.isFetching)
            void query.fetchNextPage();
        },
      }}
      query={query}
      rows={rows}
      header={
        <ChipGroup label={t('unmatched.listLabel')}>
          {TRAY_STATUSES.map((name) => (
            <Chip
              key={name}
              label={t(`unmatched.list.${name}.name`)}
              isChosen={name === status}
              onPress={() => navigation.setParams({ status: name })}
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
          onPress={() => open(unmatched)}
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
  );
}
