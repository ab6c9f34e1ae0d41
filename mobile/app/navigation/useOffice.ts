import { useEffect, useState } from 'react';

import { crashLog } from '@/lib/services/crashLog/crashLog';

import { loadOffice } from './loadOffice';

type Office = Awaited<ReturnType<typeof loadOffice>>;

/** The office's code, which is not loaded until it is wanted. */
export function useOffice(isWanted: boolean) {
  const [office, setOffice] = useState<Office | 'failed'>();
  useEffect(() => {
    if (!isWanted) return;
    loadOffice().then(setOffice, (error) => {
      crashLog.reportError(error);
      setOffice('failed');
    });
  }, [isWanted]);
  return office;
}
