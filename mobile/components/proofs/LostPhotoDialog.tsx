import { useRoute } from '@react-navigation/native';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { photoLossSchema } from '@psf/core';

import { ReasonDialog } from '@/components/office/ReasonDialog';
import { showConfirmation } from '@/components/ui/toast';
import { useApi } from '@/lib/hooks/useApi';
import { resolverFor } from '@/lib/office/forms';

interface LostPhotoDialogProps {
  jobId: string;
  photoId: string;
  /** Reads the proof again. */
  onRecorded: () => Promise<void>;
  onClose: () => void;
}

const resolver = resolverFor(
  photoLossSchema.pick(['reason']),
  (values: { reason: string }) => values
);

/** Lets a proof be signed without a photo whose file nobody has. */
export function LostPhotoDialog({
  jobId,
  photoId,
  onRecorded,
  onClose,
}: LostPhotoDialogProps) {
  const { t } = useTranslation();
  const api = useApi();
  const screen = useRoute();
  const change = useMutation({
    mutationFn: (reason: string) =>
      api.recordPhotoLoss(jobId, { photoId, reason }),
    // Also after a failure: the reply may be lost, or the file may be back.
    async onSettled(_, error) {
      await onRecorded();
      if (error) return;
      showConfirmation(t('proofs.lostPhoto.done'));
      onClose();
    },
    gcTime: 0,
  });
  return (
    <ReasonDialog
      title={t('proofs.lostPhoto.title')}
      message={t('proofs.lostPhoto.detail')}
      saveLabel={t('proofs.lostPhoto.confirm')}
      isDestructive
      field={{ label: t('proofs.lostPhoto.reason') }}
      keptAs={{ id: photoId, question: 'lostPhoto', screen }}
      resolver={resolver}
      change={change}
      onClose={onClose}
    />
  );
}
