import { type ReactNode, useState } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import { Screen } from '@/components/ui/Screen';
import { useKeptForm } from '@/lib/hooks/office/useKeptForms';
import type { Edited, FormKind } from '@/lib/office/keptForms';

import { NoRows } from './NoRows';

interface EditorGateProps<Kind, Saved> {
  kind: Kind;
  id: string;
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
export function EditorGate<Kind extends FormKind>({
  kind,
  id,
  title,
  record,
  query,
  offlineMessage,
  goneMessage,
  children,
}: EditorGateProps<Kind, Edited[Kind]>) {
  const [first, setFirst] = useState(useKeptForm(kind, id)?.record);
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
