import { useTranslation } from 'react-i18next';

import { type Fill, Tag } from '@/components/ui/Tag';
import type { ShownProofState } from '@/lib/proofs/proofText';

export type TaggedState = ShownProofState | 'superseded' | 'draft';

const FILLS: Record<TaggedState, Fill> = {
  incomplete: 'warning',
  ready: 'open',
  signed: 'served',
  outdated: 'alert',
  withdrawn: 'neutral',
  superseded: 'neutral',
  draft: 'plain',
};

interface ProofStateTagProps {
  state: TaggedState;
  isQuiet?: boolean;
}

export function ProofStateTag({ state, isQuiet }: ProofStateTagProps) {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`proofs.state.${state}`)}
      variant={isQuiet ? 'plain' : FILLS[state]}
    />
  );
}
