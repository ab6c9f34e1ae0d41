import { useEffect, useEffectEvent } from 'react';

import { useAuthController } from '@/contexts/RuntimeContext';

/** Calls back when a change of password is confirmed, at once or later. */
export function useOnPasswordChanged(callback: () => void) {
  const { confirmedCount } = useAuthController().passwordChanger;
  const onChanged = useEffectEvent(callback);
  useEffect(
    () => confirmedCount.subscribe(() => onChanged()),
    [confirmedCount]
  );
}
