import { useRef } from 'react';

import { type TextInput, View, useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { DeviceBanners } from '@/app/jobs/DeviceBanners';
import { ExportMenu } from '@/components/desk/ExportMenu';
import { JobTable } from '@/components/desk/JobTable';
import {
  ClientFilter,
  ListSearch,
  ServerFilter,
  StatusFilter,
} from '@/components/desk/ListFilters';
import { ActionNotices, ListFailure } from '@/components/desk/ListNotices';
import { SelectionBar } from '@/components/desk/SelectionBar';
import { StatusSwitch } from '@/components/desk/StatusSwitch';
import { useListKeys } from '@/components/desk/keys';
import type { PageProps } from '@/components/desk/types';
import { AwaitedProofsBanner } from '@/components/jobs/AwaitedProofsBanner';
import type { TableHandle } from '@/components/table/Table';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { textScale } from '@/hooks/textScale';
import { isNarrowed, isOpenQueue } from '@/lib/desk/listFilter';
import { listTitle, totalText } from '@/lib/desk/listText';

/** In a narrower window, neither the columns nor the filters fit on one line. */
const ROOMY_WIDTH = 1280;

export function JobTablePage({ list, onAsk }: PageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filter, total, selection, exporting } = list;
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH * textScale();
  const Statuses = isNarrow ? StatusFilter : StatusSwitch;
  const table = useRef<TableHandle>(null);
  const search = useRef<TextInput>(null);
  const isSelecting = selection.jobs.length > 0 || selection.isLoading;
  useListKeys({
    onSearch: () => search.current?.focus(),
    onRows: () => table.current?.focus(),
    onEscape(isSearching) {
      const isForSelection = isSelecting || selection.notice !== undefined;
      if (isSearching && list.typed === '') table.current?.focus();
      else if (isSearching || !isForSelection) list.onType('');
      else selection.clear();
    },
  });

  const subtitle = [
    total && t('desk.count', { count: total.total, total: totalText(total) }),
    filter.queue && t(`desk.queue.${filter.queue}.about`),
  ];
  return (
    <Screen
      isWide
      isList
      title={listTitle(filter.queue)}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      action={
        <View className="flex-row gap-2">
          <ExportMenu list={list} />
          <Button
            label={t('navigation.place.import')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('ImportJobs')}
          />
          <Button
            label={t('jobs.newJob')}
            icon="plus"
            size="small"
            onPress={() => navigation.navigate('JobEditor', {})}
          />
        </View>
      }
    >
      <View className="gap-2 px-6 pt-2 web:flex-row web:flex-wrap web:*:grow web:*:basis-80 web:empty:hidden">
        <DeviceBanners />
        <AwaitedProofsBanner />
        <ListFailure list={list} />
      </View>
      <View className="flex-row flex-wrap items-center gap-2 px-6 pb-1 pt-2.5">
        <View className="max-w-80 grow basis-44">
          <ListSearch
            ref={search}
            list={list}
          />
        </View>
        {!isOpenQueue(filter.queue) && <Statuses list={list} />}
        <ClientFilter list={list} />
        <ServerFilter list={list} />
        {isNarrowed({ ...filter, status: undefined, q: undefined }) && (
          <Button
            label={t('desk.filter.clear')}
            variant="ghost"
            size="compact"
            onPress={list.clearFilters}
          />
        )}
      </View>
      <View className="flex-1 px-3">
        <JobTable
          list={list}
          table={table}
          isTall={isNarrow}
        />
      </View>
      {list.jobs !== list.latest && (
        <Text
          role="status"
          variant="label"
          className="border-t border-line bg-soft px-6 py-1.5"
        >
          {t('desk.changed')}
        </Text>
      )}
      {(isSelecting || selection.notice || exporting.error) && (
        <View className="gap-2 border-t border-line px-6 py-2.5">
          <ActionNotices list={list} />
          {isSelecting && (
            <SelectionBar
              list={list}
              onAsk={onAsk}
              onEnd={selection.clear}
            />
          )}
        </View>
      )}
    </Screen>
  );
}
