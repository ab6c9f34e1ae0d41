import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useUnmatchedCount } from '@/lib/hooks/office/useUnmatched';

/** Counts the attempts that wait for review. Draws nothing when none does. */
export function UnmatchedBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnmatchedCount(useIsFocused());
  if (count === 0) return null;
  return (
    <Banner
      title={t('unmatched.waiting', { count })}
      detail={t('unmatched.waitingDetail', { count })}
      actionLabel={t('unmatched.review')}
      onPress={() => navigation.navigate('Unmatched')}
    />
  );
}
