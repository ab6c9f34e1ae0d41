import { useRef, useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/office/FormDialog';
import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormDate } from '@/components/ui/FormDate';
import { FormInput } from '@/components/ui/FormInput';
import { showConfirmation } from '@/components/ui/toast';
import { isUnconfirmed } from '@/lib/api/apiError';
import {
  type BulkAction,
  type BulkValues,
  bulkChangeOf,
  bulkResolver,
  closedAmong,
  confirmationOf,
  isStatusAction,
  nameIn,
} from '@/lib/desk/bulkActions';
import { type SelectedJob, sharedStatusOf } from '@/lib/desk/selection';
import { useChangeJobs } from '@/lib/hooks/office/useChangeJobs';
import { isConflict } from '@/lib/office/saveErrors';

import { RefusedDialog } from './RefusedDialog';

export interface BulkQuestion {
  action: BulkAction;
  /** As they were when it was asked, which a refetch under the dialog must not change. */
  selected: readonly SelectedJob[];
}

interface BulkDialogProps extends BulkQuestion {
  onDone: () => void;
  onClose: () => void;
}

export function BulkDialog({
  action,
  selected,
  onDone,
  onClose,
}: BulkDialogProps) {
  const { t } = useTranslation();
  const changeJobs = useChangeJobs();
  const { kind } = action;
  const [isWithClosed, setIsWithClosed] = useState(false);
  const [willing, setWilling] = useState<readonly SelectedJob[]>();
  const closed = closedAmong(action, selected);
  const jobs =
    willing ?? selected.filter((job) => isWithClosed || !closed.includes(job));
  const { control, formState, handleSubmit } = useForm<BulkValues>({
    defaultValues: { dueDate: '', reason: '' },
    resolver: bulkResolver(action),
  });

  const tries = useRef({ isSending: false, wasUnconfirmed: false });
  const change = useMutation({
    mutationFn: (asked: { sent: readonly SelectedJob[]; values: BulkValues }) =>
      changeJobs(
        bulkChangeOf(action, { selected, sent: asked.sent }, asked.values)
      ),
    gcTime: 0,
    onError(error) {
      tries.current = {
        isSending: false,
        wasUnconfirmed: tries.current.wasUnconfirmed || isUnconfirmed(error),
      };
    },
    onSuccess(result, { sent, values }) {
      // Those that need no change now may have had it from the lost try.
      const all = { changed: sent.length, unchanged: 0 };
      const counts = tries.current.wasUnconfirmed ? all : result;
      showConfirmation(confirmationOf(action, counts, values));
      onDone();
    },
  });
  function mutateOnce(sent: readonly SelectedJob[], values: BulkValues) {
    if (tries.current.isSending) return;
    tries.current.isSending = true;
    change.mutate({ sent, values });
  }
  const send = (sent: readonly SelectedJob[]) =>
    void handleSubmit((values) => mutateOnce(sent, values))();

  if (change.variables && isConflict(change.error)) {
    return (
      <RefusedDialog
        error={change.error}
        sent={change.variables.sent}
        onGoOn={(others) => {
          setWilling(others);
          send(others);
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      title={t(`desk.bulk.${kind}.title`, {
        count: jobs.length,
        name: nameIn(action),
      })}
      message={t('desk.bulk.atNextSync')}
      saveLabel={t(`desk.bulk.${kind}.confirm`)}
      // "Cancel" would stand beside cancelling the jobs.
      cancelLabel={t('office.goBack')}
      isDestructive={kind === 'cancel'}
      editor={{
        isDirty: Boolean(formState.dirtyFields.reason) && !change.isSuccess,
        isSaving: change.isPending,
        failure: change.error,
        submit: () => send(jobs),
      }}
      onClose={onClose}
    >
      {kind === 'dueDate' && (
        <FormDate
          control={control}
          name="dueDate"
          label={t('jobs.label.dueDate')}
        />
      )}
      {isStatusAction(kind) && sharedStatusOf(selected) === 'served' && (
        <Banner title={t('desk.bulk.overrules')} />
      )}
      {isStatusAction(kind) && (
        <FormInput
          control={control}
          name="reason"
          label={t('jobStatus.reason')}
          hint={t('jobStatus.reasonHint')}
          multiline
          style={{ minHeight: 48 }}
        />
      )}
      {closed.length > 0 && !willing && (
        <ChoiceRow
          role="checkbox"
          label={t('desk.bulk.withClosed', { count: closed.length })}
          isChosen={isWithClosed}
          onPress={() => setIsWithClosed(!isWithClosed)}
        />
      )}
    </FormDialog>
  );
}
