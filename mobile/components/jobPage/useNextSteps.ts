import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { type Attempt, type Job, type Proof, awaitsReview } from '@psf/core';

import type { IconName } from '@/components/ui/Icon';
import { useToday } from '@/hooks/useToday';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { useSession } from '@/lib/hooks/useSession';
import { mailingDueOf } from '@/lib/jobs/jobText';
import { shownStateOfProof } from '@/lib/proofs/proofText';

export interface NextStep {
  key: string;
  title: string;
  detail?: string;
  icon: IconName;
  variant?: 'warning' | 'danger' | 'plain';
  actionLabel: string;
  onPress: () => void;
}

/** What keeps a job in the office's queues, in the order to do it: a proof prints the mailing. */
export function useNextSteps(
  job: Job,
  attempts: Attempt[] = [],
  proofs: Proof[] = []
): NextStep[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday(job.zoneOffsets);
  const ownId = useSession().user?.id;
  const users = useUsers().data;
  const jobId = job.id;

  function mailingStep(dueDate: string): NextStep {
    const { text, variant } = mailingDueOf(dueDate, today);
    return {
      key: 'mailing',
      title: text,
      detail: t('mailings.dueDetail'),
      icon: 'mail',
      variant,
      actionLabel: t('mailings.record'),
      onPress: () => navigation.navigate('RecordMailing', { jobId }),
    };
  }

  function proofStep({
    userId,
    kind,
    title,
    userName: name,
    missing,
  }: Proof): NextStep {
    const [lack, ...others] = missing;
    const isOwn = userId === ownId;
    const whose = isOwn ? 'ownToSign' : 'toSign';
    const hasLeft = users?.some(({ id, active }) => id === userId && !active);
    const howToSign = isOwn
      ? undefined
      : t(`jobPage.step.${hasLeft ? 'deactivatedDetail' : 'toSignDetail'}`);
    return {
      key: `${userId} ${kind}`,
      title: t(`jobPage.step.${lack ? 'incomplete' : whose}`, {
        title,
        name,
      }),
      detail: lack
        ? t('proofs.lacks', { first: lack.message, count: others.length })
        : howToSign,
      icon: 'pen',
      variant: lack ? 'warning' : 'plain',
      actionLabel: t('jobPage.step.openProof'),
      onPress: () => navigation.navigate('Proof', { jobId, userId, kind }),
    };
  }

  const flagged = attempts.filter(awaitsReview);
  const reviewStep = ({ id: remoteId }: Attempt): NextStep => ({
    key: 'review',
    title: t('jobPage.step.flagged', { count: flagged.length }),
    icon: 'warning',
    actionLabel: t('jobPage.step.review'),
    onPress: () => navigation.navigate('AttemptRecord', { remoteId }),
  });

  return [
    ...(job.mailingDueDate ? [mailingStep(job.mailingDueDate)] : []),
    ...flagged.slice(0, 1).map(reviewStep),
    ...proofs
      .filter((it) => it.isAwaited && shownStateOfProof(it) !== 'withdrawn')
      .map(proofStep),
  ];
}
