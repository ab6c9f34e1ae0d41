import { type ReactNode, useState } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import { Screen } from '@/components/ui/Screen';

import { NoRows } from './NoRows';

interface EditorGateProps<Saved> {
  title: string;
  record: Saved | undefined;
  query: UseQueryResult;
  offlineMessage: string;
  /** Shown if the query answers without the record. */
  goneMessage?: string;
  children: (record: Saved) => ReactNode;
}

/**
 * Waits for a fresh copy of a record, or settles for the cached one if none
 * comes. Its form then stays open, whatever becomes of the record.
 */
export function EditorGate<Saved>({
  title,
  record,
  query,
  offlineMessage,
  goneMessage,
  children,
}: EditorGateProps<Saved>) {
  const [first, setFirst] = useState<Saved>();
  if (!first && record && !query.isFetching) setFirst(record);
  if (first) return children(first);
  return (
    <Screen title={title}>
      <NoRows
        query={query}
        offlineMessage={offlineMessage}
        emptyMessage={query.isFetching ? undefined : goneMessage}
      />
    </Screen>
  );
}
