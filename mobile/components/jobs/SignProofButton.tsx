import { useTranslation } from 'react-i18next';

import type { AwaitedProof } from '@psf/core';

import { Button } from '@/components/ui/Button';

import { useOpenProof } from './useOpenProof';

interface SignProofButtonProps {
  proof: AwaitedProof;
  className?: string;
}

export function SignProofButton({ proof, className }: SignProofButtonProps) {
  const { t } = useTranslation();
  const openProof = useOpenProof();
  return (
    <Button
      label={t('awaitedProofs.sign')}
      className={className}
      onPress={() => openProof(proof)}
    />
  );
}
