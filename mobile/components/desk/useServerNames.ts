import { useEffect, useMemo } from 'react';

import type { Job } from '@psf/core';

import { useUsers } from '@/lib/hooks/office/useUsers';
import { useSession } from '@/lib/hooks/useSession';

/** Users' names by id. They are read again when a job has someone new. */
export function useServerNames(jobs: readonly Job[]) {
  const { user } = useSession();
  const { data, refetch } = useUsers();
  const names = useMemo(
    () =>
      new Map(
        [...(user ? [user] : []), ...(data ?? [])].map((it) => [it.id, it.name])
      ),
    [user, data]
  );
  const unknownId = jobs.find(
    ({ assignedUserId: id }) => id && !names.has(id)
  )?.assignedUserId;
  useEffect(() => {
    if (unknownId) void refetch({ cancelRefetch: false });
  }, [unknownId, refetch]);
  return names;
}
