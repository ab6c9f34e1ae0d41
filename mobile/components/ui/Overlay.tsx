import { type ReactNode, useEffect, useState } from 'react';

import { Modal, Platform } from 'react-native';

// iOS drops a modal that opens while another is still closing.
const CLOSE_ANIMATION_MS = 300;

const overlays = { openCount: 0, closedAt: -Infinity };

const mustWait = () =>
  Platform.OS === 'ios' &&
  (overlays.openCount > 0 ||
    Date.now() - overlays.closedAt < CLOSE_ANIMATION_MS);

function countAsOpen() {
  overlays.openCount += 1;
  return () => {
    overlays.openCount -= 1;
    overlays.closedAt = Date.now();
  };
}

interface OverlayProps {
  title: string;
  children: ReactNode;
  /** Android's back button and the Escape key. */
  onClose: () => void;
}

/** The layer under every dialog, sheet and viewer. */
export function Overlay({ title, children, onClose }: OverlayProps) {
  const [isWaiting, setIsWaiting] = useState(mustWait);
  useEffect(() => countAsOpen(), []);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsWaiting(false), CLOSE_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  if (isWaiting) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
