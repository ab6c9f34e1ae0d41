import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import { Text } from '@/components/ui/Text';
import { confirmBriefly } from '@/components/ui/toast';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { useJobStore } from '@/lib/hooks/office/useJobStore';
import { usePinCheck } from '@/lib/hooks/office/usePin';
import { jobResolver, jobValuesOf, toJobInput } from '@/lib/office/jobForm';

import { AssignmentFields } from './AssignmentFields';
import { ClientPicker } from './ClientPicker';
import { DeleteButton } from './DeleteButton';
import { EditorFrame } from './EditorFrame';
import { FormSection } from './FormSection';
import { PinFields } from './PinFields';
import { PlacePickers } from './PlacePickers';
import { RulesPreview } from './RulesPreview';

// A browser would offer the coordinator's own name and address.
const PROPER_NAME = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface JobFormProps {
  /** The job to edit. Without one it creates a job. */
  job?: Job;
  exits: Record<'saved' | 'deleted', () => void>;
}

export function JobForm({ job, exits }: JobFormProps) {
  const { t } = useTranslation();
  const store = useJobStore();
  const checkPin = usePinCheck();
  const [ending, setEnding] = useState<keyof typeof exits>();
  const { opened, ...editor } = useEditor({
    record: job,
    valuesOf: jobValuesOf,
    resolver: jobResolver,
    save: async (values, base) => {
      await checkPin(values, base);
      return store.save(toJobInput(values, base), base);
    },
    reread: store.reread,
    onSaved: () => {
      confirmBriefly(t('office.job.saved'));
      setEnding('saved');
    },
  });
  const { control } = editor.form;
  const labels = t('office.job.label', { returnObjects: true });

  return (
    <EditorFrame
      title={t(job ? 'office.job.edit' : 'office.job.add')}
      editor={editor}
      labels={labels}
      exit={ending && exits[ending]}
    >
      <FormInput
        control={control}
        name="caseNumber"
        label={labels.caseNumber}
        {...PROPER_NAME}
        autoCapitalize="characters"
      />
      <FormInput
        control={control}
        name="recipientName"
        label={labels.recipientName}
        {...PROPER_NAME}
      />
      <ClientPicker
        control={control}
        name="clientId"
        label={labels.clientId}
        knownName={opened?.clientName}
      />
      <FormInput
        control={control}
        name="documents"
        label={labels.documents}
        hint={t('office.form.oneEachLine')}
        multiline
      />

      <FormSection title={t('office.job.section.address')}>
        <FormInput
          control={control}
          name="addressLine"
          label={labels.addressLine}
          {...PROPER_NAME}
        />
        <FormInput
          control={control}
          name="city"
          label={labels.city}
          {...PROPER_NAME}
        />
        <PlacePickers
          control={control}
          stateField="state"
          countyField="county"
        />
        <FormInput
          control={control}
          name="postcode"
          label={labels.postcode}
          inputMode="numeric"
          autoComplete="off"
        />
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
            act={() => store.remove(opened)}
            doneMessage={t('office.job.deleted')}
            onDone={() => setEnding('deleted')}
          />
        ) : (
          <Text
            variant="caption"
            tone="muted"
          >
            {t('office.job.undeletable')}
          </Text>
        ))}
    </EditorFrame>
  );
}
