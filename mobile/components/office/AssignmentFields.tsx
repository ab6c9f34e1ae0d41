import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { FormDate } from '@/components/ui/FormDate';
import { FormInput } from '@/components/ui/FormInput';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { type JobValues, UNASSIGNED } from '@/lib/office/jobForm';
import { assigneeOptions } from '@/lib/office/people';

import { FieldRow } from './FormSection';
import { FormSelect } from './FormSelect';
import { FormToggle } from './FormToggle';
import { UserDialog } from './UserDialog';

interface AssignmentFieldsProps {
  control: Control<JobValues>;
  job: Job | undefined;
}

/** Who serves a job, by when and how. A server can be added on the spot. */
export function AssignmentFields({ control, job }: AssignmentFieldsProps) {
  const { t } = useTranslation();
  const users = useUsers();
  const assignee = useWatch({ control, name: 'assignedUserId' });
  return (
    <>
      <FieldRow>
        <FormSelect
          control={control}
          name="assignedUserId"
          label={t('jobs.label.assignedUserId')}
          hint={
            assignee === UNASSIGNED ? t('jobEditor.unassignedHint') : undefined
          }
          options={[
            ...assigneeOptions(
              users.data ?? [],
              job?.assignedUserId ?? assignee
            ),
            { value: UNASSIGNED, label: t('jobs.unassigned') },
          ]}
          source={users}
          addAction={{ label: t('office.users.add'), Dialog: UserDialog }}
        />
        <FormDate
          control={control}
          name="dueDate"
          label={t('jobs.label.dueDate')}
        />
      </FieldRow>
      <FormToggle
        control={control}
        name="isRush"
        label={t('jobs.label.isRush')}
      />
      <FormInput
        control={control}
        name="hazard"
        label={t('jobs.label.hazard')}
        hint={t('jobEditor.hazardHint')}
        multiline
        style={{ minHeight: 48 }}
      />
      <FormInput
        control={control}
        name="instructions"
        label={t('jobs.label.instructions')}
        hint={t('office.form.optional')}
        multiline
      />
    </>
  );
}
