import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useHasDraft } from '@/lib/hooks/useOutbox';
import { DUE_TONES, dueText, urgencyOf } from '@/lib/jobs/jobText';
import { adviceText } from '@/lib/plan/planText';
import type { AdvisedPick } from '@/lib/plan/suggestion';

interface JobLinesProps extends AdvisedPick {
  /** More warnings, as tags. */
  marks?: string[];
}

/** How pressing a job is, and what a visit now would be worth. */
export function JobLines({ known, door, advice, marks = [] }: JobLinesProps) {
  const { t } = useTranslation();
  const { job } = known;
  const today = useToday(job.zoneOffsets);
  const hasDraft = useHasDraft(job.id);
  const worth = adviceText(advice, door.address.zoneOffsets);
  const count = known.doors.length - 1;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {job.isRush && (
          <Tag
            isSlim
            label={t('jobs.label.isRush')}
            variant="danger"
          />
        )}
        <Text
          variant="tag"
          tone={DUE_TONES[urgencyOf(job, today)]}
          className="shrink"
        >
          {dueText(job, today)}
        </Text>
        {marks.map((mark) => (
          <Tag
            isSlim
            key={mark}
            label={mark}
            variant="warning"
          />
        ))}
        {hasDraft && (
          <Tag
            isSlim
            label={t('jobs.draft')}
          />
        )}
        {count > 0 && (
          <Tag
            isSlim
            label={t('plan.otherAddresses', { count })}
          />
        )}
      </View>
      {worth && (
        <Text
          variant="label"
          tone={worth.tone}
        >
          {worth.text}
        </Text>
      )}
    </>
  );
}
