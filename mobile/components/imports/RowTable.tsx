import { useMemo } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { Table } from '@/components/table/Table';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';
import { useUsers } from '@/lib/hooks/office/useUsers';

import { NoRows } from './NoRows';
import { jobColumns, noteColumns } from './rowColumns';

const TWO_LINES = 52;

export function RowTable({ work }: { work: SheetImport }) {
  const { t } = useTranslation();
  const { filter, sheetRows, setOpenRow, edit } = work;
  const users = useUsers().data;
  const showsJobs = filter === 'all' || filter === 'ready';
  const columns = useMemo(
    () =>
      showsJobs
        ? jobColumns(sheetRows, users)
        : noteColumns(sheetRows, setOpenRow, edit),
    [showsJobs, users, sheetRows, setOpenRow, edit]
  );
  return (
    <View className="min-h-80 flex-1 web:overflow-x-auto">
      <View
        className={clsx('absolute inset-0', showsJobs && 'web:min-w-[61rem]')}
      >
        <Table
          // Another list starts at its top.
          key={`${work.index} ${filter}`}
          label={t('imports.preview.label')}
          columns={columns}
          rows={work.groups[filter]}
          rowHeight={showsJobs ? undefined : TWO_LINES}
          isBusy={!work.isCurrent}
          empty={<NoRows work={work} />}
          onOpen={({ number }) => setOpenRow(number)}
        />
      </View>
    </View>
  );
}
