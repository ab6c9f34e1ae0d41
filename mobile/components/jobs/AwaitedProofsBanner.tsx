import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { useAwaitedProofs } from '@/lib/hooks/useAwaitedProofs';
import { awaitedSummary } from '@/lib/jobs/awaitedProofs';

import { useOpenProof } from './useOpenProof';

/** The Open filter hides a served job, and a reassigned one is not on the phone. */
export function AwaitedProofsBanner() {
  const navigation = useNavigation();
  const openProof = useOpenProof();
  const proofs = useAwaitedProofs();
  const summary = awaitedSummary(proofs);
  if (!summary) return null;
  const only = proofs.length === 1 ? proofs[0] : undefined;
  return (
    <Banner
      {...summary}
      icon={summary.variant === 'plain' ? 'pen' : 'warning'}
      onPress={() =>
        only ? openProof(only) : navigation.navigate('AwaitedProofs')
      }
    />
  );
}
