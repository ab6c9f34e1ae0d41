import { type ReactNode, useState } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import { Screen } from '@/components/ui/Screen';
import { useUnsavedForm } from '@/lib/hooks/office/useUnsavedForms';
import type { FormKind, RecordByFormKind } from '@/lib/office/unsavedForms';

import { GoneContext } from './EditorLayout';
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
 * Opens a form on a fresh copy of a record, or on the cached one if the fetch
 * fails. Later refetches never reach the form, so they cannot undo typing.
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
  const [opened, setOpened] = useState(useUnsavedForm(kind, id)?.record);
  if (!opened && record && !query.isFetching) setOpened(record);
  if (opened) {
    const isGone = query.data !== undefined && !record;
    return (
      <GoneContext value={isGone ? goneMessage : undefined}>
        {children(opened)}
      </GoneContext>
    );
  }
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
