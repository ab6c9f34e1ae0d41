import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { type Job, type JobStatus, statusChangeSchema } from '@psf/core';

import { failureText } from '@/components/sync/Failure';
import { ReasonDialog } from '@/components/sync/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Section } from '@/components/ui/Section';
import { showConfirmation } from '@/components/ui/toast';
import { useJobMutations } from '@/lib/hooks/office/useJobMutations';
import { useUsers } from '@/lib/hooks/office/useUsers';
import {
  STATUS_OF_ACTION,
  type StatusAction,
  statusActionsOf,
} from '@/lib/jobs/statusActions';
import { assigneeLabel } from '@/lib/office/people';
import { hasErrorCode } from '@/lib/office/saveErrors';

import { placeholderName } from './QueryPlaceholder';

interface Question {
  action: StatusAction;
  /** The status when it was asked, which a refetch under the dialog must not change. */
  from: JobStatus;
}

interface News {
  title: string;
  message: string;
}

/** What only a coordinator sees of a job, and can do to it. */
export function JobOfficeActions({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const users = useUsers();
  const mutations = useJobMutations();
  const [question, setQuestion] = useState<Question | null>(null);
  const [news, setNews] = useState<News | null>(null);
  const assignee = users.data?.find(({ id }) => id === job.assignedUserId);
  const missingName = job.assignedUserId
    ? placeholderName(users)
    : t('jobs.unassigned');

  async function change({ action, from }: Question, reason: string) {
    const status = STATUS_OF_ACTION[action];
    try {
      const saved = await mutations.setStatus(job, { status, from, reason });
      if (saved.status === status) {
        showConfirmation(t(`jobStatus.${action}.done`));
      } else {
        setNews({
          title: t('jobStatus.becameServed'),
          message: t('jobStatus.becameServedDetail'),
        });
      }
    } catch (error) {
      if (!hasErrorCode('stale', error)) throw error;
      setNews({ title: t('jobStatus.refused'), message: failureText(error) });
    }
  }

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
        <ReasonDialog
          title={t(`jobStatus.${question.action}.title`)}
          message={t(`jobStatus.${question.action}.detail`)}
          label={t(`jobStatus.${question.action}.confirm`)}
          isDestructive={question.action === 'cancel'}
          field={{
            label: t('jobStatus.reason'),
            hint: t('jobStatus.reasonHint'),
          }}
          schema={statusChangeSchema}
          onConfirm={(reason) => change(question, reason)}
          onClose={() => setQuestion(null)}
        >
          {question.action === 'setAside' && (
            <Button
              label={t('jobStatus.findAttempt')}
              variant="secondary"
              size="small"
              className="mb-2 self-start"
              onPress={() => {
                setQuestion(null);
                navigation.navigate('AttemptHistory', { jobId: job.id });
              }}
            />
          )}
        </ReasonDialog>
      )}
      {news && !question && (
        <Dialog
          {...news}
          onDismiss={() => setNews(null)}
          actions={[{ label: t('common.close'), onPress: () => setNews(null) }]}
        />
      )}
    </Section>
  );
}
