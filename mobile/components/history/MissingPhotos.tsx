import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

/** Draws nothing when no photo is missing. */
export function MissingPhotos({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Banner
      title={t('history.photos.missing', { count })}
      detail={t('history.photos.missingDetail')}
    />
  );
}
