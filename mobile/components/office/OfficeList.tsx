import { type ReactElement, useState } from 'react';

import { FlatList, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { ListCell } from '@/components/ui/ListCell';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SCROLL_CONTENT } from '@/components/ui/Screen';

import {
  QueryPlaceholder,
  type QueryPlaceholderProps,
} from './QueryPlaceholder';
import { useRowSearch } from './useRowSearch';

export interface OfficeListProps<Row> extends QueryPlaceholderProps {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** The text to search in. With it, a long list gets a search box. */
  textOf?: (row: Row) => string;
  addAction?: { label: string; onPress: () => void };
  header?: ReactElement;
  footer?: ReactElement | null;
}

export function OutdatedBanner({
  query,
}: Pick<QueryPlaceholderProps, 'query'>) {
  const { t } = useTranslation();
  if (!query.error) return null;
  return (
    <Banner
      title={t('office.outdated')}
      detail={failureText(query.error)}
      actionLabel={t('common.retry')}
      onPress={() => query.refetch()}
    />
  );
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
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { found, searchBox } = useRowSearch(rows, textOf);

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
          {rows.length > 0 && <OutdatedBanner query={query} />}
          {searchBox}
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
