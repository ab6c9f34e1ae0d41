import { useState } from 'react';

import { isRefusedAs, refusedPaths } from '@/lib/office/refusals';
import { randomId } from '@/lib/services/randomId';

/**
 * Creates one record however often it is tried. If a reply was lost and the
 * form edited since, the record that the first try made is amended.
 */
export function useCreation<Input, Saved>(
  create: (input: Input & { id: string }) => Promise<Saved>,
  amend: (id: string, input: Input) => Promise<Saved>
) {
  const [id] = useState(randomId);
  return (input: Input) =>
    create({ ...input, id }).catch((error: unknown) => {
      const isOurs =
        isRefusedAs('conflict', error) && refusedPaths(error).length === 0;
      if (!isOurs) throw error;
      return amend(id, input);
    });
}
