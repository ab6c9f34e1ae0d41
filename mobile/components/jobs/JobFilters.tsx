import { startTransition, useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { JobStatus } from '@psf/core';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SearchBox } from '@/components/ui/SearchBox';
import { JOB_FILTERS, type JobFilter } from '@/lib/jobs/listing';

interface StatusChipsProps {
  /** No chip is chosen for a status that has none. */
  filter: JobFilter | JobStatus;
  onFilter: (filter: JobFilter) => void;
}

export function StatusChips({ filter, onFilter }: StatusChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('jobs.filterLabel')}>
      {JOB_FILTERS.map((name) => (
        <Chip
          key={name}
          isStretched
          label={t(`jobs.filter.${name}`)}
          isChosen={name === filter}
          onPress={() => onFilter(name)}
        />
      ))}
    </ChipGroup>
  );
}

interface JobFiltersProps extends StatusChipsProps {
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
      <StatusChips {...{ filter, onFilter }} />
    </>
  );
}
