import { type ReactElement, useState } from 'react';

import { FlatList, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { foldedKey, keyMatcher } from '@psf/core';

import { failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { ListCell } from '@/components/ui/ListCell';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SCROLL_CONTENT } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';

import {
  QueryPlaceholder,
  type QueryPlaceholderProps,
} from './QueryPlaceholder';

const MAX_ROWS_WITHOUT_SEARCH = 8;

interface OfficeListProps<Row> extends QueryPlaceholderProps {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** The text to search in. With it, a long list gets a search box. */
  textOf?: (row: Row) => string;
  addAction?: { label: string; onPress: () => void };
  header?: ReactElement;
  footer?: ReactElement | null;
}

/** A list from the backend. If a refresh fails, its rows stay under a warning. */
export function OfficeList<Row extends { id: string }>({
  rows,
  renderRow,
  textOf,
  addAction,
  header,
  footer,
  ...state
}: OfficeListProps<Row>) {
  const { t } = useTranslation();
  const { query } = state;
  const [search, setSearch] = useState('');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const matches = keyMatcher(search);
  const found =
    textOf && search
      ? rows.filter((row) => matches(foldedKey(textOf(row))))
      : rows;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  return (
    <FlatList
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      CellRendererComponent={ListCell}
      contentContainerStyle={SCROLL_CONTENT}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <PullToRefresh
          refreshing={isRefreshing}
          onRefresh={() => void handleRefresh()}
        />
      }
      ListHeaderComponent={
        <View className="gap-2">
          {header}
          {query.error && rows.length > 0 && (
            <Banner
              title={t('office.outdated')}
              detail={failureText(query.error)}
              actionLabel={t('common.retry')}
              onPress={() => query.refetch()}
            />
          )}
          {textOf &&
            (rows.length > MAX_ROWS_WITHOUT_SEARCH || search !== '') && (
              <SearchBox
                label={t('common.search')}
                value={search}
                onChangeText={setSearch}
              />
            )}
          {addAction && (
            <ListRow
              icon="plus"
              title={addAction.label}
              onPress={addAction.onPress}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        rows.length > 0 ? (
          <Notice message={t('common.nothingFound')} />
        ) : (
          <QueryPlaceholder {...state} />
        )
      }
      ListFooterComponent={footer}
    />
  );
}
