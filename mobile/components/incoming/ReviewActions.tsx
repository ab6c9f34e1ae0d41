import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { type IncomingAttempt, applyAmendments } from '@psf/core';

import { FailureBanner } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import type { Review } from '@/lib/hooks/office/useReview';

interface ReviewActionsProps {
  row: IncomingAttempt;
  review: Review;
}

/** Mark reviewed, or what has taken its place, and the ways to the record and the job. */
export function ReviewActions({ row, review }: ReviewActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobId, isVoid, isReviewed } = applyAmendments(review.seen);
  return (
    <View className="gap-2">
      {review.wasOvertaken && (
        <Banner
          variant="danger"
          title={t('incoming.amended')}
          detail={t('incoming.amendedDetail')}
        />
      )}
      <FailureBanner
        error={review.failure}
        title={t('incoming.notReviewed')}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <Button
          label={t('incoming.record')}
          spokenLabel={t('incoming.openRecord')}
          variant="secondary"
          size="snug"
          onPress={() => navigation.navigate('AttemptRecord', { attempt: row })}
        />
        <Button
          label={t('jobs.detail.title')}
          spokenLabel={t('history.record.openJob')}
          variant="secondary"
          size="snug"
          onPress={() => navigation.navigate('JobDetail', { jobId })}
        />
        <View className="ml-auto">
          {review.isOpen && (
            <Button
              // Another copy gets another button, which a second click cannot press.
              key={review.key}
              label={t('amendments.review.action')}
              size="small"
              loading={review.isSending}
              onPress={review.send}
            />
          )}
          {(isVoid || isReviewed) && (
            <Tag
              label={t(`amendments.mark.${isVoid ? 'void' : 'reviewed'}`)}
              variant={isVoid ? 'neutral' : 'success'}
            />
          )}
        </View>
      </View>
    </View>
  );
}
