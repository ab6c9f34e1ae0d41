import { useTranslation } from 'react-i18next';

import type { Company } from '@psf/core';

import { EditorLayout } from '@/components/office/EditorLayout';
import { FieldRow } from '@/components/office/FormSection';
import { PROPER_NAME, VERBATIM } from '@/components/office/inputPresets';
import { FormInput } from '@/components/ui/FormInput';
import { Text } from '@/components/ui/Text';
import { useCompanyEditor } from '@/lib/hooks/office/useCompany';

import { useSavedExit } from './useSavedExit';

interface CompanyFormProps {
  company: Company;
  onDone: () => void;
}

export function CompanyForm({ company, onDone }: CompanyFormProps) {
  const { t } = useTranslation();
  const { exit, onSaved } = useSavedExit(t('company.saved'), onDone);
  const editor = useCompanyEditor(company, onSaved);
  const { control } = editor.form;
  const labels = t('company.label', { returnObjects: true });

  return (
    <EditorLayout
      title={t('company.title')}
      editor={editor}
      labels={labels}
      exit={exit}
    >
      <Text tone="muted">{t('company.purpose')}</Text>
      <FormInput
        control={control}
        name="name"
        label={labels.name}
        {...PROPER_NAME}
      />
      <FormInput
        control={control}
        name="address"
        label={labels.address}
        hint={t('company.addressHint')}
        multiline
        {...PROPER_NAME}
      />
      <FieldRow>
        <FormInput
          control={control}
          name="phone"
          label={labels.phone}
          hint={t('office.form.optional')}
          inputMode="tel"
          {...VERBATIM}
        />
        <FormInput
          control={control}
          name="license"
          label={labels.license}
          hint={t('office.form.optional')}
          {...VERBATIM}
          autoCapitalize="characters"
        />
      </FieldRow>
    </EditorLayout>
  );
}
