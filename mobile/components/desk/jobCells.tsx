import { View } from 'react-native';

import {
  differenceInCalendarMonths,
  format,
  isSameYear,
  parseISO,
} from 'date-fns';
import { t } from 'i18next';

import { type Job, type JobStatus, addressText } from '@psf/core';

import { CellText } from '@/components/table/CellText';
import { Icon } from '@/components/ui/Icon';
import { useToday } from '@/hooks/useToday';
import {
  DUE_TONES,
  shortDayText,
  urgencyOf,
  urgencyOn,
} from '@/lib/jobs/jobText';

/** Within these, a day is clear without its year. */
const NEAR_MONTHS = 3;

const STATUS_TONES = {
  open: 'strong',
  served: 'success',
  nonserved: 'warning',
  cancelled: 'muted',
} as const;

const STATUS_MARKS: Record<JobStatus, string> = {
  open: 'size-2.5 rounded-full border-2 border-edge',
  served: 'size-2.5 rounded-full bg-success',
  nonserved: 'size-2.5 rounded-[2px] bg-warning',
  cancelled: 'h-0.5 w-2.5 bg-muted',
};

interface CellProps {
  job: Job;
  /** In a narrow window a row has two lines. */
  isTall: boolean;
}

export function RecipientCell({ job, isTall }: CellProps) {
  const name = (
    <>
      <CellText variant="label">{job.recipientName}</CellText>
      {job.isRush && (
        <CellText
          variant="tag"
          tone="danger"
          className="shrink-0 rounded-[4px] bg-dangerWash px-1"
        >
          {t('jobs.label.isRush')}
        </CellText>
      )}
      {job.hazard !== '' && (
        <View
          accessible
          role="img"
          aria-label={`${t('jobs.label.hazard')}: ${job.hazard}`}
        >
          <Icon
            name="warning"
            color="danger"
            size={18}
          />
        </View>
      )}
    </>
  );
  if (!isTall) return name;
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-1.5">{name}</View>
      <CellText tone="muted">{addressText(job)}</CellText>
    </View>
  );
}

function dueDayText(day: string, today: string, isOverdue: boolean) {
  const months = differenceInCalendarMonths(parseISO(day), parseISO(today));
  if (Math.abs(months) <= NEAR_MONTHS) return shortDayText(day, day);
  // Beside the word Overdue, a year fits only in figures.
  return isOverdue && !isSameYear(parseISO(day), parseISO(today))
    ? format(parseISO(day), t('desk.due.longAgoPattern'))
    : shortDayText(day, today);
}

export function DueCell({
  job,
  isTall,
  isMailing = false,
}: CellProps & { isMailing?: boolean }) {
  const today = useToday(job.zoneOffsets);
  const day = isMailing ? job.mailingDueDate : job.dueDate;
  if (!day) return null;
  const urgency = isMailing ? urgencyOn(day, today) : urgencyOf(job, today);
  const date = dueDayText(day, today, urgency === 'overdue');
  const tone = DUE_TONES[urgency];
  if (urgency === 'on') {
    return <CellText numberOfLines={isTall ? 2 : 1}>{date}</CellText>;
  }
  const words = (
    <>
      <CellText
        variant="tag"
        tone={tone}
        className="shrink-0"
      >
        {t(`desk.due.${urgency}`)}
      </CellText>
      {urgency === 'overdue' && <CellText tone={tone}>{date}</CellText>}
    </>
  );
  return isTall ? <View className="flex-1">{words}</View> : words;
}

export function StatusCell({ status }: { status: JobStatus }) {
  return (
    <>
      <View className={STATUS_MARKS[status]} />
      <CellText tone={STATUS_TONES[status]}>
        {t(`jobs.status.${status}`)}
      </CellText>
    </>
  );
}
