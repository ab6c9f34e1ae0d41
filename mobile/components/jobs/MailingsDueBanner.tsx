import { useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/useToday';
import { useJobs } from '@/lib/hooks/useJobs';
import { mailingDueOf, shortDayText, urgencyOn } from '@/lib/jobs/jobText';
import { soonestDueFirst } from '@/lib/jobs/listing';

interface MailingsDueBannerProps {
  onOpen: (jobId: string) => void;
  onShowAll: () => void;
}

/** A job that waits for a mailing is served, so the Open filter hides it. */
export function MailingsDueBanner({
  onOpen,
  onShowAll,
}: MailingsDueBannerProps) {
  const { t } = useTranslation();
  const jobs = useJobs();
  const waiting = useMemo(
    () =>
      soonestDueFirst(
        jobs.filter((job) => job.mailingDueDate && !job.isNoLongerAssigned)
      ),
    [jobs]
  );
  const [first] = waiting;
  const today = useToday(first?.zoneOffsets);
  if (!first?.mailingDueDate) return null;
  const { id, mailingDueDate } = first;
  const count = waiting.length;
  return (
    <Banner
      variant={mailingDueOf(mailingDueDate, today).variant}
      title={t('mailings.dueCount', { count })}
      detail={t(`mailings.firstDue.${urgencyOn(mailingDueDate, today)}`, {
        count,
        date: shortDayText(mailingDueDate, today),
      })}
      onPress={count === 1 ? () => onOpen(id) : onShowAll}
    />
  );
}
