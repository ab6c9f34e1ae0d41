import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { at } from '@/lib/api/requests';
import { evidenceFileName } from '@/lib/proofs/proofText';

import { ShareButton } from './ShareButton';

interface EvidenceButtonProps extends Pick<ButtonProps, 'size'> {
  jobId: string;
  caseNumber?: string;
}

/** Fetches the zip of a job's proofs, photos and records. */
export function EvidenceButton({
  jobId,
  caseNumber,
  size,
}: EvidenceButtonProps) {
  const { t } = useTranslation();
  return (
    <ShareButton
      variant="outline"
      size={size}
      labels={t('proofs.list.evidence', { returnObjects: true })}
      file={{
        path: `/api${at('jobs', jobId)}/evidence`,
        name: evidenceFileName(caseNumber),
      }}
    />
  );
}
