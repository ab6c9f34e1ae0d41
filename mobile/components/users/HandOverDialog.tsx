import { useRef, useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import type { UserWithWorkload } from '@psf/core';

import {
  AssigneeChoices,
  assigneeIdOf,
} from '@/components/office/AssigneeChoices';
import { FailureBanner } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { showConfirmation } from '@/components/ui/toast';
import { useChangeJobs } from '@/lib/hooks/office/useChangeJobs';
import { useUserMutations, useUsers } from '@/lib/hooks/office/useUsers';
import { useApi } from '@/lib/hooks/useApi';
import { moveOpenJobs } from '@/lib/office/moveOpenJobs';

const KEEP = 'keep';

interface HandOverDialogProps {
  user: UserWithWorkload;
  deactivates: boolean;
  onClose: () => void;
}

/** Moves a user's open jobs. It deactivates them first, so that they get no more. */
export function HandOverDialog({
  user,
  deactivates,
  onClose,
}: HandOverDialogProps) {
  const { t } = useTranslation();
  const { id, name } = user;
  const calls = {
    listJobIds: useApi().listJobIds,
    changeJobs: useChangeJobs(),
  };
  const mutations = useUserMutations();
  const { openJobs } = useUsers().data?.find((it) => it.id === id) ?? user;
  const [choice, setChoice] = useState<string>();
  const [isMissed, setIsMissed] = useState(false);
  const [isUnfinished, setIsUnfinished] = useState(false);
  // A second click can come before `isPending` does, and would count no jobs.
  const isBusy = useRef(false);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (deactivates && !isUnfinished) {
        await mutations.change(user, { active: false });
      }
      const deactivated = t('office.users.deactivate.done');
      if (!choice || choice === KEEP) return deactivated;
      const count = await moveOpenJobs(calls, id, assigneeIdOf(choice)).catch(
        (failure: unknown) => {
          setIsUnfinished(deactivates);
          throw failure;
        }
      );
      const moved = t('workloads.move.done', { count });
      return deactivates
        ? t('workloads.move.doneBoth', { deactivated, moved })
        : moved;
    },
    gcTime: 0,
    onSuccess(message) {
      showConfirmation(message);
      onClose();
    },
    onError() {
      isBusy.current = false;
    },
  });

  const isMoveOnly = !deactivates || isUnfinished;
  const asksWho = openJobs > 0 || choice !== undefined || !deactivates;
  const words = isMoveOnly ? 'workloads.move' : 'office.users.deactivate';

  function confirm() {
    if (asksWho && !choice) setIsMissed(true);
    else if (!isBusy.current) {
      isBusy.current = true;
      mutate();
    }
  }

  return (
    <Dialog
      title={t(`${words}.title`, { name })}
      message={t(`${words}.detail`)}
      onDismiss={isPending ? undefined : onClose}
      actions={[
        {
          label: t(isUnfinished ? 'common.close' : 'office.goBack'),
          disabled: isPending,
          onPress: onClose,
        },
        {
          label: t(
            isMoveOnly
              ? 'workloads.move.confirm'
              : 'office.users.deactivate.action'
          ),
          variant: isMoveOnly ? 'primary' : 'danger',
          loading: isPending,
          onPress: confirm,
        },
      ]}
    >
      {isUnfinished && (
        <Banner
          title={t('workloads.move.unfinished', { name })}
          detail={t('workloads.move.unfinishedDetail')}
        />
      )}
      {asksWho && (
        <AssigneeChoices
          label={t('workloads.move.label', { count: openJobs })}
          holderId={id}
          otherChoice={
            isMoveOnly
              ? undefined
              : { value: KEEP, label: t('workloads.move.keep', { name }) }
          }
          value={choice}
          onChange={setChoice}
          isMissed={isMissed}
        />
      )}
      <FailureBanner
        error={error}
        title={t('office.notDone')}
      />
    </Dialog>
  );
}
