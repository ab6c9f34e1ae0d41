import { type ReactElement, useState } from 'react';

import { FlatList, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { foldedKey, keyMatcher } from '@psf/core';

import { failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SCROLL_CONTENT } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';

import {
  QueryPlaceholder,
  type QueryPlaceholderProps,
} from './QueryPlaceholder';

const FEW = 8;

interface OfficeListProps<Row> extends QueryPlaceholderProps {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** What a search looks in. A long list that has this gets a search box. */
  textOf?: (row: Row) => string;
  addition?: { label: string; onPress: () => void };
  footer?: ReactElement | null;
}

/** Rows from the backend. Those already shown outlast a failed refresh. */
export function OfficeList<Row extends { id: string }>({
  rows,
  renderRow,
  textOf,
  addition,
  footer,
  ...state
}: OfficeListProps<Row>) {
  const { t } = useTranslation();
  const { query } = state;
  const [search, setSearch] = useState('');
  const [isPulled, setIsPulled] = useState(false);
  const matches = keyMatcher(search);
  const found =
    textOf && search
      ? rows.filter((row) => matches(foldedKey(textOf(row))))
      : rows;

  const handlePull = async () => {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  };

  return (
    <FlatList
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={SCROLL_CONTENT}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <PullToRefresh
          refreshing={isPulled}
          onRefresh={() => void handlePull()}
        />
      }
      ListHeaderComponent={
        <View className="gap-2">
          {query.error && rows.length > 0 && (
            <Banner
              title={t('office.outdated')}
              detail={failureText(query.error)}
              actionLabel={t('common.retry')}
              onPress={() => query.refetch()}
            />
          )}
          {textOf && (rows.length > FEW || search !== '') && (
            <SearchBox
              label={t('common.search')}
              value={search}
              onChangeText={setSearch}
            />
          )}
          {addition && (
            <ListRow
              icon="plus"
              title={addition.label}
              onPress={addition.onPress}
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
