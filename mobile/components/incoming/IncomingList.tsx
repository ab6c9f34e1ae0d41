import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { IncomingAttempt } from '@psf/core';

import { AttemptRow } from '@/components/history/AttemptRow';
import { NextPageButton } from '@/components/office/NextPageButton';
import { OfficeList, OutdatedBanner } from '@/components/office/OfficeList';
import { QueryPlaceholder } from '@/components/office/QueryPlaceholder';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { showConfirmation } from '@/components/ui/toast';
import { UnmatchedBanner } from '@/components/unmatched/UnmatchedBanner';
import {
  type IncomingRows,
  useIncomingRows,
} from '@/lib/hooks/office/useIncomingRows';
import { useReview } from '@/lib/hooks/office/useReview';

import { AttemptEvidence } from './AttemptEvidence';
import { type FilterProps, IncomingFilter } from './IncomingFilter';
import { ReviewActions } from './ReviewActions';
import { emptyWordsOf } from './emptyWords';

interface ReviewCardProps {
  row: IncomingAttempt;
  list: IncomingRows;
}

function ReviewCard({ row, list }: ReviewCardProps) {
  const { t } = useTranslation();
  const review = useReview(row, list.hasLeft(row.id), () => {
    showConfirmation(t('amendments.review.done'));
    list.remove(row.id);
  });
  return (
    <Card>
      <AttemptEvidence
        row={row}
        review={review}
      />
      <ReviewActions
        row={row}
        review={review}
      />
    </Card>
  );
}

/** Incoming on a phone. The flagged are cards to review, held still for a thumb. */
export function IncomingList(filter: FilterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue } = filter;
  const list = useIncomingRows(queue, { isHeld: queue === 'flagged' });
  const { query, rows } = list;
  const words = emptyWordsOf(queue);
  const older = (
    <NextPageButton
      label={t('office.incoming.older')}
      query={query}
    />
  );
  return (
    <>
      <View className="w-full max-w-column self-center px-6">
        <IncomingFilter
          {...filter}
          list={list}
        />
      </View>
      {queue ? (
        <>
          <CardList
            data={rows}
            renderItem={({ item }) => (
              <ReviewCard
                row={item}
                list={list}
              />
            )}
            ListEmptyComponent={
              <QueryPlaceholder
                query={query}
                {...words}
              />
            }
            ListFooterComponent={older}
          />
          {rows.length > 0 && <OutdatedBanner query={query} />}
        </>
      ) : (
        <OfficeList
          query={query}
          rows={rows}
          header={<UnmatchedBanner />}
          renderRow={(attempt) => (
            <AttemptRow
              showsJob
              original={attempt}
              onPress={() => navigation.navigate('AttemptRecord', { attempt })}
            />
          )}
          footer={older}
          {...words}
        />
      )}
    </>
  );
}
