import { type ReactNode, useState } from 'react';

import { FoldButton } from '@/components/ui/FoldButton';
import type { CorrectionState } from '@/lib/hooks/useCorrection';

import { FieldTarget } from './FieldTarget';

interface FoldedPartProps {
  state: CorrectionState;
  part: 'address' | 'papers';
  label: string;
  children: ReactNode;
}

/** A part of the correction form that is seldom wrong. An error is never folded away. */
export function FoldedPart({ state, part, label, children }: FoldedPartProps) {
  const [isOpen, setIsOpen] = useState(false);
  const hasError = state.errors.some((error) => error.part === part);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <>
      <FieldTarget part={part}>
        <FoldButton
          label={label}
          isOpen={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </FieldTarget>
      {isOpen && children}
    </>
  );
}
