import { useState } from 'react';

import { useUnsavedForms } from '@/lib/hooks/office/useUnsavedForms';
import { useSession } from '@/lib/hooks/useSession';
import { currentLink } from '@/lib/services/linking/currentLink';

const SETTINGS_PATH = '/settings';

export interface OpenedLink {
  /** Where a coordinator lands once signed in. Null for the list of jobs. */
  link: string | null;
  /** Another user has been signed in here, and Back must not lead to their pages. */
  isSharedHistory: boolean;
}

/** Carries a URL through a sign-in, and never from one user to the next. */
export function useOpenedLink(): OpenedLink {
  const { user } = useSession();
  const hasUnsavedForms = useUnsavedForms().length > 0;
  const [held, setHeld] = useState(() => ({
    link: currentLink(),
    isSharedHistory: false,
    userId: user?.id,
    lastUserId: user?.id,
  }));

  if (user?.id !== held.userId) {
    const lastUserId = user?.id ?? held.lastUserId;
    const isOtherUser = (held.lastUserId ?? lastUserId) !== lastUserId;
    // A user returns to their page, unless they went there to sign out. Forms that
    // they had not saved are offered on the list of jobs, and that comes first.
    const onSignOut = currentLink() === SETTINGS_PATH ? null : currentLink();
    const onSignIn = isOtherUser || hasUnsavedForms ? null : held.link;
    setHeld({
      link: user ? onSignIn : onSignOut,
      isSharedHistory: held.isSharedHistory || isOtherUser,
      userId: user?.id,
      lastUserId,
    });
  }
  return {
    link: user?.role === 'server' ? null : held.link,
    isSharedHistory: held.isSharedHistory,
  };
}
