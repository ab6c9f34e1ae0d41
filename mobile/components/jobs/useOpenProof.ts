import { useNavigation } from '@react-navigation/native';

import type { AwaitedProof } from '@psf/core';

import { useActiveSession } from '@/lib/hooks/useObservable';

/** Opens one of the user's own proofs. */
export function useOpenProof() {
  const navigation = useNavigation();
  const userId = useActiveSession().user.id;
  return ({ jobId, kind }: AwaitedProof) =>
    navigation.navigate('Proof', { jobId, userId, kind });
}
