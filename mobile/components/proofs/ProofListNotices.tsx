import type { ComponentProps, ComponentType } from 'react';

import { useTranslation } from 'react-i18next';

import { FailureNotice } from '@/components/sync/Failure';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { useProofs } from '@/lib/hooks/proofs/useProofs';

import { UncheckedBanner, UnsentBanner } from './ProofBanners';

interface ProofListNoticesProps {
  proofs: ReturnType<typeof useProofs>;
  emptyDetail: string;
  Shape?: ComponentType<ComponentProps<typeof Notice>>;
}

/** Says why a job's proofs are missing, or may be out of date. */
export function ProofListNotices({
  proofs: { data, error, unsentCount, reload },
  emptyDetail,
  Shape = Notice,
}: ProofListNoticesProps) {
  const { t } = useTranslation();
  return (
    <>
      <UnsentBanner count={unsentCount} />
      {!data && !error && <Spinner />}
      {!data && error && (
        <FailureNotice
          error={error}
          offlineMessage={t('proofs.list.needsConnection')}
          onRetry={reload}
          Shape={Shape}
        />
      )}
      {data && (
        <UncheckedBanner
          error={error}
          onRetry={reload}
        />
      )}
      {data?.length === 0 && (
        <Shape
          message={t('proofs.list.empty')}
          detail={emptyDetail}
        />
      )}
    </>
  );
}
