import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { extraNeedsText } from '@/lib/attempts/otherJobWording';

import { useAttemptState } from './AttemptContext';

/** What the picked jobs will ask for, said while the server is still at the door. */
export function OtherJobNeeds() {
  const { t } = useTranslation();
  const detail = useAttemptState(extraNeedsText);
  return (
    detail !== '' && (
      <Banner
        title={t('sameVisit.needs')}
        detail={detail}
      />
    )
  );
}
