import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { dayText } from '@/lib/jobs/jobText';
import {
  type ServiceToMail,
  isBeforeService,
} from '@/lib/mailings/serviceToMail';

interface TooEarlyBannerProps {
  date: string;
  service: ServiceToMail | null;
}

/** Says why a mailing of this date leaves its job waiting, if it does. */
export function TooEarlyBanner({ date, service }: TooEarlyBannerProps) {
  const { t } = useTranslation();
  if (!service || !isBeforeService(date, service)) return null;
  return (
    <Banner
      title={t('mailings.tooEarly')}
      detail={t('mailings.tooEarlyDetail', { date: dayText(service.day) })}
    />
  );
}
