import type { Job, JobInput } from '@psf/core';

import type { Api } from '@/lib/api/types';

import { type SaveTarget, createOrUpdate } from './createOrUpdate';
import { withDoorReports } from './merging/jobMerge';

export function saveJob(
  api: Api,
  input: JobInput,
  target: SaveTarget<Job>,
  create = api.createJob
) {
  const updateUnseen = async (id: string) => {
    const stored = await api.readJob(id);
    const { updatedAt } = stored;
    return api.updateJob(id, { ...withDoorReports(input, stored), updatedAt });
  };
  const update = target.opened ? api.updateJob : updateUnseen;
  return createOrUpdate({ create, update }, input, target);
}
