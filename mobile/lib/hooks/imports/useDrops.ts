import { useEffect, useEffectEvent, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { watchDrops } from '@/lib/services/filePicker/filePicker';
import type { DropHandlers } from '@/lib/services/filePicker/types';

/** Takes what is dropped or pasted on this screen. True while a file is over it. */
export function useDrops(handlers: Omit<DropHandlers, 'onHover'>) {
  const isFocused = useIsFocused();
  const [isOver, setIsOver] = useState(false);
  const onFile = useEffectEvent(handlers.onFile);
  const onText = useEffectEvent((text: string) => handlers.onText?.(text));
  useEffect(() => {
    if (!isFocused) return undefined;
    return watchDrops({
      onFile: (file) => onFile(file),
      onText: (text) => onText(text),
      onHover: setIsOver,
    });
  }, [isFocused]);
  return isOver;
}
