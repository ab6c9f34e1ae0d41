import { type ReactNode, useState } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import { Screen } from '@/components/ui/Screen';
import { useUnsavedForm } from '@/lib/hooks/office/useUnsavedForms';
import type { FormKind, RecordByFormKind } from '@/lib/office/unsavedForms';

import { QueryPlaceholder } from './QueryPlaceholder';

interface EditorLoaderProps<Kind, Saved> {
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
export function EditorLoader<Kind extends FormKind>({
  kind,
  id,
  title,
  record,
  query,
  offlineMessage,
  goneMessage,
  children,
}: EditorLoaderProps<Kind, RecordByFormKind[Kind]>) {
  const [first, setFirst] = useState(useUnsavedForm(kind, id)?.record);
  if (!first && record && !query.isFetching) setFirst(record);
  if (first) return children(first);
  return (
    <Screen title={title}>
      <QueryPlaceholder
        query={query}
        offlineMessage={offlineMessage}
        emptyMessage={query.isFetching ? undefined : goneMessage}
      />
    </Screen>
  );
}
