import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { StatusTabs } from '@/components/jobs/JobFilters';
import { Button } from '@/components/ui/Button';
import { IconOnlyButton } from '@/components/ui/IconOnlyButton';
import { isOpenQueue } from '@/lib/desk/listFilter';

import { ExportMenu } from './ExportMenu';
import {
  ClientFilter,
  ListSearch,
  ServerFilter,
  SortFilter,
  StatusFilter,
} from './ListFilters';
import type { ListProps } from './types';

/** The rarer controls are folded away, but a filter that is set always shows. */
export function PhoneFilters({
  list,
  onSelect,
}: ListProps & { onSelect: () => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { filter, setFilter } = list;
  const hasStatus = !isOpenQueue(filter.queue);
  const shown = {
    client: isOpen || filter.clientId !== undefined,
    server: isOpen || filter.assignedUserId !== undefined,
    status: hasStatus && (isOpen || filter.status === 'cancelled'),
    sort: isOpen || filter.sort !== undefined,
  };
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <ListSearch list={list} />
        </View>
        <IconOnlyButton
          label={t('desk.filter.title')}
          icon="filter"
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {Object.values(shown).includes(true) && (
        <View className="flex-row flex-wrap gap-2">
          {shown.client && <ClientFilter list={list} />}
          {shown.server && <ServerFilter list={list} />}
          {shown.status && <StatusFilter list={list} />}
          {shown.sort && <SortFilter list={list} />}
        </View>
      )}
      {isOpen && !list.isOwnOnly && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('desk.selection.start')}
            icon="tick"
            variant="secondary"
            size="small"
            onPress={() => {
              setIsOpen(false);
              onSelect();
            }}
          />
          <ExportMenu list={list} />
        </View>
      )}
      {hasStatus && (
        <StatusTabs
          filter={filter.status ?? 'all'}
          onFilter={(name) =>
            setFilter({ status: name === 'all' ? undefined : name })
          }
        />
      )}
    </>
  );
}
