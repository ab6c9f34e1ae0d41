import type { Api } from '@/lib/api/createApi';

/**
 * Gives all of a user's open jobs to another, or to nobody, in as many bulk
 * changes as it takes. After a failure, the same call moves what is left.
 */
export async function moveOpenJobs(
  { listJobIds, changeJobs }: Pick<Api, 'listJobIds' | 'changeJobs'>,
  fromId: string,
  toId: string | null
) {
  let moved = 0;
  for (;;) {
    const { ids, total } = await listJobIds({
      assignedUserId: fromId,
      status: 'open',
    });
    if (ids.length === 0) return moved;
    const { changed } = await changeJobs({
      ids,
      change: { assignedUserId: toId },
    });
    moved += changed;
    if (total <= ids.length || changed === 0) return moved;
  }
}
