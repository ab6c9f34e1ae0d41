import { startTransition, useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { JobStatus } from '@psf/core';

import { SearchBox } from '@/components/ui/SearchBox';
import { Tabs } from '@/components/ui/Tabs';
import { JOB_FILTERS, type JobFilter } from '@/lib/jobs/listing';

interface StatusTabsProps {
  /** None is chosen for a status that has none. */
  filter: JobFilter | JobStatus;
  onFilter: (filter: JobFilter) => void;
}

export function StatusTabs({ filter, onFilter }: StatusTabsProps) {
  const { t } = useTranslation();
  return (
    <Tabs
      label={t('jobs.filterLabel')}
      tabs={JOB_FILTERS.map((name) => ({
        label: t(`jobs.filter.${name}`),
        isChosen: name === filter,
        onPress: () => onFilter(name),
      }))}
    />
  );
}

interface JobFiltersProps extends StatusTabsProps {
  onSearch: (query: string) => void;
}

export function JobFilters({ filter, onFilter, onSearch }: JobFiltersProps) {
  const { t } = useTranslation();
  // Kept here, so that a keystroke shows before the list is filtered.
  const [typed, setTyped] = useState('');
  return (
    <>
      <SearchBox
        label={t('jobs.search')}
        placeholder={t('jobs.searchPlaceholder')}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          startTransition(() => onSearch(text));
        }}
      />
      <StatusTabs {...{ filter, onFilter }} />
    </>
  );
}
