// What an amendment will do to a job's status, as far as this device can tell.
import { t } from 'i18next';

import { type AmendedAttempt, type Job, isService } from '@psf/core';

type JobState = Pick<Job, 'status' | 'attemptCount' | 'visits'>;
type Standing = Pick<AmendedAttempt, 'outcome' | 'isVoid' | 'flags'>;

const serves = (attempt: Standing) => isService(attempt) && !attempt.isVoid;

export function serviceLostText({ flags }: Standing, job?: JobState) {
  if (job && job.status !== 'served') return t('amendments.effect.none');
  // An attempt that is not a visit may be a second service.
  const isOnlyService = job && job.attemptCount - job.visits.length === 1;
  return isOnlyService && !flags.includes('jobClosed')
    ? t('amendments.effect.reopens')
    : t('amendments.effect.mayReopen');
}

export function serviceGainedText(job?: JobState) {
  if (!job) return t('amendments.effect.mayServe');
  return job.status === 'served' || job.status === 'cancelled'
    ? t(`amendments.effect.${job.status}`)
    : t('amendments.effect.serves');
}

/** Empty unless the job gains or loses a service. */
export function jobEffectText(
  before: Standing,
  change: Partial<Standing>,
  job?: JobState
) {
  if (serves(before) === serves({ ...before, ...change })) return '';
  return serves(before) ? serviceLostText(before, job) : serviceGainedText(job);
}
