import { t } from 'i18next';

import { Banner } from '@/components/ui/Banner';
import type { JobClosure } from '@/lib/jobs/jobClosure';

/** Warns that an unfinished attempt's job is closed, or is someone else's. */
export function ClosureBanner({ closure }: { closure: JobClosure }) {
  return (
    <Banner
      variant="danger"
      title={t(`jobs.closure.${closure}`)}
      detail={t('jobs.canStillSave')}
    />
  );
}
