import { View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import type { IncomingRows } from '@/lib/hooks/office/useIncomingRows';
import { useQueueCounts } from '@/lib/hooks/office/useQueueCounts';

export interface FilterProps {
  queue: 'flagged' | undefined;
  onFilter: (queue: 'flagged' | undefined) => void;
}

/** Its height never changes, so the offer of new attempts moves no row. */
export function IncomingFilter({
  queue,
  onFilter,
  list,
}: FilterProps & { list: IncomingRows }) {
  const { t } = useTranslation();
  const counted = useQueueCounts(useIsFocused()).data?.flaggedAttempts;
  const total = (queue && list.query.data?.pages[0]?.total) ?? counted;
  const count = list.arrivalCount;
  return (
    <View className="flex-row items-center justify-between gap-2 pb-2">
      <ChipGroup label={t('incoming.filter')}>
        <Chip
          label={t('incoming.all')}
          isChosen={!queue}
          onPress={() => onFilter(undefined)}
        />
        <Chip
          label={
            total === undefined
              ? t('incoming.flagged')
              : t('incoming.flaggedCount', { total })
          }
          isChosen={queue === 'flagged'}
          onPress={() => onFilter('flagged')}
        />
      </ChipGroup>
      {count > 0 && (
        <Button
          label={t('incoming.arrivals', { total: count })}
          spokenLabel={t('incoming.showArrivals', { count })}
          variant="secondary"
          size="small"
          onPress={list.showArrivals}
        />
      )}
    </View>
  );
}
