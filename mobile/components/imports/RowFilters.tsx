import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import {
  ROW_FILTERS,
  type RowFilter,
  type RowGroups,
} from '@/lib/imports/rows';

const RARE: RowFilter[] = ['repeat', 'changed'];

interface RowFiltersProps {
  groups: RowGroups;
  filter: RowFilter;
  onChange: (filter: RowFilter) => void;
}

/** How many rows there are of each kind. A count shows its rows. */
export function RowFilters({ groups, filter, onChange }: RowFiltersProps) {
  const { t } = useTranslation();
  const offered = ROW_FILTERS.filter(
    (name) => !RARE.includes(name) || groups[name].length > 0 || name === filter
  );
  return (
    <ChipGroup label={t('imports.filterLabel')}>
      {offered.map((name) => (
        <Chip
          key={name}
          label={t('imports.filterCount', {
            name: t(`imports.filter.${name}`),
            total: groups[name].length,
          })}
          isChosen={name === filter}
          hasError={name === 'fault' && groups.fault.length > 0}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipGroup>
  );
}
