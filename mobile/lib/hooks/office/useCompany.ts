import { useQuery, useQueryClient } from '@tanstack/react-query';

import { t } from 'i18next';

import { COMPANY_ID, type Company } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { companyResolver, companyValuesOf } from '@/lib/office/companyForm';
import { formMerge } from '@/lib/office/merging/merge';

import { officeKeys } from './officeKeys';
import { usePartialEditor } from './usePartialEditor';

const withId = (company: Company) => ({ ...company, id: COMPANY_ID }) as const;

export function useCompany() {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.company,
    queryFn: () => api.readCompany().then(withId),
  });
}

export function useCompanyEditor(company: Company, onSaved: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const updateCache = (stored: Company) => {
    queryClient.setQueryData(officeKeys.company, withId(stored));
    return withId(stored);
  };
  return usePartialEditor({
    kind: 'company',
    record: withId(company),
    valuesOf: companyValuesOf,
    resolver: companyResolver,
    send: (changed, { updatedAt }) =>
      api.changeCompany({ ...changed, updatedAt }).then(updateCache),
    sharing: {
      kind: 'company',
      reload: () => api.readCompany().then(updateCache),
      merge: formMerge(t('company.label', { returnObjects: true })),
    },
    onSaved,
  });
}
