import { useState } from 'react';

import { useMutation, useQueryClient } from '@tanstack/react-query';

import type {
  ProofDetail,
  ProofKey,
  SignedProof,
  SigningInput,
} from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useJobChanged } from '@/lib/hooks/useJobChanged';
import { useOwnJobChange } from '@/lib/hooks/useOwnJobChange';
import { signAndConfirm, withSigning } from '@/lib/proofs/signing';
import { randomId } from '@/lib/services/ids/randomId';

import { keyOfProof } from './useProofs';

/** Every try has the same id, and the hash of what was read when the form opened. */
function useSigningOnce(key: ProofKey, shownHash: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const jobChanged = useJobChanged();
  const keepOwnChange = useOwnJobChange(key.jobId);
  const [read] = useState(() => ({
    id: randomId(),
    kind: key.kind,
    contentHash: shownHash,
  }));
  const queryKey = keyOfProof(key);

  return (send: (signing: typeof read) => Promise<SignedProof>) =>
    signAndConfirm(api, read.id, () => send(read))
      .then(async (signed) => {
        // A reading that began before the signing must not undo it on screen.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<ProofDetail>(
          queryKey,
          (proof) => proof && withSigning(proof, signed)
        );
        // The backend answers with an earlier signing of the same words.
        const wasSignedBefore = signed.id !== read.id;
        if (!wasSignedBefore) keepOwnChange();
        return { wasSignedBefore };
      })
      .finally(() => {
        void queryClient.invalidateQueries({ queryKey });
        void jobChanged(key.jobId);
      });
}

export function useDrawnSigning(key: ProofKey, contentHash: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const signOnce = useSigningOnce(key, contentHash);
  const signing = useMutation({
    mutationFn: (drawn: Pick<SigningInput, 'strokes' | 'place'>) =>
      signOnce((read) => api.signProof(key.jobId, { ...read, ...drawn })),
    // The signature goes from memory with its screen.
    gcTime: 0,
  });
  const queryKey = keyOfProof(key);
  const [wasShown] = useState(
    () =>
      queryClient.getQueryData<ProofDetail>(queryKey)?.draft?.contentHash ===
      contentHash
  );
  return {
    ...signing,
    /** False if a browser's Forward has brought back the pad of another draft. */
    wasShown,
    /** Takes what was read off its screen, which then reads it afresh. */
    forgetProof: () => void queryClient.resetQueries({ queryKey }),
  };
}

export function usePaperSigning(key: ProofKey, contentHash: string) {
  const api = useApi();
  const signOnce = useSigningOnce(key, contentHash);
  const { jobId, userId } = key;
  return () =>
    signOnce((read) => api.recordPaperProof(jobId, { ...read, userId }));
}
