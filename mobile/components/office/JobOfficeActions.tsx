import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Section } from '@/components/ui/Section';
import { useKeptReason } from '@/lib/hooks/office/useUnsavedForms';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { statusActionsOf } from '@/lib/jobs/statusActions';
import { assigneeLabel } from '@/lib/office/people';

import { placeholderName } from './QueryPlaceholder';
import { ReassignDialog } from './ReassignDialog';
import { StatusDialog } from './StatusDialog';

export function Assignee({ job }: { job: Job }) {
  const { t } = useTranslation();
  const users = useUsers();
  const assignee = users.data?.find(({ id }) => id === job.assignedUserId);
  const missingName = job.assignedUserId
    ? placeholderName(users)
    : t('jobs.unassigned');
  return (
    <LabeledValue
      label={t('jobStatus.assignedTo')}
      value={assignee ? assigneeLabel(assignee) : missingName}
    />
  );
}

/** The buttons that change a job's server and its status, with their dialogs. */
export function JobChangeButtons({ job }: { job: Job }) {
  const { t } = useTranslation();
  const [isAssigning, setIsAssigning] = useState(false);
  const kept = useKeptReason(job.id);
  const [question, setQuestion] = useState(kept?.statusQuestion ?? null);
  return (
    <>
      <Button
        label={t(`jobPage.assign.${job.assignedUserId ? 'again' : 'action'}`)}
        variant="outline"
        size="small"
        onPress={() => setIsAssigning(true)}
      />
      {statusActionsOf(job).map((action) => (
        <Button
          key={action}
          label={t(`jobStatus.${action}.action`)}
          variant="outline"
          size="small"
          onPress={() => setQuestion({ action, from: job.status })}
        />
      ))}
      {isAssigning && (
        <ReassignDialog
          job={job}
          onClose={() => setIsAssigning(false)}
        />
      )}
      {question && (
        <StatusDialog
          job={job}
          {...question}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}

export function AddRecipientButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('jobPage.addRecipient')}
      icon="plus"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('JobEditor', { copyOf: job.id })}
    />
  );
}

/** What only a coordinator sees of a job on a phone, and can do to it. */
export function JobOfficeActions({ job }: { job: Job }) {
  const { t } = useTranslation();
  return (
    <Section title={t('jobStatus.section')}>
      <Assignee job={job} />
      <View className="flex-row flex-wrap gap-3">
        <JobChangeButtons job={job} />
        <AddRecipientButton job={job} />
      </View>
    </Section>
  );
}
