import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { type AmendmentKind, applyAmendments } from '@psf/core';

import { ReasonDialog } from '@/components/office/ReasonDialog';
import { Dialog } from '@/components/ui/Dialog';
import { amendmentsOpenTo } from '@/lib/amendments/amendmentRights';
import { reasonResolver } from '@/lib/amendments/reasonResolver';
import type { AmendmentRequest } from '@/lib/amendments/sendAmendment';
import type { AmendmentSender } from '@/lib/hooks/useAmendmentSender';
import { useSession } from '@/lib/hooks/useSession';

import { NewAmendments, News } from './News';

type DialogKind = Exclude<AmendmentKind, 'correct'>;

interface AmendmentPromptProps {
  sender: AmendmentSender;
  request: Omit<AmendmentRequest, 'reason'> & { kind: DialogKind };
  onClose: () => void;
  /** Called instead when the news has left nothing to do. */
  onSettled?: () => void;
  /** What the amendment will do. */
  children?: ReactNode;
}

/** Asks why, and sends an amendment that has no form of its own. */
export function AmendmentPrompt({
  sender,
  request,
  onClose,
  onSettled = onClose,
  children,
}: AmendmentPromptProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { kind } = request;
  const { seen, news } = sender;

  const screen =
    kind === 'move'
      ? { name: 'MoveAttempt', params: { original: seen } }
      : { name: 'AttemptRecord', params: { remoteId: seen.id } };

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
    <ReasonDialog
      title={t(`amendments.${kind}.title`)}
      message={t(`amendments.${kind}.detail`)}
      saveLabel={t(`amendments.${kind}.confirm`)}
      isDestructive={kind === 'void'}
      field={{
        label: t(`amendments.${kind}.reason`),
        hint: kind === 'review' ? t('attempts.optional') : undefined,
        placeholder: t(`amendments.${kind}.example`),
      }}
      keptAs={{ id: seen.id, question: kind, screen }}
      resolver={reasonResolver(kind)}
      change={{
        mutate: (reason) => sender.send({ ...request, reason }),
        isPending: sender.isSending,
        isSuccess: sender.isDone,
        error: sender.failure,
      }}
      footer={<News news={news} />}
      onClose={onClose}
    >
      {children}
    </ReasonDialog>
  );
}
