import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Company } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { companyResolver, companyValuesOf } from '@/lib/office/companyForm';

import { officeKeys } from './officeKeys';
import { usePartialEditor } from './usePartialEditor';

/** There is one company, but every form's record has an id. */
export const COMPANY_ID = 'company';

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
    reload: () => api.readCompany().then(updateCache),
    onSaved,
  });
}
