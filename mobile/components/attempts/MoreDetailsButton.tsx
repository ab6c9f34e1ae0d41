import { t } from 'i18next';

import { FoldButton } from '@/components/ui/FoldButton';

interface MoreDetailsButtonProps {
  isOpen: boolean;
  filledCount: number;
  onPress: () => void;
}

export function MoreDetailsButton({
  isOpen,
  filledCount,
  onPress,
}: MoreDetailsButtonProps) {
  return (
    <FoldButton
      label={t('attempts.moreDetails')}
      detail={
        filledCount > 0
          ? t('attempts.moreFilled', { count: filledCount })
          : t('attempts.optional')
      }
      isOpen={isOpen}
      onPress={onPress}
    />
  );
}
