import type { ReactNode } from 'react';

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AmendmentKind, applyAmendments } from '@psf/core';

import { FormDialog } from '@/components/office/FormDialog';
import { Dialog } from '@/components/ui/Dialog';
import { FormInput } from '@/components/ui/FormInput';
import { amendmentsOpenTo } from '@/lib/amendments/amendmentRights';
import { reasonResolver } from '@/lib/amendments/reasonResolver';
import type { AmendmentRequest } from '@/lib/amendments/sendAmendment';
import type { AmendmentSender } from '@/lib/hooks/useAmendmentSender';
import { useSession } from '@/lib/hooks/useSession';

import { NewAmendments, News } from './News';

type DialogKind = Exclude<AmendmentKind, 'correct'>;

interface ReasonDialogProps {
  sender: AmendmentSender;
  request: Omit<AmendmentRequest, 'reason'> & { kind: DialogKind };
  onClose: () => void;
  /** Called instead when the news has left nothing to do. */
  onSettled?: () => void;
  /** What the amendment will do. */
  children?: ReactNode;
}

/** Asks why, and sends an amendment that has no form of its own. */
export function ReasonDialog({
  sender,
  request,
  onClose,
  onSettled = onClose,
  children,
}: ReasonDialogProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { kind } = request;
  const { seen, news } = sender;
  const form = useForm({
    defaultValues: { reason: '' },
    resolver: reasonResolver<{ reason: string }>(kind),
  });
  const editor = {
    form,
    isDirty: form.formState.isDirty && !sender.isDone,
    isResumed: false,
    normalizeValues: () => undefined,
    isSaving: sender.isSending,
    failure: sender.failure,
    submit: () =>
      void form.handleSubmit((values) =>
        sender.send({ ...request, ...values })
      )(),
  };

  const isStillOpen =
    amendmentsOpenTo(user, seen).includes(kind) &&
    request.jobId !== applyAmendments(seen).jobId;
  if (news && (news.status !== 'overtaken' || !isStillOpen)) {
    const cause = news.status === 'overtaken' ? 'tooLate' : 'recordedEarlier';
    return (
      <Dialog
        title={t(`amendments.news.${cause}`)}
        message={t(`amendments.news.${cause}Detail`)}
        onDismiss={onSettled}
        actions={[{ label: t('common.close'), onPress: onSettled }]}
      >
        <NewAmendments news={news} />
      </Dialog>
    );
  }
  return (
    <FormDialog
      title={t(`amendments.${kind}.title`)}
      message={t(`amendments.${kind}.detail`)}
      saveLabel={t(`amendments.${kind}.confirm`)}
      editor={editor}
      onClose={onClose}
    >
      {children}
      <FormInput
        control={form.control}
        name="reason"
        label={t(`amendments.${kind}.reason`)}
        hint={kind === 'review' ? t('attempts.optional') : undefined}
        placeholder={t(`amendments.${kind}.example`)}
        multiline
      />
      <News news={news} />
    </FormDialog>
  );
}
