import { type RefObject, useCallback, useEffect, useMemo, useRef } from 'react';

import {
  useFocusEffect,
  useLinkBuilder,
  useNavigation,
} from '@react-navigation/native';

import { t } from 'i18next';

import type { Job, JobSort } from '@psf/core';

import { Table, type TableHandle } from '@/components/table/Table';
import { listTitle, sortNameOf } from '@/lib/desk/listText';
import { nameOf } from '@/lib/desk/selection';

import { EmptyList } from './ListNotices';
import { jobColumns } from './jobColumns';
import type { ListProps } from './types';
import { useServerNames } from './useServerNames';

const ANY_ID = '00000000-0000-4000-8000-000000000000';
const TALL_ROW_HEIGHT = 48;

const labelOf = (job: Job) => t('desk.selection.job', { name: nameOf(job) });

interface JobTableProps extends ListProps {
  table: RefObject<TableHandle | null>;
  /** Gives each row two lines, for want of width. */
  isTall: boolean;
}

export function JobTable({ list, table, isTall }: JobTableProps) {
  const navigation = useNavigation();
  const { buildHref } = useLinkBuilder();
  // Built once, since each build checks the whole URL.
  const anyHref = useMemo(
    () => buildHref('JobDetail', { jobId: ANY_ID }),
    [buildHref]
  );
  const { filter, jobs, latest, total, selection, isOwnOnly } = list;
  const isMailing = filter.queue === 'mailing';
  const serverNames = useServerNames(jobs);
  const columns = useMemo(
    () => jobColumns({ isTall, isMailing, serverNames }),
    [isTall, isMailing, serverNames]
  );
  const listedIds = useMemo(
    () => new Set(latest.map(({ id }) => id)),
    [latest]
  );

  useEffect(() => {
    const row = list.takeStartRow();
    if (row !== undefined) table.current?.scrollToRow(row);
  });
  // The keyboard goes on from the row that it opened.
  const hasOpened = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasOpened.current) table.current?.focus();
      hasOpened.current = false;
    }, [table])
  );

  const sort = isOwnOnly ? undefined : filter.sort;
  return (
    <Table
      ref={table}
      label={listTitle(filter.queue)}
      columns={columns}
      reusesRows
      rows={jobs}
      rowHeight={isTall ? TALL_ROW_HEIGHT : undefined}
      total={total && (total.isTotalExact ? total.total : -1)}
      sort={
        sort && { key: sortNameOf(sort), isDescending: sort.startsWith('-') }
      }
      onSort={({ key, isDescending }) =>
        list.setFilter({ sort: `${isDescending ? '-' : ''}${key}` as JobSort })
      }
      selection={
        isOwnOnly
          ? undefined
          : {
              ids: selection.ids,
              onChange: selection.onChange,
              onSelectAll: selection.selectAll,
              labelOf,
            }
      }
      onOpen={({ id }) => {
        hasOpened.current = true;
        navigation.navigate('JobDetail', { jobId: id });
      }}
      hrefOf={({ id }) => anyHref?.replace(ANY_ID, id)}
      isFaded={({ id }) => list.isSlow || !listedIds.has(id)}
      isBusy={list.isLoading}
      empty={
        <EmptyList
          list={list}
          isTable
        />
      }
      onEndReached={list.loadMore}
      onTopRow={list.onTopRow}
      onHover={list.hold}
    />
  );
}
