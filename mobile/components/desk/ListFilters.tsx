import type { Ref } from 'react';

import type { TextInput } from 'react-native';

import type { UseQueryResult } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { JOB_STATUSES, type JobSort } from '@psf/core';

import {
  QueryPlaceholder,
  placeholderName,
} from '@/components/office/QueryPlaceholder';
import { SearchBox } from '@/components/ui/SearchBox';
import { type Option, Select } from '@/components/ui/Select';
import {
  NO_SERVER,
  chosenServerOf,
  paramsForServer,
} from '@/lib/desk/listFilter';
import { PHONE_SORTS, sortText } from '@/lib/desk/listText';
import { useClients } from '@/lib/hooks/office/useClients';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { findOptions } from '@/lib/office/choiceSearch';
import { byName, userOptions } from '@/lib/office/people';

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

interface FilterProps<Value extends string> {
  label: string;
  /** Without the choice that turns the filter off. */
  options: readonly (Option & { value: Value })[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  offLabel?: string;
  /** Stands in for a value that is not among the options. */
  shown?: string;
  source?: UseQueryResult;
}

function Filter<Value extends string>({
  label,
  options,
  value,
  onChange,
  offLabel,
  shown,
  source,
}: FilterProps<Value>) {
  const { t } = useTranslation();
  const unknown = source?.data
    ? t('desk.filter.unknown')
    : placeholderName(source);
  return (
    <Select
      field={{ label, size: 'compact', shown: shown ?? unknown }}
      options={[
        { value: '', label: offLabel ?? t('jobs.filter.all') },
        ...options,
      ]}
      value={value ?? ''}
      find={findOptions}
      notice={source && <MissingOptions source={source} />}
      onChange={(chosen) =>
        onChange(options.find((option) => option.value === chosen)?.value)
      }
    />
  );
}

export function ClientFilter({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  const clients = useClients();
  return (
    <Filter
      label={t('jobs.label.clientId')}
      source={clients}
      options={[...(clients.data ?? [])]
        .sort(byName)
        .map(({ id, name }) => ({ value: id, label: name }))}
      value={filter.clientId}
      onChange={(clientId) => setFilter({ clientId })}
    />
  );
}

export function ServerFilter({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  const users = useUsers();
  return (
    <Filter
      label={t('desk.column.server')}
      source={users}
      options={[
        { value: NO_SERVER, label: t('jobs.unassigned') },
        ...userOptions(users.data ?? []),
      ]}
      value={chosenServerOf(filter)}
      onChange={(choice) => setFilter(paramsForServer(filter, choice))}
    />
  );
}

/** For where there is no room to show every status at once. */
export function StatusFilter({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  return (
    <Filter
      label={t('jobs.filterLabel')}
      options={JOB_STATUSES.map((value) => ({
        value,
        label: t(`jobs.status.${value}`),
      }))}
      value={filter.status}
      onChange={(status) => setFilter({ status })}
    />
  );
}

export function SortFilter({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  return (
    <Filter<JobSort>
      label={t('desk.sort.title')}
      offLabel={t('desk.sort.usual')}
      options={PHONE_SORTS.map((value) => ({ value, label: sortText(value) }))}
      value={filter.sort}
      shown={filter.sort && sortText(filter.sort)}
      onChange={(sort) => setFilter({ sort })}
    />
  );
}
