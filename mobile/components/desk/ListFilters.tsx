import type { Ref } from 'react';

import type { TextInput } from 'react-native';

import type { UseQueryResult } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { JOB_STATUSES } from '@psf/core';

import {
  QueryPlaceholder,
  placeholderName,
} from '@/components/office/QueryPlaceholder';
import { SearchBox } from '@/components/ui/SearchBox';
import {
  NO_SERVER,
  chosenServerOf,
  paramsForServer,
} from '@/lib/desk/listFilter';
import { PHONE_SORTS, sortText } from '@/lib/desk/listText';
import { useClients } from '@/lib/hooks/office/useClients';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { byName, userOptions } from '@/lib/office/people';

import { FilterMenu } from './FilterMenu';
import type { ListProps } from './types';

/** Says why a menu lacks its options, while it does. */
export function MissingOptions({ source }: { source: UseQueryResult }) {
  const { t } = useTranslation();
  return source.data ? null : (
    <QueryPlaceholder
      query={source}
      offlineMessage={t('office.form.choicesOffline')}
    />
  );
}

export function ListSearch({
  list,
  ref,
}: ListProps & { ref?: Ref<TextInput> }) {
  const { t } = useTranslation();
  return (
    <SearchBox
      ref={ref}
      label={t('jobs.search')}
      placeholder={t('jobs.searchPlaceholder')}
      value={list.typed}
      onChangeText={list.onType}
    />
  );
}

export function ClientFilter({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  const clients = useClients();
  return (
    <FilterMenu
      title={t('jobs.label.clientId')}
      options={[
        { value: '', label: t('desk.filter.allClients') },
        ...[...(clients.data ?? [])]
          .sort(byName)
          .map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={filter.clientId ?? ''}
      shown={clients.data ? t('desk.filter.unknown') : placeholderName(clients)}
      notice={<MissingOptions source={clients} />}
      onChoose={(id) => setFilter({ clientId: id || undefined })}
    />
  );
}

export function ServerFilter({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  const users = useUsers();
  return (
    <FilterMenu
      title={t('desk.column.server')}
      options={[
        { value: '', label: t('desk.filter.allServers') },
        { value: NO_SERVER, label: t('jobs.unassigned') },
        ...userOptions(users.data ?? []),
      ]}
      value={chosenServerOf(filter)}
      shown={users.data ? t('desk.filter.unknown') : placeholderName(users)}
      notice={<MissingOptions source={users} />}
      onChoose={(choice) => setFilter(paramsForServer(filter, choice))}
    />
  );
}

/** A phone's chips have no room for Cancelled. */
export function StatusFilter({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  return (
    <FilterMenu
      title={t('jobs.filterLabel')}
      options={[
        { value: '' as const, label: t('jobs.filter.all') },
        ...JOB_STATUSES.map((value) => ({
          value,
          label: t(`jobs.status.${value}`),
        })),
      ]}
      value={filter.status ?? ''}
      onChoose={(status) => setFilter({ status: status || undefined })}
    />
  );
}

export function SortFilter({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  return (
    <FilterMenu
      title={t('desk.sort.title')}
      options={[
        { value: '' as const, label: t('desk.sort.usual') },
        ...PHONE_SORTS.map((value) => ({ value, label: sortText(value) })),
      ]}
      value={filter.sort ?? ''}
      shown={filter.sort && sortText(filter.sort)}
      onChoose={(sort) => setFilter({ sort: sort || undefined })}
    />
  );
}
