import { useState } from 'react';

import { type Control, Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { DateField } from '@/components/ui/DateField';
import { FormInput } from '@/components/ui/FormInput';
import { useUsers } from '@/lib/hooks/office/useOfficeJobs';
import type { JobValues } from '@/lib/office/jobForm';
import { assigneeOptions } from '@/lib/office/people';

import { FormSelect } from './FormSelect';
import { UserDialog } from './UserDialog';

interface AssignmentFieldsProps {
  control: Control<JobValues>;
  job: Job | undefined;
}

/** Who serves a job, by when and how. A server can be added on the spot. */
export function AssignmentFields({ control, job }: AssignmentFieldsProps) {
  const { t } = useTranslation();
  const users = useUsers();
  const { field: assignee } = useController({
    control,
    name: 'assignedUserId',
  });
  const [newName, setNewName] = useState<string | null>(null);
  const addLabel = t('office.users.addServer');
  return (
    <>
      <FormSelect
        control={control}
        name="assignedUserId"
        label={t('office.job.label.assignedUserId')}
        options={assigneeOptions(users.data ?? [], job?.assignedUserId)}
        source={{ query: users }}
        addition={{ label: addLabel, onPress: setNewName }}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => (
          <DateField
            mode="date"
            label={t('office.job.label.dueDate')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormInput
        control={control}
        name="instructions"
        label={t('office.job.label.instructions')}
        hint={t('office.form.optional')}
        multiline
      />
      {newName !== null && (
        <UserDialog
          title={addLabel}
          suggestedName={newName}
          offersRole={false}
          onSaved={({ id }) => {
            assignee.onChange(id);
            setNewName(null);
          }}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}
