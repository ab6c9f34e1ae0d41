import { type ReactNode, useState } from 'react';

import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Job, JobInput } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import { showConfirmation } from '@/components/ui/toast';
import { useAddressHelp } from '@/lib/hooks/office/useAddressHelp';
import { useClients } from '@/lib/hooks/office/useClients';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { useJobMutations } from '@/lib/hooks/office/useJobMutations';
import { useUsers } from '@/lib/hooks/office/useUsers';
import type { SaveTarget } from '@/lib/office/createOrUpdate';
import {
  type JobValues,
  jobFieldForPath,
  jobResolver,
  jobValuesOf,
  prefilledJobValues,
  toJobInput,
} from '@/lib/office/jobForm';
import { jobFieldLabels } from '@/lib/office/jobLabels';
import type { JobStart } from '@/lib/office/jobStart';
import { jobMerge } from '@/lib/office/merging/jobMerge';
import { nameIn } from '@/lib/office/merging/nameIn';
import { randomId } from '@/lib/services/ids/randomId';

import { AddressSection } from './AddressSection';
import { AssignmentFields } from './AssignmentFields';
import { CaseFields } from './CaseFields';
import { ClientPicker } from './ClientPicker';
import { DeleteJobButton } from './DeleteJobButton';
import { EditorLayout } from './EditorLayout';
import { FieldRow, FormColumns, FormSection } from './FormSection';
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

export interface JobExits {
  saved: () => void;
  deleted: () => void;
  /** Offers "Save and add another", and is given the job that it saved. */
  another?: (saved: Job) => void;
}

interface JobFormProps {
  /** The job to edit. Without one it creates a job. */
  job?: Job;
  source?: JobSource;
  /** What a new job's form holds at first. */
  start?: JobStart;
  /** The job that `start` is a copy of. */
  copyOf?: Job;
  exits: JobExits;
}

export function JobForm({ job, source, start, copyOf, exits }: JobFormProps) {
  const { t } = useTranslation();
  const mutations = useJobMutations();
  const addressHelp = useAddressHelp(start);
  const nameOf = nameIn(useClients().data, useUsers().data);
  const [result, setResult] = useState<Job | 'deleted'>();
  // A job that is made from something else was received at some earlier time.
  const [known] = useState(
    () => source?.fields ?? { receivedAt: new Date().toISOString() }
  );
  const savedMessage = ({ assignedUserId, recipientName: name }: Job) => {
    if (!assignedUserId) return t('jobEditor.savedUnassigned');
    // A copy goes back to the page of the job that it was made from.
    return copyOf ? t('jobEditor.copy.saved', { name }) : t('office.job.saved');
  };
  const { opened, ...editor } = useEditor({
    kind: 'job',
    record: job,
    sourceId: source?.id,
    isFresh: start !== undefined,
    valuesOf: (saved) =>
      saved ? jobValuesOf(saved) : { ...prefilledJobValues(known), ...start },
    normalize: addressHelp.normalize,
    prepare: addressHelp.prepare,
    resolver: jobResolver,
    fieldFor: jobFieldForPath,
    save: async (values, target) => {
      await addressHelp.check(values, target.opened);
      const { save } = source ?? mutations;
      return save(toJobInput(values, target.opened), target);
    },
    sharing: {
      kind: 'job',
      reload: mutations.reload,
      merge: jobMerge(randomId, nameOf),
    },
    onSaved: (saved) => {
      showConfirmation(source?.savedMessage(saved) ?? savedMessage(saved));
      setResult(saved);
    },
  });
  const { control } = editor.form;
  const addressCount = useWatch({
    control,
    name: 'addresses',
    compute: (addresses) => addresses.length,
  });

  const { another } = exits;
  const newTitle = copyOf ? 'jobEditor.copy.title' : 'office.job.add';

  return (
    <EditorLayout
      isWide
      title={source?.title ?? t(job ? 'office.job.edit' : newTitle)}
      subtitle={
        copyOf && t('jobEditor.copy.subtitle', { name: copyOf.recipientName })
      }
      editor={editor}
      labels={jobFieldLabels(addressCount)}
      exit={result && (result === 'deleted' ? exits.deleted : exits.saved)}
      onAddAnother={
        another &&
        (() => (typeof result === 'object' ? another(result) : exits.deleted()))
      }
    >
      {source?.renderNotes(editor.form)}
      <FormColumns>
        <>
          <FieldRow>
            <FormInput
              control={control}
              name="caseNumber"
              label={t('jobs.label.caseNumber')}
              hint={t('jobEditor.notFiledYet')}
              autoFocus={!job && !source && !copyOf}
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
            autoFocus={!!copyOf}
          />
          <FormInput
            control={control}
            name="documents"
            label={t('jobs.label.documents')}
            hint={t('office.form.oneEachLine')}
            multiline
            style={{ minHeight: 48 }}
          />

          <AddressSection
            editor={editor}
            job={opened}
          />
        </>
        <>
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

          {opened && (
            <DeleteJobButton
              job={opened}
              onDeleted={() => setResult('deleted')}
            />
          )}
        </>
      </FormColumns>
    </EditorLayout>
  );
}
