import { useState } from 'react';

import { t } from 'i18next';
import { useForm } from 'react-hook-form';

import type { ImportPreview, JobImport } from '@psf/core';

import { useRenewJobs } from '@/lib/hooks/office/useChangeJobs';
import { useRetainUnsavedForm } from '@/lib/hooks/office/useUnsavedForms';
import { useApi } from '@/lib/hooks/useApi';
import { useObservable } from '@/lib/hooks/useObservable';
import { importResolver, newImportValues } from '@/lib/imports/importForm';
import { createImportSender } from '@/lib/imports/importSender';
import { requestOf } from '@/lib/imports/previewer';
import {
  type RowFilter,
  type RowGroups,
  countUnassigned,
  hasQuestions,
} from '@/lib/imports/rows';
import { showFieldErrors } from '@/lib/office/forms';
import type { JobValues } from '@/lib/office/jobForm';
import { receivedToSave } from '@/lib/office/receivedTime';
import type { UnsavedForm } from '@/lib/office/unsavedForms';
import { randomId } from '@/lib/services/ids/randomId';

import { usePreview } from './usePreview';
import { type SheetProgress, useSheetChoices } from './useSheetChoices';
import type { Source } from './useSheetSource';

/** An import that was open when the session ended. It holds names, so it stays in memory. */
export interface UnfinishedImport extends SheetProgress {
  source: Source;
  shared: JobValues;
  /** It was sent, and no reply came. */
  unconfirmed: JobImport | undefined;
}

export const unfinishedIn = (form?: UnsavedForm) =>
  form?.values as UnfinishedImport | undefined;

export interface ImportStart {
  source: Source;
  /** What was chosen for the file that this one replaces. */
  kept?: JobValues;
  resumed?: UnsavedForm;
}

/** Why these rows cannot be imported yet, if they cannot. */
function obstacleTo(preview: ImportPreview, { fault, ready }: RowGroups) {
  if (hasQuestions(preview)) return t('imports.obstacle.question');
  if (fault.length > 0) return t('imports.obstacle.faults');
  return ready.length === 0 ? t('imports.obstacle.noRows') : undefined;
}

function useImportSender(unconfirmed?: JobImport) {
  const api = useApi();
  const renewJobs = useRenewJobs();
  const [sender] = useState(() =>
    createImportSender(
      (body) => api.importJobs(body).finally(renewJobs),
      randomId,
      unconfirmed
    )
  );
  return { sender, sending: useObservable(sender.state) };
}

/** One source's way from its rows to jobs. */
export function useSheetImport({ source, kept, resumed }: ImportStart) {
  const earlier = unfinishedIn(resumed);
  const [defaultValues] = useState(
    () => earlier?.shared ?? kept ?? newImportValues()
  );
  const form = useForm({ defaultValues, resolver: importResolver });
  const choices = useSheetChoices(source, earlier);
  const preview = usePreview(choices, form.control);
  const { answer, groups } = preview;
  const { sender, sending } = useImportSender(earlier?.unconfirmed);
  const [filter, setFilter] = useState<RowFilter>('all');
  const [openRow, setOpenRow] = useState<number | null>(null);
  const [wasHeldBack, setWasHeldBack] = useState(false);
  const obstacle = answer ? obstacleTo(answer.preview, groups) : undefined;

  useRetainUnsavedForm(resumed, () => {
    if (sending.phase === 'done') return null;
    const values: UnfinishedImport = {
      source,
      index: choices.index,
      works: choices.works,
      shared: form.getValues(),
      unconfirmed: sending.phase === 'editing' ? undefined : sending.body,
    };
    return { kind: 'import', record: undefined, newId: randomId(), values };
  });

  /** As in the editor, a forgotten server is not taken for Unassigned. */
  const asksForServer = () =>
    form.getValues('assignedUserId') === '' &&
    countUnassigned(groups.ready) > 0 &&
    showFieldErrors(form, [['assignedUserId', t('jobEditor.noServer')]]);

  /** A refusal means that the backend no longer sees the rows as they are shown. */
  function renewIfRefused() {
    if (sender.state.get().phase === 'editing') preview.renew();
  }

  async function send({ clientId, receivedAt }: JobValues) {
    if (asksForServer() || !answer || !preview.isCurrent) return;
    setWasHeldBack(obstacle !== undefined);
    if (groups.fault.length > 0) setFilter('fault');
    if (obstacle) return;
    await sender.send({
      ...requestOf(answer.question),
      clientId,
      headingRow: answer.preview.headingRow,
      columns: answer.preview.columns,
      receivedAt: receivedToSave(receivedAt),
      jobCount: groups.ready.length,
    });
    renewIfRefused();
  }

  return {
    ...choices,
    ...preview,
    source,
    form,
    filter,
    setFilter,
    openRow,
    setOpenRow,
    /** The filter, and why an import failed, were about the sheet that is left. */
    chooseSheet(index: number) {
      choices.chooseSheet(index);
      sender.startNext();
      setFilter('all');
      setWasHeldBack(false);
    },
    openFirstFault() {
      setFilter('fault');
      setOpenRow(groups.fault[0]?.number ?? null);
    },
    sending,
    obstacle: wasHeldBack ? obstacle : undefined,
    submit: () => void form.handleSubmit(send, asksForServer)(),
    retry: () => void sender.retry().then(renewIfRefused),
    /** Goes back to the sheet, for its other rows or another of its sheets. */
    resume() {
      choices.forgetTaken();
      preview.renew();
      sender.startNext();
      setFilter('all');
    },
  };
}

export type SheetImport = ReturnType<typeof useSheetImport>;
