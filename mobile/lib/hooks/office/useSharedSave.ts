import { useState } from 'react';

import { useQueryClient } from '@tanstack/react-query';

import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { EditedKind, FieldEdit } from '@psf/core';

import { ApiError, NotDeliveredError, isUnconfirmed } from '@/lib/api/apiError';
import { useApi } from '@/lib/hooks/useApi';
import { useSession } from '@/lib/hooks/useSession';
import { isEqual } from '@/lib/office/forms';
import { jobEditsIn } from '@/lib/office/merging/jobMerge';
import type { Choices, Merge, Versions } from '@/lib/office/merging/merge';
import {
  type Review,
  editedByOthersSince,
  withEditors,
} from '@/lib/office/merging/review';
import { AlreadyCreatedError, hasErrorCode } from '@/lib/office/saveErrors';
import type { UnconfirmedSave, UnsavedForm } from '@/lib/office/unsavedForms';

import { officeKeys } from './officeKeys';

/** How often a save is repeated over changes that touch none of its fields. */
const MAX_REPEATS = 2;

/** How to edit a record that others may change while its form is open. */
export interface Sharing<Values, Saved> {
  kind: EditedKind | 'job';
  reload: (id: string) => Promise<Saved>;
  merge: Merge<Values>;
}

interface SharedSaveOptions<Values extends FieldValues, Saved> {
  form: UseFormReturn<Values>;
  sharing: Sharing<Values, Saved> | undefined;
  resumed: Pick<UnsavedForm, 'unconfirmed'> | undefined;
  valuesOf: (record?: Saved) => Values;
  send: (values: Values, opened: Saved | undefined) => Promise<Saved>;
  opened: Saved | undefined;
  setOpened: (record: Saved) => void;
  submitAgain: () => void;
}

interface Meeting<Values, Saved> {
  newer: Saved;
  versions: Versions<Values>;
  edits: FieldEdit[];
}

/** Null if the save waits for the user to read what others have changed. */
type Result<Values, Saved> = { saved: Saved; sent: Values } | null;

/** Saves a form without undoing what others saved, or doubting its own lost saves. */
export function useSharedSave<
  Values extends FieldValues,
  Saved extends { id: string },
>({
  form,
  sharing,
  resumed,
  valuesOf,
  send,
  opened,
  setOpened,
  submitAgain,
}: SharedSaveOptions<Values, Saved>) {
  const api = useApi();
  const queryClient = useQueryClient();
  const ownId = useSession().user?.id;
  const [unconfirmed, setUnconfirmed] = useState(
    (resumed?.unconfirmed ?? []) as UnconfirmedSave<Values>[]
  );
  const [meeting, setMeeting] = useState<Meeting<Values, Saved>>();

  const rebase = (newer: Saved, values: Values) => {
    setOpened(newer);
    setUnconfirmed([]);
    setMeeting(undefined);
    form.reset(valuesOf(newer));
    form.reset(values, { keepDefaultValues: true });
  };

  const readEdits = (kind: EditedKind | 'job', id: string) =>
    kind === 'job'
      ? api.listJobEvents(id).then(jobEditsIn)
      : api.listEdits(kind, id);

  const afterLost = (lost: UnconfirmedSave<Values>[], edits: FieldEdit[]) => ({
    unconfirmed: lost.map(({ values }) => values),
    editedSince: editedByOthersSince(edits, ownId, lost[0]?.sentAt),
  });

  async function catchUp(
    values: Values,
    start: { id: string; values: Values },
    { kind, reload, merge }: Sharing<Values, Saved>,
    lost: UnconfirmedSave<Values>[]
  ) {
    const isInDoubt = lost.length > 0;
    const fail = (error: unknown): never => {
      // Being offline now says nothing of the save whose reply was lost.
      const isOffline = error instanceof NotDeliveredError;
      throw isInDoubt && isOffline ? new ApiError('unavailable') : error;
    };
    const newer = await reload(start.id).catch(fail);
    // Without a lost save they only name people, so the changes are shown anyway.
    const edits = await readEdits(kind, newer.id).catch(
      isInDoubt ? fail : () => []
    );
    const stored = { opened: start.values, theirs: valuesOf(newer) };
    const withTheirs = (mine: Values) =>
      merge({ ...stored, mine }, afterLost(lost, edits));
    const typed = form.getValues();
    const toSend = withTheirs(values);
    const toShow = isEqual(typed, values) ? toSend : withTheirs(typed);
    if (toSend.changes.length + toShow.changes.length === 0) {
      rebase(newer, toShow.values);
      return { newer, values: toSend.values };
    }
    // They may have chosen a client or a server whom they had just added.
    for (const queryKey of [officeKeys.clients, officeKeys.users]) {
      void queryClient.invalidateQueries({ queryKey });
    }
    setMeeting({ newer, versions: { ...stored, mine: typed }, edits });
    return null;
  }

  async function saveOver(
    values: Values,
    over: Saved | undefined,
    lost: UnconfirmedSave<Values>[],
    repeats = 0
  ): Promise<Result<Values, Saved>> {
    const sendNow = async () => ({
      saved: await send(values, over),
      sent: values,
    });
    if (!sharing) return sendNow();
    const catchUpAndSave = async (id: string, start: Values) => {
      const next = await catchUp(values, { id, values: start }, sharing, lost);
      return next && saveOver(next.values, next.newer, [], repeats + 1);
    };
    // A field that was changed back looks unchanged until the record is read.
    if (over && lost.length > 0) return catchUpAndSave(over.id, valuesOf(over));
    const sentAt = Date.now();
    return sendNow().catch((error: unknown) => {
      if (isUnconfirmed(error)) setUnconfirmed([...lost, { values, sentAt }]);
      // A colleague may have edited it since, so it is merged like any other.
      if (error instanceof AlreadyCreatedError) {
        return catchUpAndSave(error.id, lost[0]?.values ?? valuesOf());
      }
      const isStale = over && hasErrorCode('stale', error);
      if (!isStale || repeats >= MAX_REPEATS) throw error;
      return catchUpAndSave(over.id, valuesOf(over));
    });
  }

  function reviewOf(
    { newer, versions, edits }: Meeting<Values, Saved>,
    merge: Merge<Values>
  ): Review {
    const options = afterLost(unconfirmed, edits);
    const accept = (choices: Choices) =>
      rebase(newer, merge(versions, { ...options, choices }).values);
    return {
      changes: withEditors(merge(versions, options).changes, edits),
      accept,
      acceptAndSave: (choices) => {
        accept(choices);
        submitAgain();
      },
      postpone: () => setMeeting(undefined),
    };
  }

  return {
    save: (values: Values) => saveOver(values, opened, unconfirmed),
    rebase,
    unconfirmed,
    review: meeting && sharing && reviewOf(meeting, sharing.merge),
  };
}
