import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { RuleProgress } from '@psf/core';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { requirementSource } from '@/lib/attempts/wording';
import { useAttemptCount } from '@/lib/hooks/useAttemptCount';
import { useLocalAttempts } from '@/lib/hooks/useOutbox';
import { type JobPlace, visitsAt } from '@/lib/jobs/jobPlaces';
import { neededForText } from '@/lib/jobs/jobText';
import type { PhoneJob } from '@/lib/session/jobList';
import type { JobStanding } from '@/lib/session/jobStanding';
import { diligenceText, gapsText } from '@/lib/utils/diligenceText';

import { VisitTimes } from './VisitTimes';

interface RuleRowProps {
  progress: RuleProgress;
  clientName: string;
}

function RuleRow({ progress, clientName }: RuleRowProps) {
  const { t } = useTranslation();
  const { rule, diligence, isMet, counted, required } = progress;
  const neededFor = neededForText(rule);
  const notes = [
    !isMet && gapsText(diligence),
    t('jobs.diligence.source', {
      source: requirementSource(progress, clientName),
    }),
  ];
  return (
    <View className="gap-1.5">
      <Text variant="tag">{neededFor}</Text>
      <ProgressBar
        label={neededFor}
        fraction={isMet ? 1 : counted / required}
      />
      <Text
        variant="value"
        tone={isMet ? 'success' : 'strong'}
      >
        {diligenceText(progress)}
      </Text>
      <Text
        variant="caption"
        tone="muted"
      >
        {notes.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

interface DiligencePanelProps {
  job: PhoneJob;
  standing: JobStanding;
  places: JobPlace[];
  /** False where each address lists its own visits. */
  listsVisits: boolean;
}

/** Where a job stands with each rule that asks for earlier visits. */
export function DiligencePanel({
  job,
  standing,
  places,
  listsVisits,
}: DiligencePanelProps) {
  const { t } = useTranslation();
  const { diligence, visits } = standing;
  const local = useLocalAttempts(job.id);
  const listed = places.flatMap((place) => visitsAt(place, visits, local));
  const hasUncounted =
    useAttemptCount(job) > visits.length && !job.hasUnknownVisits;
  // It also tells the office whether a job was rightly closed as non-served.
  const isRelevant = job.status === 'open' || job.status === 'nonserved';
  if (!isRelevant || diligence.length === 0) return null;
  return (
    <Section title={t('jobs.diligence.title')}>
      <Card variant="soft">
        {diligence.map((progress) => (
          <RuleRow
            key={progress.rule.id}
            progress={progress}
            clientName={job.clientName}
          />
        ))}
        {listsVisits && (
          <VisitTimes
            visits={listed}
            zone={job.zoneOffsets}
          />
        )}
        <VisitTimes
          visits={visits.filter((visit) => !listed.includes(visit))}
          zone={job.zoneOffsets}
          label="formerVisits"
        />
        {hasUncounted && (
          <Text
            variant="caption"
            tone="muted"
          >
            {t('jobs.diligence.uncounted')}
          </Text>
        )}
      </Card>
    </Section>
  );
}
