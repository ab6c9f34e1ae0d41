import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Job, StatusChange } from '@psf/core';

import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Section } from '@/components/ui/Section';
import { useJobMutations } from '@/lib/hooks/office/useJobMutations';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { assigneeLabel } from '@/lib/office/people';

import { placeholderName } from './QueryPlaceholder';

type Status = StatusChange['status'];

/** What only a coordinator sees of a job, and can do to it. */
export function JobOfficeActions({ job }: { job: Job }) {
  const { t } = useTranslation();
  const users = useUsers();
  const mutations = useJobMutations();
  const [pendingStatus, setPendingStatus] = useState<Status | null>(null);
  const assignee = users.data?.find(({ id }) => id === job.assignedUserId);
  const offered: Status[] =
    job.status === 'open' ? ['nonserved', 'cancelled'] : ['open'];

  return (
    <Section title={t('office.status.section')}>
      <LabeledValue
        label={t('office.status.assignedTo')}
        value={assignee ? assigneeLabel(assignee) : placeholderName(users)}
      />
      <View className="flex-row flex-wrap gap-3">
        {offered.map((status) => (
          <Button
            key={status}
            label={t(`office.status.${status}.action`)}
            variant="outline"
            size="small"
            onPress={() => setPendingStatus(status)}
          />
        ))}
      </View>
      {pendingStatus && (
        <ConfirmDialog
          title={t(`office.status.${pendingStatus}.title`)}
          message={t(`office.status.${pendingStatus}.detail`)}
          label={t(`office.status.${pendingStatus}.confirm`)}
          isDestructive={pendingStatus === 'cancelled'}
          onConfirm={() => mutations.setStatus(job, { status: pendingStatus })}
          doneMessage={t(`office.status.${pendingStatus}.done`)}
          onClose={() => setPendingStatus(null)}
        />
      )}
    </Section>
  );
}
