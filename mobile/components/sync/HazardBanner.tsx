import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

/** A job's warnings for whoever goes next, one on each line. Never cut short. */
export function HazardBanner({ hazard }: { hazard: string }) {
  const { t } = useTranslation();
  const lines = hazard.split('\n').filter((line) => line.trim());
  if (lines.length === 0) return null;
  return (
    <Banner
      variant="danger"
      title={lines
        .map((line) => `${t('jobs.label.hazard')}: ${line.trim()}`)
        .join('\n')}
    />
  );
}
