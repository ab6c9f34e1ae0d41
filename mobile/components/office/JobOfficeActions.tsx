import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Section } from '@/components/ui/Section';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { statusActionsOf } from '@/lib/jobs/statusActions';
import { assigneeLabel } from '@/lib/office/people';

import { placeholderName } from './QueryPlaceholder';
import { StatusDialog, type StatusQuestion } from './StatusDialog';

/** What only a coordinator sees of a job, and can do to it. */
export function JobOfficeActions({ job }: { job: Job }) {
  const { t } = useTranslation();
  const users = useUsers();
  const [question, setQuestion] = useState<StatusQuestion | null>(null);
  const assignee = users.data?.find(({ id }) => id === job.assignedUserId);
  const missingName = job.assignedUserId
    ? placeholderName(users)
    : t('jobs.unassigned');

  return (
    <Section title={t('jobStatus.section')}>
      <LabeledValue
        label={t('jobStatus.assignedTo')}
        value={assignee ? assigneeLabel(assignee) : missingName}
      />
      <View className="flex-row flex-wrap gap-3">
        {statusActionsOf(job).map((action) => (
          <Button
            key={action}
            label={t(`jobStatus.${action}.action`)}
            variant="outline"
            size="small"
            onPress={() => setQuestion({ action, from: job.status })}
          />
        ))}
      </View>
      {question && (
        <StatusDialog
          job={job}
          {...question}
          onClose={() => setQuestion(null)}
        />
      )}
    </Section>
  );
}
