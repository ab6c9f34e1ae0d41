import { formatDistanceStrict } from 'date-fns';
import { t } from 'i18next';

import type { UserWithWorkload } from '@psf/core';

/** The backend notes a call only every five minutes. */
const RECENT_MS = 10 * 60_000;
const SILENCE_MS = 48 * 3_600_000;

/** Silence matters in a server at work, and in anyone who still holds open jobs. */
export function lastCallOf(user: UserWithWorkload, now: number) {
  const { lastCallAt, active, role, openJobs } = user;
  if (lastCallAt === null) {
    const isSilent = openJobs > 0;
    return {
      isSilent,
      text: t(`workloads.call.${isSilent ? 'never' : 'none'}`),
    };
  }
  const gap = now - Date.parse(lastCallAt);
  if (gap < RECENT_MS)
    return { isSilent: false, text: t('workloads.call.recent') };
  const isExpected = openJobs > 0 || (active && role === 'server');
  const isSilent = isExpected && gap >= SILENCE_MS;
  const time = formatDistanceStrict(lastCallAt, now, {
    roundingMethod: 'floor',
  });
  return {
    isSilent,
    text: t(`workloads.call.${isSilent ? 'silent' : 'ago'}`, { time }),
  };
}
