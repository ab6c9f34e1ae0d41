import { useTranslation } from 'react-i18next';

import { COMPANY_ID } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { EditorLoader } from '@/components/office/EditorLoader';
import { CompanyForm } from '@/components/proofSettings/CompanyForm';
import { useIsPlace } from '@/components/ui/desk';
import { useCompany } from '@/lib/hooks/office/useCompany';

export default function CompanyScreen({ navigation }: ScreenProps<'Company'>) {
  const { t } = useTranslation();
  const isPlace = useIsPlace();
  const query = useCompany();
  return (
    <EditorLoader
      kind="company"
      id={COMPANY_ID}
      title={t('company.title')}
      record={query.data}
      query={query}
      offlineMessage={t('company.offline')}
    >
      {(company) => (
        <CompanyForm
          company={company}
          // A page of the sidebar stays, and shows what was saved.
          onDone={() =>
            isPlace ? navigation.replace('Company') : navigation.goBack()
          }
        />
      )}
    </EditorLoader>
  );
}
