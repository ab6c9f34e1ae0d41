import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsAtDesk } from '@/components/ui/desk';
import { totalText } from '@/lib/desk/listText';

import { BulkButtons } from './BulkButtons';
import type { PageProps } from './types';

interface SelectionBarProps extends PageProps {
  onEnd: () => void;
}

export function SelectionBar({ list, onAsk, onEnd }: SelectionBarProps) {
  const { t } = useTranslation();
  const isAtDesk = useIsAtDesk();
  const { selection, total } = list;
  const count = selection.jobs.length;
  return (
    <View
      role="toolbar"
      aria-label={t('desk.selection.label')}
      className={isAtDesk ? 'flex-row flex-wrap gap-2' : 'gap-1'}
    >
      <View className="grow flex-row flex-wrap items-center gap-x-1">
        <Text
          role="status"
          variant={isAtDesk ? 'tag' : 'strong'}
          tone="strong"
          className={isAtDesk ? 'pr-2' : 'grow'}
        >
          {t('desk.selection.count', { count })}
        </Text>
        {total && count < total.total && (
          <Button
            label={t('desk.selection.all', { total: totalText(total) })}
            variant="ghost"
            size="snug"
            loading={selection.isLoading}
            onPress={selection.selectAll}
          />
        )}
        <Button
          label={t(isAtDesk ? 'desk.selection.clear' : 'common.done')}
          variant="ghost"
          size="snug"
          onPress={onEnd}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-1.5">
        <BulkButtons
          isDisabled={count === 0 || selection.isLoading}
          onAsk={onAsk}
        />
      </View>
    </View>
  );
}
