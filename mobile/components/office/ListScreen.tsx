import type { ComponentProps, ReactElement } from 'react';

import { ScrollView, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Table } from '@/components/table/Table';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useIsAtDesk } from '@/components/ui/desk';

import { OfficeList, type OfficeListProps, OutdatedBanner } from './OfficeList';
import { QueryPlaceholder } from './QueryPlaceholder';
import { useRowSearch } from './useRowSearch';

interface ListScreenProps<
  Row extends { id: string },
> extends OfficeListProps<Row> {
  title: string;
  action?: ReactElement;
  /** Without it, the desk draws each row with `renderRow` too. */
  table?: Pick<
    ComponentProps<typeof Table<Row>>,
    'columns' | 'rowHeight' | 'onOpen' | 'hrefOf' | 'onEndReached'
  >;
}

function DeskList<Row extends { id: string }>({
  title,
  table,
  rows,
  renderRow,
  textOf,
  header,
  footer,
  ...state
}: ListScreenProps<Row>) {
  const { t } = useTranslation();
  const { found, searchBox } = useRowSearch(rows, textOf);
  const isOutdated = state.query.error && rows.length > 0;
  const empty =
    rows.length > 0 ? (
      <Notice message={t('common.nothingFound')} />
    ) : (
      <>
        <QueryPlaceholder {...state} />
        {footer}
      </>
    );
  return (
    <>
      {(header || searchBox || isOutdated) && (
        <View className="gap-3 px-6 py-3">
          {header}
          {searchBox && <View className="w-80">{searchBox}</View>}
          {isOutdated && <OutdatedBanner query={state.query} />}
        </View>
      )}
      {table ? (
        <View className="flex-1 px-4">
          <Table
            {...table}
            label={title}
            rows={found}
            empty={empty}
          />
        </View>
      ) : (
        <ScrollView>
          {found.map((row) => (
            <View key={row.id}>{renderRow(row)}</View>
          ))}
          {found.length === 0 && empty}
        </ScrollView>
      )}
    </>
  );
}

/** A page that lists the backend's records: rows on a phone, a table at the desk. */
export function ListScreen<Row extends { id: string }>(
  props: ListScreenProps<Row>
) {
  const { title, action, table: _, ...list } = props;
  const isAtDesk = useIsAtDesk();
  return (
    <Screen
      isList
      isWide
      title={title}
      action={
        <>
          {action}
          {isAtDesk && list.addAction && (
            <Button
              icon="plus"
              size="small"
              {...list.addAction}
            />
          )}
        </>
      }
    >
      {isAtDesk ? <DeskList {...props} /> : <OfficeList {...list} />}
    </Screen>
  );
}
