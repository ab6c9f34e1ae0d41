import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAwaitedProofs } from '@/lib/hooks/useAwaitedProofs';
import { REASON_VARIANTS } from '@/lib/jobs/awaitedProofs';

import { useOpenProof } from './useOpenProof';

/** What the user has signed on this job that no longer matches the record. */
export function ProofWarnings({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const openProof = useOpenProof();
  return useAwaitedProofs(jobId).map(
    (proof) =>
      proof.reason !== 'unsigned' && (
        <Banner
          key={proof.kind}
          variant={REASON_VARIANTS[proof.reason]}
          title={t(`awaitedProofs.${proof.reason}.${proof.kind}`)}
          detail={t(`awaitedProofs.${proof.reason}.detail`)}
          onPress={() => openProof(proof)}
        />
      )
  );
}
