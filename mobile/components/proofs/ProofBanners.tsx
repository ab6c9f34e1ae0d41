import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';

/** A proof would leave out the attempts that are still on this phone. */
export function UnsentBanner({ count }: { count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <Banner
      title={t('proofs.unsent', { count })}
      detail={t('proofs.unsentDetail')}
      onPress={() => navigation.navigate('Unsent')}
    />
  );
}

interface UncheckedBannerProps {
  error: unknown;
  onRetry: () => void;
}

/** For when what is on screen could not be read again. */
export function UncheckedBanner({ error, onRetry }: UncheckedBannerProps) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      title={t('proofs.unchecked')}
      detail={failureText(error)}
      actionLabel={t('common.retry')}
      onPress={onRetry}
    />
  );
}
