import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { foldedKey, keyMatcher } from '@psf/core';

import { SearchBox } from '@/components/ui/SearchBox';

const MAX_ROWS_WITHOUT_SEARCH = 8;

/** The rows that a search finds, and its box if the list is long enough for one. */
export function useRowSearch<Row>(rows: Row[], textOf?: (row: Row) => string) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = keyMatcher(search);
  return {
    found:
      textOf && search
        ? rows.filter((row) => matches(foldedKey(textOf(row))))
        : rows,
    searchBox: textOf &&
      (rows.length > MAX_ROWS_WITHOUT_SEARCH || search !== '') && (
        <SearchBox
          label={t('common.search')}
          value={search}
          onChangeText={setSearch}
        />
      ),
  };
}
