import { useEffect, useMemo, useRef, useState } from 'react';

import { View, useWindowDimensions } from 'react-native';

import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { OutdatedBanner } from '@/components/office/OfficeList';
import { QueryPlaceholder } from '@/components/office/QueryPlaceholder';
import { Table, type TableHandle } from '@/components/table/Table';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { textScale } from '@/hooks/textScale';
import { useIncomingRows } from '@/lib/hooks/office/useIncomingRows';

import { type FilterProps, IncomingFilter } from './IncomingFilter';
import { ReviewPane, type ReviewPaneHandle } from './ReviewPane';
import { emptyWordsOf } from './emptyWords';
import { narrowLayout, wideLayout } from './incomingColumns';
import { hasKeys, useReviewKey } from './useReviewKey';

/** The least width of a window with room for three columns beside the pane. */
const WIDE = 1360;

/** Incoming at the desk: a table, and the chosen attempt beside it. */
export function IncomingDesk(filter: FilterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue } = filter;
  const { width } = useWindowDimensions();
  const isWide = width >= WIDE * textScale();
  const { columns, rowHeight } = useMemo(
    () => (isWide ? wideLayout() : narrowLayout()),
    [isWide]
  );
  const [isHeld, setIsHeld] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const list = useIncomingRows(queue, { isHeld, keptId: chosenId });
  const { query, rows } = list;
  const chosen = rows.find(({ id }) => id === chosenId) ?? rows[0];
  // An arrival must not take the place of the attempt that is being read.
  if (chosen?.id !== chosenId) setChosenId(chosen?.id);

  const table = useRef<TableHandle>(null);
  const pane = useRef<ReviewPaneHandle>(null);
  const keys = useReviewKey(() => pane.current?.reviewByKey());
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) table.current?.focus();
  }, [isFocused]);

  function handleReviewed(id: string) {
    showConfirmation(t('amendments.review.done'));
    table.current?.focus();
    if (!queue) return;
    const index = rows.findIndex((row) => row.id === id);
    const next = rows[index + 1] ?? rows[index - 1];
    setChosenId((now) => (now === id ? next?.id : now));
    list.remove(id);
  }

  return (
    <View
      className="flex-1 flex-row gap-4 px-6 pb-4 pt-3 web:!outline-none"
      {...keys}
    >
      <View className="flex-[3] gap-1">
        <IncomingFilter
          {...filter}
          list={list}
        />
        <Table
          ref={table}
          label={t('office.incoming.title')}
          columns={columns}
          rows={rows}
          total={query.hasNextPage ? -1 : rows.length}
          rowHeight={rowHeight}
          current={{ id: chosenId, onChange: setChosenId }}
          onOpen={(attempt) =>
            navigation.navigate('AttemptRecord', { attempt })
          }
          onHover={setIsHeld}
          onEndReached={() => {
            // The end is told once, so it must not be lost to a refresh.
            if (query.hasNextPage && !query.isFetchingNextPage)
              void query.fetchNextPage();
          }}
          empty={
            <QueryPlaceholder
              query={query}
              {...emptyWordsOf(queue)}
            />
          }
        />
        {rows.length > 0 && <OutdatedBanner query={query} />}
        {hasKeys && rows.length > 0 && (
          <Text
            variant="caption"
            tone="muted"
            className="px-2 pt-1"
          >
            {t('incoming.keys')}
          </Text>
        )}
      </View>
      {chosen && (
        <View
          role="region"
          aria-label={t('incoming.chosen')}
          className="min-w-88 flex-[2] overflow-hidden rounded-lg border border-line"
        >
          <ReviewPane
            key={chosen.id}
            ref={pane}
            row={chosen}
            hasLeftList={list.hasLeft(chosen.id)}
            onReviewed={() => handleReviewed(chosen.id)}
          />
        </View>
      )}
    </View>
  );
}
