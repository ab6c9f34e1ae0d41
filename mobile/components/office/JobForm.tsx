import { type ReactNode, useState } from 'react';

import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Job, JobInput } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { useClients } from '@/lib/hooks/office/useClients';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { useJobMutations } from '@/lib/hooks/office/useJobMutations';
import { usePinCheck } from '@/lib/hooks/office/usePin';
import { useUsers } from '@/lib/hooks/office/useUsers';
import type { SaveTarget } from '@/lib/office/createOrUpdate';
import {
  type JobValues,
  jobFieldForPath,
  jobResolver,
  jobValuesOf,
  prefilledJobValues,
  splitFullAddresses,
  toJobInput,
} from '@/lib/office/jobForm';
import { jobFieldLabels, jobName } from '@/lib/office/jobLabels';
import { jobMerge } from '@/lib/office/merging/jobMerge';
import { nameIn } from '@/lib/office/merging/nameIn';
import { randomId } from '@/lib/services/ids/randomId';

import { AddressSection } from './AddressSection';
import { AssignmentFields } from './AssignmentFields';
import { CaseFields } from './CaseFields';
import { ClientPicker } from './ClientPicker';
import { DeleteButton } from './DeleteButton';
import { EditorLayout } from './EditorLayout';
import { FieldRow, FormSection } from './FormSection';
import { RecipientFields } from './RecipientFields';
import { RulesPreview } from './RulesPreview';
import { VERBATIM } from './inputPresets';

/** Something that a new job is filled in from, and that saves it in its own way. */
interface JobSource {
  id: string;
  title: string;
  fields: Partial<JobInput>;
  renderNotes: (form: UseFormReturn<JobValues>) => ReactNode;
  save: (input: JobInput, target: SaveTarget<Job>) => Promise<Job>;
  savedMessage: (job: Job) => string;
}

interface JobFormProps {
  /** The job to edit. Without one it creates a job. */
  job?: Job;
  source?: JobSource;
  exits: Record<'saved' | 'deleted', () => void>;
}

export function JobForm({ job, source, exits }: JobFormProps) {
  const { t } = useTranslation();
  const mutations = useJobMutations();
  const checkPin = usePinCheck();
  const nameOf = nameIn(useClients().data, useUsers().data);
  const [result, setResult] = useState<keyof typeof exits>();
  // A job that is made from something else was received at some earlier time.
  const [known] = useState(
    () => source?.fields ?? { receivedAt: new Date().toISOString() }
  );
  const { opened, ...editor } = useEditor({
    kind: 'job',
    record: job,
    sourceId: source?.id,
    valuesOf: (saved) =>
      saved ? jobValuesOf(saved) : prefilledJobValues(known),
    normalize: splitFullAddresses,
    resolver: jobResolver,
    fieldFor: jobFieldForPath,
    save: async (values, target) => {
      await checkPin(values, target.opened);
      const { save } = source ?? mutations;
      return save(toJobInput(values, target.opened), target);
    },
    sharing: {
      kind: 'job',
      reload: mutations.reload,
      merge: jobMerge(randomId, nameOf),
    },
    onSaved: (saved) => {
      showConfirmation(
        source?.savedMessage(saved) ??
          t(
            saved.assignedUserId
              ? 'office.job.saved'
              : 'jobEditor.savedUnassigned'
          )
      );
      setResult('saved');
    },
  });
  const { control } = editor.form;
  const addressCount = useWatch({
    control,
    name: 'addresses',
    compute: (addresses) => addresses.length,
  });

  return (
    <EditorLayout
      title={source?.title ?? t(job ? 'office.job.edit' : 'office.job.add')}
      editor={editor}
      labels={jobFieldLabels(addressCount)}
      exit={result && exits[result]}
    >
      {source?.renderNotes(editor.form)}
      <FieldRow>
        <FormInput
          control={control}
          name="caseNumber"
          label={t('jobs.label.caseNumber')}
          hint={t('jobEditor.notFiledYet')}
          autoFocus={!job && !source}
          {...VERBATIM}
          autoCapitalize="characters"
        />
        <ClientPicker
          control={control}
          name="clientId"
          knownName={opened?.clientName}
        />
      </FieldRow>
      <RecipientFields
        form={editor.form}
        isNew={!opened}
      />
      <FormInput
        control={control}
        name="documents"
        label={t('jobs.label.documents')}
        hint={t('office.form.oneEachLine')}
        multiline
      />

      <AddressSection
        editor={editor}
        job={opened}
      />

      <FormSection title={t('office.job.section.assignment')}>
        <AssignmentFields
          control={control}
          job={opened}
        />
      </FormSection>

      <FormSection title={t('jobEditor.caseDetails')}>
        <CaseFields control={control} />
      </FormSection>

      <FormSection title={t('office.job.section.rules')}>
        <RulesPreview control={control} />
      </FormSection>

      {opened &&
        (!opened.hasAttempts ? (
          <DeleteButton
            label={t('office.job.delete')}
            title={t('office.job.deleteTitle', { job: jobName(opened) })}
            message={t(
              opened.assignedUserId
                ? 'office.job.deleteDetail'
                : 'office.job.deleteUnassigned'
            )}
            onConfirm={() => mutations.remove(opened)}
            doneMessage={t('office.job.deleted')}
            onDone={() => setResult('deleted')}
          />
        ) : (
          <Text
            variant="caption"
            tone="muted"
          >
            {t('office.job.undeletable')}
          </Text>
        ))}
    </EditorLayout>
  );
}
