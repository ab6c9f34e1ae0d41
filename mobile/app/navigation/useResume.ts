import { useEffect, useState } from 'react';

import { useSession } from '@/lib/hooks/useSession';

/**
 * Presses Continue for a coordinator who launched the app on an office URL, and
 * leaves the login sync running behind the page. True until there is one to show.
 */
export function useResume(hasLink: boolean) {
  const { phase, continueAs, continueSession, leaveSyncRunning } = useSession();
  const [isResuming, setIsResuming] = useState(
    hasLink && continueAs?.role === 'coordinator'
  );
  if (isResuming && phase === 'ready') setIsResuming(false);

  useEffect(() => {
    if (isResuming) void continueSession().then(() => setIsResuming(false));
  }, [isResuming, continueSession]);
  useEffect(() => {
    if (isResuming && phase === 'loginSync') leaveSyncRunning();
  }, [isResuming, phase, leaveSyncRunning]);
  return isResuming;
}
