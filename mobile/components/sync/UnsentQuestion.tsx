import { useLayoutEffect } from 'react';

import { useTranslation } from 'react-i18next';

import { useOutbox } from '@/lib/hooks/useOutbox';
import type { LocalAttempt } from '@/lib/outbox/types';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

export type Question =
  'delete' | 'sendWithout' | 'sendForReview' | 'discardEdit';

interface UnsentQuestionProps {
  question: Question;
  attempt: LocalAttempt;
  onClose: () => void;
  onDeleted?: () => void;
}

const newPhotoCount = ({ content, unfinishedEdit }: LocalAttempt) =>
  unfinishedEdit?.photos.filter(
    ({ id }) => !content?.body.photoIds.includes(id)
  ).length ?? 0;

/** Asks about an unsent attempt, which is held for as long as this is rendered. */
export function UnsentQuestion(props: UnsentQuestionProps) {
  const { question, attempt, onClose, onDeleted } = props;
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { id } = attempt;
  useLayoutEffect(() => outbox.holdForQuestion(id), [outbox, id]);

  const dialogs: Record<Question, Omit<ConfirmDialogProps, 'onClose'>> = {
    delete: {
      title: t('sync.attempt.deleteTitle'),
      message: t('sync.attempt.deleteDetail'),
      label: t('common.delete'),
      isDestructive: true,
      onConfirm: () => outbox.remove(id),
      doneMessage: t('sync.attempt.deleted'),
      onDone: onDeleted,
    },
    sendWithout: {
      title: t('sync.attempt.sendWithoutTitle'),
      message: t('sync.attempt.sendWithoutDetail'),
      label: t('sync.attempt.send'),
      onConfirm: () => outbox.sendWithoutPhoto(id),
    },
    sendForReview: {
      title: t('sync.review.sendTitle'),
      message: t('sync.review.sendDetail'),
      label: t('sync.attempt.send'),
      onConfirm: () => outbox.sendForReview(id),
    },
    discardEdit: {
      title: t('sync.edit.discardTitle'),
      message: t('sync.edit.discardDetail', { count: newPhotoCount(attempt) }),
      label: t('common.leave.discard'),
      isDestructive: true,
      onConfirm: () => outbox.discardEdit(id),
    },
  };
  return (
    <ConfirmDialog
      {...dialogs[question]}
      cancelLabel={t('common.cancel')}
      onClose={onClose}
    />
  );
}
