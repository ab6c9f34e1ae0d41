import { type ReactNode, useState } from 'react';

import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Job, JobInput } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { useJobMutations } from '@/lib/hooks/office/useJobMutations';
import { usePinCheck } from '@/lib/hooks/office/usePin';
import type { SaveTarget } from '@/lib/office/createOrUpdate';
import {
  type JobValues,
  jobResolverFor,
  jobValuesOf,
  prefilledJobValues,
  splitFullAddress,
  toJobInput,
} from '@/lib/office/jobForm';

import { AddressFields } from './AddressFields';
import { AssignmentFields } from './AssignmentFields';
import { ClientPicker } from './ClientPicker';
import { DeleteButton } from './DeleteButton';
import { EditorLayout } from './EditorLayout';
import { FieldRow, FormSection } from './FormSection';
import { PinFields } from './PinFields';
import { RulesPreview } from './RulesPreview';
import { PROPER_NAME, VERBATIM } from './inputPresets';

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
  const [result, setResult] = useState<keyof typeof exits>();
  const { opened, ...editor } = useEditor({
    kind: 'job',
    record: job,
    sourceId: source?.id,
    valuesOf: (saved) =>
      source && !saved ? prefilledJobValues(source.fields) : jobValuesOf(saved),
    normalize: splitFullAddress,
    resolver: jobResolverFor(job),
    save: async (values, target) => {
      await checkPin(values, target.opened);
      const { save } = source ?? mutations;
      return save(toJobInput(values, target.opened), target);
    },
    reload: mutations.reload,
    onSaved: (saved) => {
      showConfirmation(source?.savedMessage(saved) ?? t('office.job.saved'));
      setResult('saved');
    },
  });
  const { control } = editor.form;
  const labels = t('jobs.label', { returnObjects: true });

  return (
    <EditorLayout
      title={source?.title ?? t(job ? 'office.job.edit' : 'office.job.add')}
      editor={editor}
      labels={labels}
      exit={result && exits[result]}
    >
      {source?.renderNotes(editor.form)}
      <FieldRow>
        <FormInput
          control={control}
          name="caseNumber"
          label={labels.caseNumber}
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
      <FormInput
        control={control}
        name="recipientName"
        label={labels.recipientName}
        {...PROPER_NAME}
      />
      <FormInput
        control={control}
        name="documents"
        label={labels.documents}
        hint={t('office.form.oneEachLine')}
        multiline
      />

      <FormSection title={t('office.job.section.address')}>
        <AddressFields editor={editor} />
        <PinFields
          form={editor.form}
          job={opened}
        />
      </FormSection>

      <FormSection title={t('office.job.section.assignment')}>
        <AssignmentFields
          control={control}
          job={opened}
        />
      </FormSection>

      <FormSection title={t('office.job.section.rules')}>
        <RulesPreview control={control} />
      </FormSection>

      {opened &&
        (opened.attemptCount === 0 ? (
          <DeleteButton
            label={t('office.job.delete')}
            title={t('office.job.deleteTitle', {
              caseNumber: opened.caseNumber,
            })}
            message={t('office.job.deleteDetail')}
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
