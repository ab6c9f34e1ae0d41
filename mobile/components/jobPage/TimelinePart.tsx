import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { TimelineNotices } from '@/components/timeline/TimelineNotices';
import { TimelineRow } from '@/components/timeline/TimelineRow';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useTimelineEntries } from '@/lib/hooks/useTimelineEntries';

import { PartNotice } from './PartNotice';

const NEWEST = 20;

export function TimelinePart({ job }: { job: Job }) {
  const { t } = useTranslation();
  const timeline = useTimelineEntries(job.id, job.zoneOffsets);
  const [isWhole, setIsWhole] = useState(false);
  const { entries } = timeline;
  const shown = isWhole ? entries : entries.slice(0, NEWEST);
  return (
    <Section title={t('timeline.title')}>
      <TimelineNotices
        timeline={timeline}
        Shape={PartNotice}
      />
      <View>
        {shown.map((entry) => (
          <TimelineRow
            key={entry.id}
            jobId={job.id}
            entry={entry}
            isLast={entry === entries.at(-1)}
          />
        ))}
      </View>
      {shown.length < entries.length && (
        <Button
          label={t('jobPage.wholeTimeline', { count: entries.length })}
          variant="secondary"
          size="small"
          className="self-start"
          onPress={() => setIsWhole(true)}
        />
      )}
    </Section>
  );
}
