import { useEffect, useRef } from 'react';

import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/lib/hooks/useApi';
import { sharing } from '@/lib/services/sharing/sharing';

export interface RemoteFile {
  path: string;
  name: string;
}

/** Fetches a file, and then shares it on a phone or downloads it in a browser. */
export function useSharing() {
  const api = useApi();
  const isMounted = useRef(false);
  const isBusy = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn({ path, name }: RemoteFile) {
      const file = await api.downloadFile(path, name, sharing.fetchFile);
      if (isMounted.current) await file.offer();
      else file.abandon();
    },
    onSettled() {
      isBusy.current = false;
    },
    gcTime: 0,
  });
  return {
    method: sharing.method,
    share(file: RemoteFile) {
      // Android refuses a second share sheet while one is open.
      if (isBusy.current) return;
      isBusy.current = true;
      mutate(file);
    },
    pendingPath: isPending ? variables.path : null,
    error,
  };
}

/** Deletes what sharing has left, at launch and at each sign-in and sign-out. */
export function useSharedFileSweep(userId: string | undefined) {
  useEffect(() => sharing.sweep(), [userId]);
}
