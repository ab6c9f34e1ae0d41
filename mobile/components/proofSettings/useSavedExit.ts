import { useState } from 'react';

import { showConfirmation } from '@/components/ui/toast';

/** Confirms a save, and only then gives `EditorLayout` its way out. */
export function useSavedExit(confirmation: string, onDone: () => void) {
  const [isSaved, setIsSaved] = useState(false);
  return {
    exit: isSaved ? onDone : undefined,
    onSaved: () => {
      showConfirmation(confirmation);
      setIsSaved(true);
    },
  };
}
