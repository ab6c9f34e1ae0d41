import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { DateField } from '@/components/ui/DateField';
import { FormInput } from '@/components/ui/FormInput';
import { useUsers } from '@/lib/hooks/office/useUsers';
import type { JobValues } from '@/lib/office/jobForm';
import { assigneeOptions } from '@/lib/office/people';

import { FieldRow } from './FormSection';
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
  return (
    <>
      <FieldRow>
        <FormSelect
          control={control}
          name="assignedUserId"
          label={t('jobs.label.assignedUserId')}
          options={assigneeOptions(users.data ?? [], job?.assignedUserId)}
          source={users}
          addAction={{ label: t('office.users.add'), Dialog: UserDialog }}
        />
        <Controller
          control={control}
          name="dueDate"
          render={({ field, fieldState }) => (
            <DateField
              ref={field.ref}
              mode="date"
              label={t('jobs.label.dueDate')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </FieldRow>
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
